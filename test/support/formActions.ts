import { Picker } from '@react-native-picker/picker';
import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

/** Chooses `value` in the `SelectField` named `label`. On iOS it opens and closes the wheel. */
export function selectOption(label: string, value: string) {
  const toggleWheel = () => {
    if (Platform.OS === 'ios') fireEvent.press(screen.getByRole('combobox', { name: label }));
  };
  toggleWheel();
  const picker = screen
    .UNSAFE_getAllByType(Picker)
    .find(({ props }) => props.accessibilityLabel === label);
  if (!picker) throw new Error(`No select field: label=${label}`);
  fireEvent(picker, 'valueChange', value);
  toggleWheel();
}
