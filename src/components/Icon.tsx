import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { type ColorName, usePalette } from '@/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: number;
}

/** Decorative: the control or the text beside it carries the accessible name. */
export function Icon({ name, color = 'text', size = 20 }: IconProps): ReactNode {
  const colors = usePalette();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}
