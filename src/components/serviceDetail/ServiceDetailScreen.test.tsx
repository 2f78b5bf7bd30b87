import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { renderApp, type TestApp } from '../../../test/support/renderApp';
import {
  goToStep,
  pressButton,
  typeInField,
  waitForStep,
} from '../../../test/support/wizardActions';
import { createSignedContent } from '../../../test/support/fixtures/serviceFixtures';

/** Opens a sample service that is in the schedule, so its copy is cached. */
async function renderCachedService({ isOnline }: { isOnline: boolean }) {
  const app = await renderApp({ isOnline });
  await openFromToday();
  return app;
}

async function openFromToday() {
  act(() => router.navigate('/'));
  fireEvent.press(await screen.findByText('Aldo Marchetti'));
  await screen.findByText('Documents');
}

function openService(remoteId: string) {
  act(() => router.push(`/service/${remoteId}`));
}

function addUncachedService(app: TestApp) {
  return app.server.office.addService(createSignedContent()).remoteId;
}

async function editPhone(phone: string) {
  pressButton('Edit');
  await waitForStep('Principal');
  typeInField('Phone', phone);
}

describe('online', () => {
  it('shows the photo and the signatures without storing them', async () => {
    const app = await renderCachedService({ isOnline: true });

    expect(await screen.findByLabelText('Photo of the deceased')).toBeOnTheScreen();
    expect(await screen.findByLabelText('Signature of Silvana Godina')).toBeOnTheScreen();
    const mediaIds = [...app.server.office.media.keys()];
    const storedImages = await Promise.all(mediaIds.map(app.getUserRuntime().media.readBytes));
    expect(storedImages.filter(Boolean)).toEqual([]);
  });

  it('opens a document once on a double tap, through a link from the server', async () => {
    const app = await renderCachedService({ isOnline: true });
    const documentRow = await screen.findByText('Mandate');

    fireEvent.press(documentRow);
    fireEvent.press(documentRow);

    const { openedDocumentUrls } = app.dependencies.browser;
    await waitFor(() =>
      expect(openedDocumentUrls).toEqual([`${app.server.url}/documents/stand-in`]),
    );
    expect(app.server.requests.filter(({ route }) => route.endsWith('/link'))).toHaveLength(1);
  });

  it('says so when a document cannot be opened', async () => {
    const app = await renderCachedService({ isOnline: true });
    const documentRow = await screen.findByText('Mandate');
    await app.setOnline(false);

    fireEvent.press(documentRow);

    expect(await screen.findByText("The document couldn't be opened")).toBeOnTheScreen();
  });

  it('loads the service on "Try again" after a storage failure', async () => {
    const app = await renderApp();
    await screen.findByText('Aldo Marchetti');
    jest
      .spyOn(app.getUserRuntime().officeCopies, 'openCopy')
      .mockRejectedValueOnce(new Error('SQLITE_IOERR'));
    openService(addUncachedService(app));
    await screen.findByText("The service couldn't be opened");

    pressButton('Try again');

    expect(await screen.findByText('BLLRSO31C54G778E')).toBeOnTheScreen();
  });

  it('says so when the office no longer has the service', async () => {
    const app = await renderApp();
    const remoteId = addUncachedService(app);
    app.server.office.services.delete(remoteId);

    openService(remoteId);

    expect(await screen.findByText('Service no longer available')).toBeOnTheScreen();
  });
});

describe('offline', () => {
  it('shows the cached copy, and says that documents need a connection', async () => {
    await renderCachedService({ isOnline: false });

    expect(screen.getByText('Saved copy')).toBeOnTheScreen();
    expect(await screen.findByText('Documents need a connection')).toBeOnTheScreen();
  });

  it('loads the documents and the photo when the connection returns', async () => {
    const app = await renderCachedService({ isOnline: false });
    await screen.findByText('Documents need a connection');

    await app.setOnline(true);

    expect(await screen.findByText('Mandate')).toBeOnTheScreen();
    expect(await screen.findByLabelText('Photo of the deceased')).toBeOnTheScreen();
  });

  it('shows "Available once online" without a cached copy, until the connection returns', async () => {
    const app = await renderApp({ isOnline: false });
    openService(addUncachedService(app));
    expect(await screen.findByText('Available once online')).toBeOnTheScreen();
    expect(screen.queryByText('Edit')).not.toBeOnTheScreen();

    await app.setOnline(true);

    expect(await screen.findByText('BLLRSO31C54G778E')).toBeOnTheScreen();
  });

  it("dials the principal's number", async () => {
    const app = await renderCachedService({ isOnline: false });
    const dialPhoneNumber = jest.spyOn(app.dependencies.systemLinks, 'dialPhoneNumber');

    pressButton('Call Silvana Godina');

    expect(dialPhoneNumber).toHaveBeenCalledWith('+393400000100');
  });

  it('shows the number on a device that cannot call', async () => {
    const app = await renderCachedService({ isOnline: false });
    jest.spyOn(app.dependencies.systemLinks, 'dialPhoneNumber').mockResolvedValue(false);

    pressButton('Call Silvana Godina');

    expect(await screen.findByText('Dial +39 340 000 0100 on a phone.')).toBeOnTheScreen();
  });

  it('resumes the edit draft that "Edit" created', async () => {
    await renderCachedService({ isOnline: false });
    await editPhone('040 555 0199');
    pressButton('Close');

    fireEvent.press(await screen.findByText('Continue editing'));

    expect(await screen.findByDisplayValue('040 555 0199')).toBeOnTheScreen();
  });

  it("follows a queued edit from To send to Sent, and then shows the office's new version", async () => {
    const app = await renderCachedService({ isOnline: false });
    await editPhone('040 555 0199');
    await goToStep('Summary');
    pressButton('Send');
    await waitFor(() => expect(app.getPathname()).toBe('/services'));
    await openFromToday();
    expect(await screen.findByText('To send')).toBeOnTheScreen();

    await app.setOnline(true);

    expect(await screen.findByText('Sent')).toBeOnTheScreen();
    expect(await screen.findByText('040 555 0199')).toBeOnTheScreen();
  });
});
