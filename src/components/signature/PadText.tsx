import { Fragment, type ReactNode, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { createStyles, radii, spacing, useLayout } from '@/theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';

interface PadTextProps {
  title?: string;
  text: string;
  /** A part of `text` to set in bold. */
  emphasis?: string;
}

/** The statement or the privacy notice. An arrow shows while part of it is still to be scrolled to. */
export function PadText({ title, text, emphasis }: PadTextProps): ReactNode {
  const styles = useStyles();
  const variant = useLayout().isTablet ? 'lead' : 'body';
  const parts = emphasis ? text.split(emphasis) : [text];
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const [scrollOffset, setScrollOffset] = useState(0);
  const hasMoreText = contentHeight - viewportHeight - scrollOffset > spacing.sm;

  return (
    <View style={styles.container}>
      <ScrollView
        contentContainerStyle={styles.content}
        scrollEventThrottle={16}
        onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
        onContentSizeChange={(_width, height) => setContentHeight(height)}
        onScroll={({ nativeEvent }) => setScrollOffset(nativeEvent.contentOffset.y)}
      >
        {title ? (
          <AppText role="heading" variant={`${variant}Strong`}>
            {title}
          </AppText>
        ) : null}
        <AppText variant={variant}>
          {parts.map((part, index) => (
            <Fragment key={index}>
              {index > 0 && <AppText variant={`${variant}Strong`}>{emphasis}</AppText>}
              <AppText variant={variant}>{part}</AppText>
            </Fragment>
          ))}
        </AppText>
      </ScrollView>
      {hasMoreText && (
        <View style={styles.arrow}>
          <Icon name="arrow-down" color="onAccent" size={16} />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  container: { flexGrow: 1, flexShrink: 1, marginTop: spacing.md },
  content: { gap: spacing.sm },
  arrow: {
    position: 'absolute',
    right: 0,
    bottom: -spacing.lg,
    padding: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
    pointerEvents: 'none',
  },
}));
