import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { Modal } from 'react-native';
import type { RecognizedLine } from '@/device/textRecognizer';
import { deceasedIdCard, principalIdCard } from '../../../dev/sampleCards/sampleCards';
import { receiptLines } from '../../../test/support/scanner/recognitionErrors';
import {
  openDeceasedStep,
  scanDocument,
  takePhoto,
} from '../../../test/support/scanner/scanActions';
import { ambiguousCenturyLines } from '../../../test/support/scanner/scanFixtures';
import { getInput, pressButton, typeInField } from '../../../test/support/wizardActions';

async function scanFront() {
  const app = await openDeceasedStep();
  pressButton('Scan ID');
  await takePhoto(app, { lines: deceasedIdCard.frontLines });
  await screen.findByRole('button', { name: 'Skip', disabled: false });
  return app;
}

function getReviewInput(label: string) {
  return within(screen.UNSAFE_getByType(Modal)).getByLabelText(label);
}

describe('the camera', () => {
  test('links to Settings without permission, and starts once it is granted there', async () => {
    const app = await openDeceasedStep();
    const { camera, systemLinks } = app.dependencies;
    const openAppSettings = jest.spyOn(systemLinks, 'openAppSettings');
    camera.permission.setStatus('blocked');
    pressButton('Scan ID');

    fireEvent.press(await screen.findByRole('button', { name: 'Open Settings' }));
    expect(openAppSettings).toHaveBeenCalledTimes(1);
    await app.setForeground(false);
    camera.permission.setStatus('granted');
    await app.setForeground(true);
    await app.advanceClock(500);

    expect(await screen.findByText('Front of the document')).toBeVisible();
  });

  test('asks once, and leaves manual entry open after a refusal', async () => {
    const { permission } = (await openDeceasedStep()).dependencies.camera;
    permission.setStatus('askable');
    permission.setPromptAnswer('askable');
    pressButton('Scan ID');

    fireEvent.press(await screen.findByRole('button', { name: 'Type the details instead' }));

    expect(screen.queryByText('Camera access is off')).toBeNull();
    expect(permission.getPromptCount()).toBe(1);
  });

  test('mounts 500 ms after a fresh grant', async () => {
    const app = await openDeceasedStep();
    const { camera } = app.dependencies;
    camera.permission.setStatus('askable');
    await act(async () => pressButton('Scan ID'));

    await app.advanceClock(499);
    expect(camera.getMountCount()).toBe(0);
    await app.advanceClock(1);
    expect(camera.getMountCount()).toBe(1);
  });

  test('remounts a dead viewfinder twice, then says so', async () => {
    const app = await openDeceasedStep();
    app.dependencies.camera.setStartResult('unresponsive');
    await act(async () => pressButton('Scan ID'));

    for (const timeoutMs of [1500, 1500, 8000]) await app.advanceClock(timeoutMs);

    expect(screen.getByText("The camera didn't start")).toBeVisible();
    expect(app.dependencies.camera.getMountCount()).toBe(3);
  });

  test('keeps the torch on for a retake', async () => {
    const { camera } = (await scanFront()).dependencies;
    fireEvent.press(screen.getByRole('switch', { name: 'Torch' }));
    pressButton('Retake');
    expect(camera.getViewfinderProps()).toMatchObject({
      subject: 'document_front',
      isTorchOn: true,
    });
  });

  test('takes one photo on a double tap', async () => {
    const app = await scanFront();
    const recognizeLines = jest.spyOn(app.dependencies.textRecognizer, 'recognizeLines');
    pressButton('Take photo');
    pressButton('Take photo');
    await screen.findByText("Couldn't read the photo");
    expect(recognizeLines).toHaveBeenCalledTimes(1);
  });
});

describe('a photo', () => {
  test.each([
    ['No identity document found', receiptLines],
    ['This is the same side again', deceasedIdCard.frontLines],
    ['These sides seem to be of two different people', principalIdCard.backLines],
    ["The photo couldn't be taken", new Error('Recognition failed')],
    ['Check the details', deceasedIdCard.backLines],
  ])('is deleted by the time the screen says: %s', async (message, lines) => {
    const app = await scanFront();
    await takePhoto(app, { lines });
    expect(await screen.findByText(message)).toBeVisible();
    expect(app.dependencies.temporaryImages.listUris()).toEqual([]);
  });

  test('is deleted when the scanner closes during recognition', async () => {
    const app = await scanFront();
    const { textRecognizer, temporaryImages } = app.dependencies;
    let finishRecognition: ((lines: RecognizedLine[]) => void) | undefined;
    jest
      .spyOn(textRecognizer, 'recognizeLines')
      .mockImplementation(() => new Promise((resolve) => (finishRecognition = resolve)));
    await takePhoto(app);
    await waitFor(() => expect(finishRecognition).toBeDefined());

    fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
    await waitFor(() => expect(screen.queryByText('Now the other side')).toBeNull());
    finishRecognition?.(deceasedIdCard.backLines);

    await waitFor(() => expect(temporaryImages.listUris()).toEqual([]));
  });
});

describe('the review', () => {
  test('highlights the fields below 80 %', async () => {
    await scanDocument(await openDeceasedStep(), deceasedIdCard);
    const highlightedInputs = screen.getAllByHintText('Check this against the document');
    expect(highlightedInputs).toEqual([getReviewInput('Residence'), getReviewInput('Issue date')]);
    expect(screen.getByLabelText('Residence: 70% confidence')).toBeVisible();
  });

  test('follows a skipped back', async () => {
    await scanFront();
    pressButton('Skip');
    expect(await screen.findByLabelText('Last name: 70% confidence')).toBeVisible();
  });

  test('saves a corrected value with the source scan', async () => {
    const app = await openDeceasedStep();
    await scanDocument(app, deceasedIdCard);
    fireEvent.changeText(getReviewInput('Residence'), 'Via del Monte 17, Trieste');
    pressButton('Confirm');
    await app.advanceClock(500);

    const service = await app.getUserRuntime().services.loadService(app.localId);
    expect(service?.draft?.fields).toMatchObject({
      'deceased.residence': 'Via del Monte 17, Trieste',
      'deceased.idDoc.source': 'scan',
    });
  });

  test('shows a typed value that it would replace, and can keep it', async () => {
    const app = await openDeceasedStep();
    typeInField('First name', 'Rosetta');
    await scanDocument(app, deceasedIdCard);
    expect(screen.getByText('Replaces “Rosetta”')).toBeVisible();

    pressButton('Keep “Rosetta”');
    pressButton('Confirm');

    expect(getInput('First name')).toHaveDisplayValue('Rosetta');
  });

  test('offers both birth centuries and fills neither', async () => {
    await scanDocument(await openDeceasedStep(), {
      frontLines: ambiguousCenturyLines,
      backLines: [],
    });
    expect(getReviewInput('Birth date')).toHaveDisplayValue('');
    expect(screen.getByRole('button', { name: '2025 · 1 year old' })).toBeVisible();

    pressButton('1925 · 101 years old');

    expect(getReviewInput('Birth date')).toHaveDisplayValue('14/03/1925');
  });

  test('asks before a new scan discards a correction', async () => {
    await scanDocument(await openDeceasedStep(), deceasedIdCard);
    fireEvent.changeText(getReviewInput('Residence'), 'Via del Monte 17, Trieste');

    pressButton('Scan again');
    fireEvent.press(await screen.findByRole('button', { name: 'Discard' }));

    expect(await screen.findByText('Front of the document')).toBeVisible();
  });
});
