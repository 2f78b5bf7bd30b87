import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

// The patterns cover both languages, because the pad's language is independent of the app's.
const CANVAS_LABEL = /^(Signature area|Spazio per la firma)$/;
const CONFIRM_LABEL = /^(Confirm|Conferma)$/;

/** Opens the pad from the slot of `signerName` on Summary. */
export async function openPad(signerName: string) {
  const name = new RegExp(`^(Sign|Sign again|Firma|Firma di nuovo): ${signerName}$`);
  fireEvent.press(await screen.findByLabelText(name));
  await screen.findByLabelText(CANVAS_LABEL);
}

/** Draws one horizontal stroke of `length` dp on the open pad. */
export async function drawStroke(length: number) {
  const start = { x: 10, y: 40 };
  const end = { x: start.x + length, y: start.y };
  await act(async () =>
    fireGestureHandler(getByGestureTestId('signature-pan'), [
      { state: State.BEGAN, ...start },
      { state: State.ACTIVE, ...start },
      end,
      { state: State.END, ...end },
    ]),
  );
}

/** Signs the open pad, confirms, and waits until it has closed. */
export async function signOpenPad() {
  await drawStroke(160);
  fireEvent.press(screen.getByLabelText(CONFIRM_LABEL));
  await waitFor(() => expect(screen.queryByLabelText(CANVAS_LABEL)).not.toBeOnTheScreen());
}

export async function signOnPad(signerName: string) {
  await openPad(signerName);
  await signOpenPad();
}
