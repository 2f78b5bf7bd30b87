import { randomUUID } from 'node:crypto';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createDraftFromContent } from '@/intake/draft/createDraft';
import { MAX_PHOTO_BYTES } from '@/shared/model/limits';
import type { FakeImage } from '../../../test/fakes/fakeTemporaryImages';
import {
  createSignedContent,
  FIXTURE_NOW,
  fixtureRuleSet,
} from '../../../test/support/fixtures/serviceFixtures';
import { renderApp, type TestApp } from '../../../test/support/renderApp';
import { openDeceasedStep, takePhoto } from '../../../test/support/scanner/scanActions';
import { getInput, pressButton, typeInField } from '../../../test/support/wizardActions';

async function chooseFromGallery(app: TestApp, image: Partial<FakeImage> = {}) {
  app.dependencies.galleryPicker.queuePick(image);
  fireEvent.press(
    await screen.findByRole('button', { name: /^(Add|Replace) photo/, disabled: false }),
  );
  pressButton('Choose from gallery');
}

async function loadSavedPhoto(app: TestApp) {
  await screen.findByRole('button', { name: /^(Add|Replace) photo/, disabled: false });
  await app.advanceClock(500);
  return (await app.getUserRuntime().services.loadService(app.localId))?.draft?.photo;
}

test('a camera photo is saved once its preview is accepted, and leaves no file', async () => {
  const app = await openDeceasedStep();
  pressButton('Add photo');
  pressButton('Use the camera');
  await takePhoto(app, { width: 3000, height: 4000 });
  fireEvent.press(await screen.findByRole('button', { name: 'Use photo' }));

  expect(await loadSavedPhoto(app)).toMatchObject({ width: 1500, height: 2000 });
  expect(app.dependencies.temporaryImages.listUris()).toEqual([]);
});

test('a gallery photo replaces the previous one', async () => {
  const app = await openDeceasedStep();
  await chooseFromGallery(app);
  await chooseFromGallery(app, { width: 600, height: 800 });
  expect(await loadSavedPhoto(app)).toMatchObject({ width: 600, height: 800 });
});

test('a photo over 10 MB is refused', async () => {
  await chooseFromGallery(await openDeceasedStep(), { byteCount: MAX_PHOTO_BYTES + 1 });
  expect(await screen.findByText('This photo is too large')).toBeVisible();
});

test('a photo is removed after a confirmation', async () => {
  const app = await openDeceasedStep();
  await chooseFromGallery(app);
  fireEvent.press(await screen.findByRole('button', { name: 'Remove photo' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Remove' }));
  await screen.findByRole('button', { name: 'Add photo' });
  expect(await loadSavedPhoto(app)).toBeNull();
});

test('the pick and the last keystroke survive the end of the app while the gallery is open', async () => {
  const app = await openDeceasedStep();
  const { galleryPicker } = app.dependencies;
  const pickImage = jest.spyOn(galleryPicker, 'pickImage').mockReturnValue(new Promise(() => {}));
  typeInField('First name', 'Rosetta');
  await chooseFromGallery(app);
  await waitFor(() => expect(pickImage).toHaveBeenCalled());

  galleryPicker.setPendingImage();
  await app.restart(`/wizard/${app.localId}`);

  expect(await screen.findByLabelText('Photo of the deceased')).toBeVisible();
  expect(getInput('First name')).toHaveDisplayValue('Rosetta');
});

test('an edit draft says offline that the office holds its photo', async () => {
  const app = await renderApp({ isOnline: false });
  const { services, session } = app.getUserRuntime();
  const photo = {
    id: randomUUID(),
    remoteKey: randomUUID(),
    sha256: 'a'.repeat(64),
    width: 600,
    height: 800,
  };
  const content = { ...createSignedContent(), photo };
  const officeCopy = {
    remoteId: randomUUID(),
    homeId: session.store.getState().user.homeIds[0]!,
    reference: '2027-0014',
    version: 1,
    updatedAt: FIXTURE_NOW.toISOString(),
    content,
  };
  const localId = await services.startEdit(
    officeCopy,
    createDraftFromContent(content, fixtureRuleSet.timeZone),
  );
  await app.restart(`/wizard/${localId}?step=deceased`);

  fireEvent.press(await screen.findByText('Held by the office'));

  expect(await screen.findByText('Available once online')).toBeVisible();
});
