import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { AndroidDateTimePicker } from '@/device/adapters/AndroidDateTimePicker';
import { IosDateTimePicker } from '@/device/adapters/IosDateTimePicker';
import type { DateTimePickerProps } from '@/device/dateTimePicker';
import { createI18n } from '@/i18n/createI18n';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const pickedDate = new Date('1941-03-12T12:00:00');
const changeEvent = { nativeEvent: { timestamp: pickedDate.getTime(), utcOffset: 0 } };
const props: DateTimePickerProps = {
  mode: 'date',
  title: 'Birth date',
  initialValue: '1950-01-01',
  onPick: jest.fn(),
  onCancel: jest.fn(),
};

beforeEach(() => void jest.clearAllMocks());

describe('AndroidDateTimePicker', () => {
  const getDialogOptions = () => jest.mocked(DateTimePickerAndroid.open).mock.calls[0]![0];

  it('reports the picked date to the latest callback', () => {
    const onPick = jest.fn();
    render(<AndroidDateTimePicker {...props} />);
    screen.rerender(<AndroidDateTimePicker {...props} onPick={onPick} />);

    getDialogOptions().onValueChange?.(changeEvent, pickedDate);

    expect(onPick).toHaveBeenCalledWith('1941-03-12');
  });

  it('does not reopen the dialog when a callback changes', () => {
    render(<AndroidDateTimePicker {...props} />);
    screen.rerender(<AndroidDateTimePicker {...props} onPick={jest.fn()} />);
    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  it('cancels when the dialog cannot open', () => {
    render(<AndroidDateTimePicker {...props} />);
    getDialogOptions().onError?.(new Error('Not attached to an activity'));
    expect(props.onCancel).toHaveBeenCalledTimes(1);
  });

  it('closes the dialog on unmount', () => {
    render(<AndroidDateTimePicker {...props} />).unmount();
    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });
});

describe('IosDateTimePicker', () => {
  const i18n = createI18n('en');

  function Providers({ children }: { children: ReactNode }) {
    return (
      <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 34, left: 0 }}>
        <I18nextProvider i18n={i18n}>{children}</I18nextProvider>
      </SafeAreaInsetsContext>
    );
  }

  function pickDateAndPress(buttonName: string) {
    render(<IosDateTimePicker {...props} />, { wrapper: Providers });
    fireEvent(
      screen.UNSAFE_getByType(NativeDateTimePicker),
      'valueChange',
      changeEvent,
      pickedDate,
    );
    fireEvent.press(screen.getByRole('button', { name: buttonName }));
  }

  it('reports the picked date on Done', () => {
    pickDateAndPress('Done');
    expect(jest.mocked(props.onPick).mock.calls).toEqual([['1941-03-12']]);
  });

  it('discards the picked date on Cancel', () => {
    pickDateAndPress('Cancel');
    expect(props.onPick).not.toHaveBeenCalled();
    expect(props.onCancel).toHaveBeenCalledTimes(1);
  });
});
