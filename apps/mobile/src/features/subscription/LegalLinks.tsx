import { space } from '@milkmark/theme';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Tappable } from '../../components/Tappable';
import { Typography } from '../../components/Typography';

export function LegalLinks(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View>
      <Typography variant="caption" color="soft" centered>
        {t('paywall.renewal')}
      </Typography>
      <View style={styles.links}>
        {(['terms', 'privacy'] as const).map((page) => (
          <Tappable key={page} onPress={() => navigation.navigate('Legal', { page })}>
            <Typography variant="caption" color="soft" centered style={styles.link}>
              {t(`legal.${page}.title`)}
            </Typography>
          </Tappable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: space.lg },
  link: { textDecorationLine: 'underline' },
});
