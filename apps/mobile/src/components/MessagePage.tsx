import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Intro } from './Intro';
import { FullPage } from './Page';
import { PillButton } from './PillButton';
import { useAnnouncement } from './useAnnouncement';

interface MessagePageProps {
  title: string;
  text: string;
  action?: { label: string; onPress: () => void };
}

export function MessagePage({ title, text, action }: MessagePageProps): ReactNode {
  useAnnouncement(`${title}. ${text}`);
  return (
    <FullPage footer={action && <PillButton {...action} />}>
      <View role="alert" style={styles.middle}>
        <Intro title={title} text={text} />
      </View>
    </FullPage>
  );
}

const styles = StyleSheet.create({
  middle: { flexGrow: 1, justifyContent: 'center' },
});
