import { space } from '@milkmark/theme';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

export const TAB_BAR_HEIGHT = 62;
const SHORT_SCREEN_HEIGHT = 700;

export function useIsShortScreen(): boolean {
  return useSafeAreaFrame().height < SHORT_SCREEN_HEIGHT;
}

/** Clear of the status bar and home bar, with some room on phones that have neither inset. */
export function useEdgePadding(): { top: number; bottom: number } {
  const { top, bottom } = useSafeAreaInsets();
  return { top: Math.max(top, space.lg), bottom: Math.max(bottom, space.lg) };
}
