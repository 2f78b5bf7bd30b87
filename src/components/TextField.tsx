import { type ReactNode, type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import {
  getTextStyle,
  MAX_FONT_MULTIPLIER,
  MIN_TOUCH_SIZE,
  spacing,
  usePalette,
  useThemeName,
} from '@/theme';
import { FieldFrame, type FieldProps } from './FieldFrame';
import type { FieldMessageProps } from './FieldMessage';
import { InputBox } from './InputBox';

export interface TextFieldProps extends FieldProps, TextInputProps {
  /** Sits inside the box, after the text. */
  trailing?: ReactNode;
  mono?: boolean;
  /** Colours the box, for a message that several inputs share. The default is that of `message`. */
  tone?: FieldMessageProps['tone'];
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  required,
  message,
  trailing,
  mono = false,
  tone = message?.tone,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const colors = usePalette();
  const themeName = useThemeName();
  const [isFocused, setIsFocused] = useState(false);
  const text = inputProps.value ?? inputProps.defaultValue;
  // A line height moves the text of an iOS input off its baseline, so it is left out.
  const { fontFamily, fontSize } = getTextStyle(mono ? 'mono' : 'body', text);

  return (
    <FieldFrame label={label} required={required} message={message}>
      <InputBox isFocused={isFocused} tone={tone}>
        <TextInput
          accessibilityLabel={label}
          accessibilityHint={message?.text}
          keyboardAppearance={themeName}
          maxFontSizeMultiplier={MAX_FONT_MULTIPLIER}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.accent}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            { fontFamily, fontSize, color: colors.text },
            style,
          ]}
          {...inputProps}
        />
        {trailing}
      </InputBox>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  multiline: {
    minHeight: 2 * MIN_TOUCH_SIZE,
    paddingVertical: spacing.md,
    textAlignVertical: 'top',
  },
});
