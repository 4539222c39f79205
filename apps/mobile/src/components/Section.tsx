import { space } from '@milkmark/theme';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Typography } from './Typography';

interface SectionProps {
  title: string;
  children: ReactNode;
}

export function Section({ title, children }: SectionProps): ReactNode {
  return (
    <View style={styles.section}>
      <Typography role="heading" variant="overline" color="soft" style={styles.title}>
        {title}
      </Typography>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.sm },
  title: { paddingHorizontal: space.xs },
});
