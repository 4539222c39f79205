import { space } from '@milkmark/theme';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BrandMark } from './BrandMark';
import { Typography } from './Typography';
import { useIsShortScreen } from './screenMetrics';

interface IntroProps {
  title: string;
  text: string;
}

/** The mark over a headline and a few words. */
export function Intro({ title, text }: IntroProps): ReactNode {
  const isShort = useIsShortScreen();
  return (
    <View style={styles.intro}>
      <View style={!isShort && styles.mark}>
        <BrandMark size={isShort ? 44 : 84} />
      </View>
      <Typography role="heading" variant={isShort ? 'title' : 'headline'} centered>
        {title}
      </Typography>
      <Typography variant={isShort ? 'detail' : 'body'} color="soft" centered style={styles.text}>
        {text}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { alignItems: 'center', gap: space.sm },
  mark: { marginBottom: space.md },
  text: { alignSelf: 'stretch' },
});
