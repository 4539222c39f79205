import { space } from '@milkmark/theme';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Panel } from '../../components/Panel';
import { Typography } from '../../components/Typography';
import { useAnnouncement } from '../../components/useAnnouncement';

interface OutcomeProps {
  title: string;
  details: string[];
}

export function Outcome({ title, details }: OutcomeProps): ReactNode {
  useAnnouncement(title);
  return (
    <Panel tinted role="status" style={styles.panel}>
      <Typography variant="title">{title}</Typography>
      {details.map((detail) => (
        <Typography key={detail} color="soft">
          {detail}
        </Typography>
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: space.xs, padding: space.gutter },
});
