import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { RefreshControl } from 'react-native';
import { createEmptyDraft } from '@/intake/draft/createDraft';
import { triesteHome } from '../../dev/sampleData/sampleAccounts';
import { seedQueuedService } from '../support/app/seedServices';
import { shiftClock } from '../support/app/shiftClock';
import { createSignedContent, FIXTURE_NOW } from '../support/fixtures/serviceFixtures';
import { renderApp } from '../support/renderApp';
import { pressButton, typeInField, waitForStep } from '../support/wizardActions';

const findButton = (name: string | RegExp) => screen.findByRole('button', { name });
const findSelectedTab = (name: string) => screen.findByRole('tab', { name, selected: true });

describe('Today', () => {
  test('downloads a new funeral into an empty week on pull-to-refresh', async () => {
    const { server, runtime } = await renderApp({ services: [] });
    await act(() => runtime.runSync());
    await screen.findByText('No transfers or funerals in the next 7 days.');
    server.office.addService(createSignedContent({ 'funeral.dateTime': '2027-01-14T10:00:00Z' }));

    fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');

    expect(await findButton('11:00, Rosa Bellini, Funeral')).toBeVisible();
  });

  test('moves its window at midnight while offline', async () => {
    const app = await renderApp({ isOnline: false, now: new Date('2027-01-08T22:59:00Z') });
    await screen.findByText('Aldo Marchetti');

    await app.advanceClock(60_000);

    expect(await screen.findByText('Saturday 9 January')).toBeVisible();
    expect(screen.queryByText('Aldo Marchetti')).toBeNull();
    expect(screen.getByText(/^The schedule from 15 January 2027 will appear/)).toBeVisible();
  });

  test('opens a scheduled service offline, once for a double tap', async () => {
    await renderApp({ isOnline: false });
    const row = await findButton(/Aldo Marchetti/);

    act(() => [row, row].forEach((element) => fireEvent.press(element)));
    await findButton('Edit');
    act(() => router.back());

    expect(await findSelectedTab('Today')).toBeVisible();
  });

  test('keeps its items when the office does not answer', async () => {
    await renderApp({
      prepare: ({ server }) => server.setNextAnswer({ route: 'GET /rules', answer: 503 }),
    });

    expect(await screen.findByText("Can't reach the office")).toBeVisible();
    expect(screen.getByText('Aldo Marchetti')).toBeVisible();
  });

  test('shows its items while a request hangs', async () => {
    await renderApp({
      prepare({ server, dependencies }) {
        shiftClock(dependencies, { hours: 2 });
        server.setNextAnswer({ route: 'POST /auth/refresh', answer: 'timeout' });
      },
    });

    expect(await screen.findByText('Aldo Marchetti')).toBeVisible();
  });

  test('warns from day 10 without a connection', async () => {
    await renderApp({
      isOnline: false,
      prepare: ({ dependencies }) => shiftClock(dependencies, { days: 10 }),
    });

    expect(await screen.findByText('Connect within 4 days')).toBeVisible();
  });

  test.each(['2026-01-08', '2028-01-08'])(
    'warns of a clock set to %s until it is corrected',
    async (date) => {
      const app = await renderApp({ now: new Date(date), getNow: () => FIXTURE_NOW });
      await screen.findByText("This device's clock is wrong");

      app.dependencies.clock.setTime(FIXTURE_NOW);
      await app.setForeground(true);

      expect(await screen.findByText('Aldo Marchetti')).toBeVisible();
      expect(screen.queryByText("This device's clock is wrong")).toBeNull();
    },
  );
});

