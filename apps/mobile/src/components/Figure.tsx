import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Typography } from './Typography';

interface FigureProps {
  variant: 'hero' | 'entry' | 'figure';
  before?: string;
  value: string;
  after?: string;
  testID?: string;
}

/** A large value, with small words on its baseline. */
export function Figure({ variant, before, value, after, testID }: FigureProps): ReactNode {
  const small = (words?: string): ReactNode =>
    words ? (
      <Typography variant="suffix" color="soft">
        {words}
      </Typography>
    ) : null;
  return (
    <View testID={testID} style={styles.line}>
      {small(before)}
      <Typography variant={variant}>{value}</Typography>
      {small(after)}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 1 },
});
