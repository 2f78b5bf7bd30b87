import { act, fireEvent, render, screen, waitFor, within } from '@testing-library/react-native';
import { type ReactNode, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { AccessibilityInfo, Modal } from 'react-native';
import { createI18n } from '@/i18n/createI18n';
import { selectOption } from '../../test/support/formActions';
import { AppText } from './AppText';
import { Button } from './Button';
import { useConfirm } from './dialog/useConfirm';
import { FieldMessage } from './FieldMessage';
import { ModalFrame } from './ModalFrame';
import { OverlayProvider } from './OverlayProvider';
import { SelectField } from './SelectField';
import { Sheet } from './Sheet';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

jest.useFakeTimers();

async function renderWithProviders(element: ReactNode) {
  render(
    <I18nextProvider i18n={createI18n('en')}>
      <OverlayProvider>{element}</OverlayProvider>
    </I18nextProvider>,
  );
  await act(async () => {});
}

async function pressButton(name: string) {
  await act(async () => fireEvent.press(screen.getByRole('button', { name })));
}

describe('Button', () => {
  it('runs an async handler once on a double tap', async () => {
    const onPress = jest.fn(() => new Promise(() => {}));
    await renderWithProviders(<Button label="Send" onPress={onPress} />);
    const button = screen.getByRole('button', { name: 'Send' });

    act(() => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    expect(onPress).toHaveBeenCalledTimes(1);
    expect(button).toBeBusy();
  });

  it('accepts another press once the handler has settled', async () => {
    const onPress = jest.fn(async () => {});
    await renderWithProviders(<Button label="Send" onPress={onPress} />);

    await pressButton('Send');
    await pressButton('Send');

    expect(onPress).toHaveBeenCalledTimes(2);
  });
});

describe('FieldMessage', () => {
  it('announces an error to a screen reader', async () => {
    await renderWithProviders(<FieldMessage tone="error" text="Signature too short" />);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Signature too short');
  });
});

describe('SelectField', () => {
  it.each([
    ['child', 'child'],
    ['', null],
  ])('reports the picker value "%s" as %s', async (pickerValue, expected) => {
    const onChange = jest.fn();
    const options = [{ value: 'child', label: 'Child' }];
    await renderWithProviders(
      <SelectField label="Relationship" options={options} value={null} onChange={onChange} />,
    );

    selectOption('Relationship', pickerValue);

    expect(onChange).toHaveBeenCalledWith(expected);
  });
});

describe('Sheet', () => {
  it('renders no content while it is not visible', async () => {
    await renderWithProviders(
      <Sheet visible={false} title="Note" onClose={jest.fn()}>
        <AppText>Content</AppText>
      </Sheet>,
    );

    expect(screen.queryByText('Content')).not.toBeOnTheScreen();
  });

  it('hides the screen behind it from a screen reader', async () => {
    await renderWithProviders(
      <>
        <AppText>Screen</AppText>
        <Sheet visible title="Note" onClose={jest.fn()}>
          <AppText>Content</AppText>
        </Sheet>
      </>,
    );

    expect(screen.getByText('Content')).toBeOnTheScreen();
    expect(screen.queryByText('Screen')).not.toBeOnTheScreen();
  });

  it('absorbs the second tap of the double tap that opened it', async () => {
    function SheetWithButton() {
      const [isOpen, setIsOpen] = useState(false);
      return (
        <>
          <Button label="Open" onPress={() => setIsOpen(true)} />
          <Sheet visible={isOpen} title="Note" onClose={jest.fn()}>
            <AppText>Content</AppText>
          </Sheet>
        </>
      );
    }
    await renderWithProviders(<SheetWithButton />);
    await waitFor(() => expect(screen.queryByTestId('double-tap-guard')).not.toBeOnTheScreen());

    fireEvent.press(screen.getByRole('button', { name: 'Open' }));

    expect(screen.getByTestId('double-tap-guard')).toBeOnTheScreen();
  });
});

describe('a dialog over a ModalFrame', () => {
  function ModalWithDialog({ onRequestClose }: { onRequestClose: () => void }) {
    const confirm = useConfirm();
    return (
      <ModalFrame onRequestClose={onRequestClose}>
        <Button label="Ask" onPress={() => confirm({ title: 'Sure?', confirmLabel: 'Yes' })} />
      </ModalFrame>
    );
  }

  it('is rendered inside the modal, which would cover it otherwise', async () => {
    await renderWithProviders(<ModalWithDialog onRequestClose={jest.fn()} />);

    await pressButton('Ask');

    const modal = within(screen.UNSAFE_getByType(Modal));
    expect(modal.getByText('Sure?')).toBe(screen.getByText('Sure?'));
  });

  it('is closed by Back, which leaves the modal open', async () => {
    const onRequestClose = jest.fn();
    await renderWithProviders(<ModalWithDialog onRequestClose={onRequestClose} />);
    await pressButton('Ask');

    await act(async () => fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose'));

    expect(screen.queryByText('Sure?')).not.toBeOnTheScreen();
    expect(onRequestClose).not.toHaveBeenCalled();
  });
});
