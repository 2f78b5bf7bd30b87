import { Skia } from '@shopify/react-native-skia';
import {
  fireEvent,
  screen,
  waitFor,
  waitForElementToBeRemoved,
} from '@testing-library/react-native';
import fc from 'fast-check';
import { AUTOSAVE_RETRY_DELAY_MS } from '@/intake/autosave/createAutosave';
import { MAX_SIGNATURE_BYTES } from '@/shared/model/limits';
import {
  computeSha256,
  createUnsignedContent,
  FIXTURE_NOW,
} from '../../../test/support/fixtures/serviceFixtures';
import {
  renderApp,
  type RenderAppOptions,
  resizeWindow,
  TABLET_WINDOW,
  type TestApp,
} from '../../../test/support/renderApp';
import { drawStroke, openPad, signOpenPad } from '../../../test/support/signOnPad';
import { pressButton } from '../../../test/support/wizardActions';
import { renderSignaturePng } from './renderSignaturePng';

const PHONE_LANDSCAPE_WINDOW = { width: 844, height: 390 };

async function renderPad(options: RenderAppOptions = {}) {
  const draft = { content: createUnsignedContent() };
  const app = await renderApp({ isOnline: false, services: [], draft, ...options });
  await openPad('Marco Ferrante');
  return app;
}

async function loadSignatures(app: TestApp) {
  const service = await app.getUserRuntime().services.loadService(app.localId);
  return service?.draft?.signatures ?? [];
}

async function confirmAndWaitForClose() {
  fireEvent.press(await screen.findByRole('button', { name: 'Confirm', disabled: false }));
  await waitForElementToBeRemoved(() => screen.queryByLabelText('Signature area'));
}

describe('SignaturePad', () => {
  it('stores the PNG with its hash, its time and the statement that was shown', async () => {
    const app = await renderPad();

    await signOpenPad();

    const [signature] = await loadSignatures(app);
    const pngBytes = await app.getUserRuntime().media.readBytes(signature!.id);
    expect(signature).toMatchObject({
      signerId: 'principal',
      sha256: computeSha256(pngBytes!),
      signedAt: FIXTURE_NOW.toISOString(),
      statement: expect.stringContaining('the funeral and burial of Rosa Bellini'),
    });
  });

  it("takes a signature in the signer's language and leaves the app in its own", async () => {
    const app = await renderPad({ languageCodes: ['it'] });

    pressButton('English');
    expect(screen.getByText(/^I appoint/)).toBeOnTheScreen();
    await signOpenPad();

    expect(await loadSignatures(app)).toMatchObject([{ language: 'en' }]);
    expect(screen.getByRole('button', { name: 'Invia' })).toBeEnabled();
  });

  it('shows the privacy notice offline and keeps the ink meanwhile', async () => {
    const app = await renderPad();
    await drawStroke(160);

    pressButton('Privacy notice');
    expect(screen.getByText(/Adriatica is the controller/)).toBeOnTheScreen();
    pressButton('Back to the signature');
    await confirmAndWaitForClose();

    expect(await loadSignatures(app)).toHaveLength(1);
  });

  it('removes all ink on Clear', async () => {
    await renderPad();
    await drawStroke(160);

    pressButton('Clear');
    pressButton('Confirm');

    expect(await screen.findByText('Signature too short')).toBeOnTheScreen();
  });

  it('keeps the ink when the phone is turned to landscape', async () => {
    const app = await renderPad();
    await drawStroke(30);

    resizeWindow(PHONE_LANDSCAPE_WINDOW);
    await drawStroke(30);
    await confirmAndWaitForClose();

    expect(await loadSignatures(app)).toHaveLength(1);
  });

  it('allows landscape only while it is open', async () => {
    const { systemCalls } = (await renderPad()).dependencies;
    expect(systemCalls.at(-1)).toBe('allowLandscape');

    await signOpenPad();

    await waitFor(() => expect(systemCalls.at(-1)).toBe('applyDefaultOrientation'));
  });

  it('can be turned to face the family on a tablet, and not on a phone in landscape', async () => {
    await renderPad({ window: TABLET_WINDOW });
    expect(screen.getByText('Turn to face the family')).toBeOnTheScreen();

    resizeWindow(PHONE_LANDSCAPE_WINDOW);

    expect(screen.queryByText('Turn to face the family')).not.toBeOnTheScreen();
  });

  it('keeps a signature under "Not saved" until the disk accepts it', async () => {
    const app = await renderPad();
    app.dependencies.sqlDriver.setWritesFailing(true);

    await signOpenPad();
    expect(screen.getByLabelText('Not saved')).toBeOnTheScreen();
    app.dependencies.sqlDriver.setWritesFailing(false);
    await app.advanceClock(AUTOSAVE_RETRY_DELAY_MS);

    expect(await loadSignatures(app)).toHaveLength(1);
  });

  it('keeps the ink when the PNG cannot be rendered, so that Confirm can be repeated', async () => {
    const app = await renderPad();
    await drawStroke(160);
    jest.spyOn(Skia.Surface, 'Make').mockReturnValueOnce(null);

    pressButton('Confirm');
    await screen.findByText(/^The signature couldn't be saved/);
    await confirmAndWaitForClose();

    expect(await loadSignatures(app)).toHaveLength(1);
  });

  it('asks before it discards ink on Back', async () => {
    const app = await renderPad();
    await drawStroke(160);

    fireEvent(screen.getByLabelText('Signature area'), 'requestClose');
    pressButton('Discard');

    expect(await screen.findByLabelText('Sign: Marco Ferrante')).toBeOnTheScreen();
    expect(await loadSignatures(app)).toEqual([]);
  });
});

describe('renderSignaturePng', () => {
  const diagonal = [
    { x: 200, y: 300 },
    { x: 300, y: 340 },
  ];

  function decodePng(pngBytes: Uint8Array) {
    return Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(pngBytes))!;
  }

  it('crops to the ink and a margin of 6 dp, at three pixels for each dp', () => {
    const image = decodePng(renderSignaturePng([diagonal]));

    expect([image.width(), image.height()]).toEqual([3 * 112, 3 * 52]);
  });

  it('draws dark ink on white', () => {
    const image = decodePng(renderSignaturePng([diagonal]));
    const pixels = image.readPixels()!;
    const getRed = (x: number, y: number) => pixels[4 * (y * image.width() + x)];

    expect(getRed(0, 0)).toBe(255);
    expect(getRed(image.width() / 2, image.height() / 2)).toBeLessThan(64);
  });

  it('stays under the size limit for a scribble that fills a tablet', () => {
    const coordinate = fc.noBias(fc.integer({ min: 0, max: 1000 }));
    const scribble = fc.sample(fc.record({ x: coordinate, y: coordinate }), {
      seed: 1,
      numRuns: 200,
    });

    expect(renderSignaturePng([scribble]).length).toBeLessThan(MAX_SIGNATURE_BYTES);
  });
});
