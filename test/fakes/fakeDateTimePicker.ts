import { useEffect } from 'react';
import type { DateTimePickerProps } from '@/device/dateTimePicker';

export function createFakeDateTimePicker() {
  let openPicker: DateTimePickerProps | null = null;

  function DateTimePicker(props: DateTimePickerProps) {
    useEffect(() => {
      openPicker = props;
      return () => {
        openPicker = null;
      };
    });
    return null;
  }

  return {
    DateTimePicker,
    /** Returns the mounted picker's props, whose `onPick` a test calls, or null. */
    getOpenDateTimePicker: () => openPicker,
  };
}
