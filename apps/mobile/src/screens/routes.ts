import type { Bottle } from '@milkmark/core';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabRoutes = Record<'Home' | 'History' | 'Settings', undefined>;

export type StackRoutes = {
  Onboarding: undefined;
  Main: { followsOnboarding: boolean };
  AmountSheet: { suggestedTime: number } | undefined;
  EditBottle: { bottle: Bottle };
  DeleteBottle: { bottle: Bottle };
  DiscardNote: undefined;
  UsualAmount: undefined;
  Import: undefined;
  Paywall: undefined;
  Legal: { page: 'terms' | 'privacy' };
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}
