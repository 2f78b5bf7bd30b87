import { type ReactNode, useEffect, useMemo, useRef } from 'react';
import { Keyboard, StyleSheet, type View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import Animated, { useSharedValue, withTiming } from 'react-native-reanimated';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { fieldPaths } from '@/shared/model/fields';
import { durationsMs, spacing } from '@/theme';
import { type Form, FormContext, type InputRef } from './formContext';

/** Leaves the section label or the previous field in view, above a field that is scrolled to. */
const SCROLL_TOP_MARGIN = 128;
/** Room under the focused input for its message and one row of suggestions. */
const KEYBOARD_CLEARANCE = 104;

interface FormScrollViewProps {
  /** The height of the footer while it is attached to the keyboard. */
  keyboardAccessoryHeight: number;
  children: ReactNode;
}

export function FormScrollView({
  keyboardAccessoryHeight,
  children,
}: FormScrollViewProps): ReactNode {
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const opacity = useSharedValue(0);

  // Under Reduce Motion, `withTiming` sets the final value at once.
  useEffect(() => opacity.set(withTiming(1, { duration: durationsMs.long })), [opacity]);

  const form = useMemo((): Form => {
    const inputRefs = new Map<string, InputRef>();
    return {
      registerInput(field, inputRef) {
        inputRefs.set(field, inputRef);
        return () => inputRefs.delete(field);
      },
      focusNextInput(path) {
        const nextInput = fieldPaths
          .slice(fieldPaths.indexOf(path) + 1)
          .map((nextPath) => inputRefs.get(nextPath)?.current)
          .find(Boolean);
        if (nextInput) nextInput.focus();
        else Keyboard.dismiss();
      },
      scrollToView(view) {
        if (!contentRef.current) return;
        view.measureLayout(contentRef.current, (_left, top) =>
          scrollViewRef.current?.scrollTo({
            y: Math.max(0, top - SCROLL_TOP_MARGIN),
            animated: false,
          }),
        );
      },
    };
  }, []);

  return (
    <ScreenScrollView
      ref={scrollViewRef}
      bottomOffset={keyboardAccessoryHeight + KEYBOARD_CLEARANCE}
    >
      <Animated.View ref={contentRef} style={[styles.content, { opacity }]}>
        <FormContext value={form}>{children}</FormContext>
      </Animated.View>
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.md } });
