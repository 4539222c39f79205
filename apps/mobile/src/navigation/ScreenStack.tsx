import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import { useState, type ReactNode } from 'react';
import { AmountSheetScreen } from '../screens/AmountSheetScreen';
import { DeleteBottleScreen } from '../screens/DeleteBottleScreen';
import { DiscardNoteScreen } from '../screens/DiscardNoteScreen';
import { EditBottleScreen } from '../screens/EditBottleScreen';
import { ImportScreen } from '../screens/ImportScreen';
import { LegalScreen } from '../screens/LegalScreen';
import { OnboardingScreen } from '../screens/OnboardingScreen';
import { PaywallScreen } from '../screens/PaywallScreen';
import type { StackRoutes } from '../screens/routes';
import { UsualAmountScreen } from '../screens/UsualAmountScreen';
import { useJournal } from '../store/hooks';
import { useTheme } from '../theme/useTheme';
import { MainTabs } from './MainTabs';

const Stack = createNativeStackNavigator<StackRoutes>();

// A fade is short, moves nothing under the thumb, and is what Reduce Motion asks for.
const SHEET_OPTIONS: NativeStackNavigationOptions = {
  presentation: 'transparentModal',
  animation: 'fade',
};

export function ScreenStack(): ReactNode {
  const { colors, scheme } = useTheme();
  const isOnboarded = useJournal((journal) => journal.settings !== null);
  const [followsOnboarding] = useState(!isOnboarded);
  const theme = {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: { ...DefaultTheme.colors, background: colors.page },
  };

  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false, animation: 'fade' }}>
        {isOnboarded ? (
          <>
            <Stack.Screen name="Main" component={MainTabs} initialParams={{ followsOnboarding }} />
            <Stack.Group screenOptions={SHEET_OPTIONS}>
              <Stack.Screen name="AmountSheet" component={AmountSheetScreen} />
              <Stack.Screen name="EditBottle" component={EditBottleScreen} />
              <Stack.Screen name="DeleteBottle" component={DeleteBottleScreen} />
              <Stack.Screen name="DiscardNote" component={DiscardNoteScreen} />
              <Stack.Screen name="UsualAmount" component={UsualAmountScreen} />
              <Stack.Screen name="Import" component={ImportScreen} />
              <Stack.Screen name="Paywall" component={PaywallScreen} />
              <Stack.Screen name="Legal" component={LegalScreen} />
            </Stack.Group>
          </>
        ) : (
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
