import { type ReactElement, useState } from 'react';
import { DateTimePickerSheet } from '@/device/adapters/DateTimePickerSheet';
import type { DateTimePickerProps } from '@/device/dateTimePicker';
import { getTextStyle, radii, spacing, usePalette, useThemeName } from '@/theme';

export function BrowserDateTimePicker({
  mode,
  title,
  initialValue,
  onPick,
  onCancel,
}: DateTimePickerProps): ReactElement {
  const [value, setValue] = useState(initialValue);
  const colors = usePalette();
  const colorScheme = useThemeName();
  return (
    <DateTimePickerSheet
      title={title}
      onConfirm={() => (value ? onPick(value) : onCancel())}
      onCancel={onCancel}
    >
      <input
        type={mode}
        aria-label={title}
        value={value}
        onChange={(event) => setValue(event.target.value)}
        style={{
          margin: spacing.xl,
          padding: spacing.md,
          border: `1px solid ${colors.inputBorder}`,
          borderRadius: radii.input,
          background: colors.surface,
          color: colors.text,
          colorScheme,
          font: `22px ${getTextStyle('mono').fontFamily}`,
        }}
      />
    </DateTimePickerSheet>
  );
}
