import { radii } from '@milkmark/theme';
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../components/Icon';
import { TAB_BAR_HEIGHT, useEdgePadding } from '../components/screenMetrics';
import { Tappable } from '../components/Tappable';
import { Typography } from '../components/Typography';
import type { TabRoutes } from '../screens/routes';
import { useTheme } from '../theme/useTheme';

const TABS: { name: keyof TabRoutes; icon: IconName }[] = [
  { name: 'Home', icon: 'home-variant-outline' },
  { name: 'History', icon: 'calendar-blank-outline' },
  { name: 'Settings', icon: 'tune-variant' },
];

export function PillTabBar({ state, navigation }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const { colors, floatingShadow } = useTheme();
  const { bottom } = useEdgePadding();
  const current = state.routes[state.index]?.name;

  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        {
          bottom,
          backgroundColor: colors.card,
          borderColor: colors.line,
          boxShadow: floatingShadow,
        },
      ]}
    >
      {TABS.map(({ name, icon }) => {
        const color = name === current ? 'brand' : 'soft';
        return (
          <Tappable
            key={name}
            role="tab"
            aria-label={t(`tab.${name}`)}
            aria-selected={name === current}
            onPress={() => navigation.navigate(name)}
            style={[styles.tab, name === current && { backgroundColor: colors.tint }]}
          >
            <Icon name={icon} color={color} size={20} />
            <Typography variant="tab" color={color}>
              {t(`tab.${name}`)}
            </Typography>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    flexDirection: 'row',
    alignSelf: 'center',
    width: 330,
    maxWidth: '96%',
    height: TAB_BAR_HEIGHT,
    padding: 6,
    borderRadius: radii.pill,
    borderWidth: 1,
  },
  tab: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,

    borderRadius: radii.pill,
  },
});
