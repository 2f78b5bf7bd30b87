import { Children, type ReactNode } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';
import {
  type ColorName,
  getTextStyle,
  MAX_FONT_MULTIPLIER,
  type TextVariant,
  usePalette,
} from '@/theme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: TextStyle['textAlign'];
}

export function AppText({
  variant = 'body',
  color = variant === 'eyebrow' ? 'textMuted' : 'text',
  align,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const colors = usePalette();
  const text = Children.toArray(textProps.children)
    .filter((child) => typeof child === 'string')
    .join('');
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_MULTIPLIER}
      style={[getTextStyle(variant, text), { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}
