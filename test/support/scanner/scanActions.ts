import { fireEvent, screen } from '@testing-library/react-native';
import { createEmptyContent } from '@/shared/model/emptyContent';
import type { DocumentLines } from '../../../dev/sampleCards/documentData';
import type { FakeImage } from '../../fakes/fakeTemporaryImages';
import { renderApp, type TestApp } from '../renderApp';
import { waitForStep } from '../wizardActions';

/** Launches the app offline, on the Deceased step of a draft that has only a principal's name. */
export async function openDeceasedStep() {
  const content = createEmptyContent();
  content.principal.lastName = 'Ferrante';
  const app = await renderApp({ isOnline: false, draft: { content, step: 'deceased' } });
  await waitForStep('Deceased');
  return app;
}

/** Waits for the camera, and presses its shutter. The photo shows `capture`. */
export async function takePhoto(
  { dependencies, runtime }: TestApp,
  capture: Partial<FakeImage> | Error = {},
) {
  dependencies.camera.queueCaptures(capture);
  fireEvent.press(
    await screen.findByRole('button', {
      name: runtime.i18n.t('camera.takePhoto'),
      disabled: false,
    }),
  );
}

/** Opens the scanner, photographs each side that has lines, and resolves on the review. */
export async function scanDocument(app: TestApp, { frontLines, backLines }: DocumentLines) {
  const { t } = app.runtime.i18n;
  fireEvent.press(await screen.findByRole('button', { name: t('scanner.scanId') }));
  await takePhoto(app, { lines: frontLines });
  if (backLines.length > 0) {
    await screen.findByText(t('scanner.back.title'));
    await takePhoto(app, { lines: backLines });
  }
  await screen.findByText(t('scanner.review.title'));
}
