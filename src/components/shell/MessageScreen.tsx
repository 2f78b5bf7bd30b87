import type { ComponentProps, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { EmptyState } from '../EmptyState';
import { ScreenFrame } from '../ScreenFrame';

/** A whole screen that holds one message. It scrolls at a large font size. */
export function MessageScreen(props: ComponentProps<typeof EmptyState>): ReactNode {
  return (
    <ScreenFrame edges={['top', 'bottom', 'left', 'right']}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <EmptyState {...props} />
      </ScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