describe('Services', () => {
  const initialUrl = '/services';

  test('creates one draft for a double tap on New service', async () => {
    const app = await renderApp({ initialUrl, isOnline: false });
    const button = await findButton('New service');

    fireEvent.press(button);
    fireEvent.press(button);

    await waitForStep('Principal');
    expect(await app.getUserRuntime().services.listUnsent()).toHaveLength(1);
  });

  test('says so when a full disk prevents a new service', async () => {
    const { dependencies } = await renderApp({ initialUrl, isOnline: false });
    dependencies.sqlDriver.setWritesFailing(true);

    fireEvent.press(await findButton('New service'));

    expect(await screen.findByText(/may be out of space/)).toBeVisible();
  });

  test.each([/^Rosa Bellini, Draft, Death, step 3 of 6/, /^Continue draft, Rosa Bellini/])(
    'resumes a draft at its step from %s',
    async (name) => {
      await renderApp({ initialUrl, draft: { step: 'death' } });

      fireEvent.press(await findButton(name));

      expect(await waitForStep('Death')).toBeVisible();
    },
  );

  test('opens a returned service at the step of its first error', async () => {
    await renderApp({
      initialUrl,
      async prepare(device) {
        device.server.setNextAnswer({ answer: 422 });
        await seedQueuedService(device.getUserRuntime());
      },
    });

    fireEvent.press(await findButton(/^Rosa Bellini, To correct/));

    expect(await waitForStep('Funeral')).toBeVisible();
  });

  test.each([/^Aldo Marchetti, Office/, /^Rosa Bellini, Sent/])(
    'opens Service Detail from %s',
    async (name) => {
      await renderApp({
        initialUrl,
        prepare: (device) => seedQueuedService(device.getUserRuntime()),
      });

      fireEvent.press(await findButton(name));

      expect(await findButton('Edit')).toBeVisible();
    },
  );

  test('is still selected after a double tap on Back in Service Detail', async () => {
    const app = await renderApp({ isOnline: false });
    fireEvent.press(await screen.findByRole('tab', { name: 'Services' }));
    fireEvent.press(await findButton(/^Aldo Marchetti, Office/));
    const backButton = await findButton('Back');

    await act(async () => [backButton, backButton].forEach((button) => fireEvent.press(button)));

    expect(app.getPathname()).toBe('/services');
  });

  test('updates a status while another screen covers the list', async () => {
    const app = await renderApp({ initialUrl, isOnline: false });
    fireEvent.press(await findButton(/^Aldo Marchetti, Office/));
    await findButton('Edit');

    await seedQueuedService(app.getUserRuntime());

    expect(
      await screen.findByLabelText(/^Rosa Bellini, To send/, { includeHiddenElements: true }),
    ).toBeOnTheScreen();
  });

  test('narrows the list as the user types', async () => {
    await renderApp({ initialUrl, isOnline: false });
    await screen.findByText('Aldo Marchetti');

    typeInField('Search by name or reference', 'SANTIS luc');

    await waitFor(() => expect(screen.queryAllByText('Aldo Marchetti').length).toBe(0));
    expect(screen.getByText('Lucia De Santis')).toBeVisible();
  });

  test('says that an offline search covers only this device', async () => {
    await renderApp({ initialUrl, isOnline: false });
    await screen.findByText('Aldo Marchetti');

    typeInField('Search by name or reference', 'nobody');

    expect(await screen.findByText('Nothing to show on this device')).toBeVisible();
  });

  test('deletes a draft after a confirmation', async () => {
    await renderApp({ initialUrl, draft: {} });
    const [draftChip] = await screen.findAllByRole('button', { name: 'Draft' });
    fireEvent.press(draftChip!);

    fireEvent.press(await findButton('Delete draft: Rosa Bellini'));
    fireEvent.press(await findButton('Delete'));

    expect(await screen.findByText('No drafts')).toBeVisible();
  });
});

describe('a notification tap', () => {
  test('that launches the app opens the Queue for a correction', async () => {
    await renderApp({
      prepare: ({ dependencies }) => dependencies.notifier.tap('needs_corrections'),
    });

    expect(await findSelectedTab('Queue')).toBeVisible();
  });

  test('closes the wizard and opens Services for a sent service', async () => {
    const { dependencies } = await renderApp({ draft: {} });
    await waitForStep('Summary');

    act(() => dependencies.notifier.tap('sent'));

    expect(await findSelectedTab('Services')).toBeVisible();
    expect(router.canDismiss()).toBe(false);
  });
});

describe('start-up', () => {
  test('deletes the images that a killed app left', async () => {
    const { dependencies } = await renderApp({
      prepare: (device) => device.dependencies.temporaryImages.addImage(),
    });

    await waitFor(() => expect(dependencies.temporaryImages.listUris()).toEqual([]));
  });

  test('deletes an empty draft and keeps one that lacks only a name', async () => {
    const content = createSignedContent({ 'deceased.firstName': '', 'deceased.lastName': '' });
    const app = await renderApp({
      initialUrl: '/',
      draft: { content },
      async prepare(device) {
        await device.getUserRuntime().services.createDraft(triesteHome.id, createEmptyDraft());
        shiftClock(device.dependencies, { hours: 2 });
      },
    });

    const { services } = app.getUserRuntime();
    await waitFor(async () =>
      expect(await services.listUnsent()).toMatchObject([{ localId: app.localId }]),
    );
  });

  test('offers a restart when the secure store cannot be read', async () => {
    const { dependencies } = await renderApp({
      prepare: (device) => device.dependencies.secureStore.setFailing({ reads: true }),
    });

    fireEvent.press(await findButton('Restart'));

    expect(dependencies.systemCalls).toEqual(
      expect.arrayContaining(['hideSplashScreen', 'restartApp']),
    );
  });

  test('leads from an unknown link to Today', async () => {
    await renderApp({ initialUrl: '/unknown' });

    fireEvent.press(await findButton('Go to Today'));

    expect(await findSelectedTab('Today')).toBeVisible();
  });
});

test('the error screen keeps the last keystroke of a draft', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const app = await renderApp({ isOnline: false, draft: { step: 'deceased' } });
  const { cacheStore, services } = app.getUserRuntime();
  await waitForStep('Deceased');
  typeInField('First name', 'Rosetta');

  const unrenderableSchedule = { items: [], lastDate: 'invalid', fetchedAt: 'invalid' };
  act(() => cacheStore.setState({ schedules: { [triesteHome.id]: unrenderableSchedule } }));
  await screen.findByText('Something went wrong');
  pressButton('Restart');

  await waitFor(async () =>
    expect(await services.listUnsent()).toMatchObject([{ displayName: 'Rosetta Bellini' }]),
  );
  consoleError.mockRestore();
});
