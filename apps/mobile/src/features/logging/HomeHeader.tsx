import { space } from '@milkmark/theme';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BrandMark } from '../../components/BrandMark';
import { useIsShortScreen } from '../../components/screenMetrics';
import { Typography } from '../../components/Typography';
import { useFormats } from '../../i18n/useFormats';
import { useTodayStart } from '../../store/hooks';
import { useTheme } from '../../theme/useTheme';

export function HomeHeader(): ReactNode {
  const formats = useFormats();
  const { hasLargeText } = useTheme();
  const todayStart = useTodayStart();
  const isShortScreen = useIsShortScreen();

  // The header would push the time since under the toast.
  if (isShortScreen && hasLargeText) return null;
  return (
    <View style={styles.header}>
      <BrandMark size={30} />
      <Typography role="heading" variant="title" style={styles.name}>
        Milkmark
      </Typography>
      {!hasLargeText && (
        <Typography variant="detail" color="soft">
          {formats.shortDate(todayStart)}
        </Typography>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingVertical: space.xs },
  name: { flex: 1 },
});
