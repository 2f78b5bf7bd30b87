import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { redirectSystemPath } from '@/app/+native-intent';
import { muggiaHome, SAMPLE_PASSWORD, sampleUsers } from '../../dev/sampleData/sampleAccounts';
import { seedDraft, seedQueuedService } from '../support/app/seedServices';
import { shiftClock } from '../support/app/shiftClock';
import { renderApp } from '../support/renderApp';
import { chooseSegment, pressButton, typeInField, typeInFields } from '../support/wizardActions';
import { followStartUrl, interruptSso } from './ssoBrowser';

const { operator, multiHome } = sampleUsers;

const findButton = (name: string | RegExp) => screen.findByRole('button', { name });
const findHeading = (name: string) => screen.findByRole('heading', { name });
const findTodayTab = () => screen.findByRole('tab', { name: 'Today', selected: true });

async function submitSignIn(email = operator.email, password = SAMPLE_PASSWORD) {
  await findButton('Sign in');
  typeInFields({ Email: email, Password: password });
  pressButton('Sign in');
}

describe('Sign-in', () => {
  test('leads to Today, with one request for a double tap', async () => {
    const { server } = await renderApp({ user: null });

    await submitSignIn();
    pressButton('Sign in');

    expect(await screen.findByText('Aldo Marchetti')).toBeVisible();
    expect(server.requests.filter(({ route }) => route === 'POST /auth/login')).toHaveLength(1);
  });

  test('keeps what was typed after a wrong password', async () => {
    await renderApp({ user: null });

    await submitSignIn(operator.email, 'wrong');

    expect(await screen.findByText("The email or the password isn't right.")).toBeVisible();
    expect(screen.getByLabelText('Email')).toHaveDisplayValue(operator.email);
  });

  test('names an empty field without a request', async () => {
    const { dependencies } = await renderApp({ user: null });

    await submitSignIn(operator.email, '');

    expect(await screen.findByText('Enter your password')).toBeVisible();
    expect(dependencies.network.requests).toEqual([]);
  });

  test('asks for a connection when there is no session', async () => {
    await renderApp({ user: null, isOnline: false });

    expect(await screen.findByText('Connection needed for first sign-in')).toBeVisible();
  });

  test.each(['/services', '/wizard/1', '/service/1', '/conflict/1', '/unknown'])(
    'is shown instead of %s without a session',
    async (initialUrl) => {
      await renderApp({ user: null, initialUrl });

      expect(await findButton('Sign in')).toBeVisible();
    },
  );

  test('lets a user of two homes choose one, and remembers it', async () => {
    const app = await renderApp({ user: null });
    await submitSignIn(multiHome.email);

    fireEvent.press(await screen.findByRole('radio', { name: muggiaHome.name }));
    await findTodayTab();
    await app.restart('/settings');

    expect(await screen.findByText(`Operator · ${muggiaHome.name}`)).toBeVisible();
  });

  test('works through single sign-on', async () => {
    const { dependencies } = await renderApp({ user: null });
    dependencies.browser.setAuthHandler((url) => followStartUrl(dependencies, url));

    fireEvent.press(await findButton('Use single sign-on'));

    expect(await findTodayTab()).toBeVisible();
  });

  test('finishes a single sign-on whose redirect launches the app', async () => {
    const app = await renderApp({ user: null });
    const query = new URLSearchParams(await interruptSso(app));

    await app.restart(redirectSystemPath({ path: `cipresso://sso?${query}` }));

    expect(await findTodayTab()).toBeVisible();
  });
});

describe('a session that expires under an open wizard', () => {
  async function expireWhileTyping() {
    const app = await renderApp({ draft: { step: 'deceased' } });
    await screen.findByLabelText('First name');
    typeInField('First name', 'Rosetta');
    app.server.setNextAnswer({ route: 'POST /auth/refresh', answer: 401 });
    shiftClock(app.dependencies, { days: 14 });
    await act(() => app.runtime.runSync());
    await screen.findByText(/1 unsent service is safe on this device/);
    return app;
  }

  test('keeps the last keystroke for the next sign-in', async () => {
    await expireWhileTyping();

    await submitSignIn();

    expect(await findButton(/^Continue draft, Rosetta Bellini/)).toBeVisible();
  });

  test("fills in the account's email", async () => {
    await expireWhileTyping();

    expect(screen.getByLabelText('Email')).toHaveDisplayValue(operator.email);
  });

  test("offers to remove the account's data after a confirmation", async () => {
    const { dependencies } = await expireWhileTyping();

    pressButton("Remove this account's data");
    await screen.findByText(/1 unsent service will be deleted/);
    pressButton('Remove');

    await waitFor(() => expect(dependencies.sqlDriver.listFileNames()).toEqual([]));
  });
});

describe('Settings', () => {
  test('shows the user, the last sync, the storage and the unsent count', async () => {
    await renderApp({ initialUrl: '/settings', draft: {} });

    for (const text of ['Giulia Moro', 'Today, 04:00', /^\d+ kB$/, '1 service', '1.0.0']) {
      expect(await screen.findByText(text)).toBeVisible();
    }
  });

  test("follows the first of the phone's languages that the app has", async () => {
    await renderApp({ initialUrl: '/settings', languageCodes: ['sl', 'it', 'en'] });

    expect(await findHeading('Impostazioni')).toBeVisible();
  });

  test('keeps the chosen theme and language across a restart', async () => {
    const app = await renderApp({ initialUrl: '/settings' });
    await findHeading('Settings');
    chooseSegment('Theme', 'Dark');
    chooseSegment('Language', 'Italiano');

    await app.restart('/settings');

    expect(await screen.findByRole('radio', { name: 'Scuro' })).toBeChecked();
  });

  test('opens the system settings when notifications are blocked', async () => {
    const { dependencies } = await renderApp({
      initialUrl: '/settings',
      prepare: (device) => device.dependencies.notifier.permission.setStatus('blocked'),
    });

    fireEvent.press(await screen.findByText('Off'));

    expect(dependencies.systemCalls).toContain('openAppSettings');
  });

  test('credits the sources of the birth places', async () => {
    await renderApp({ initialUrl: '/settings' });

    fireEvent.press(await findButton('Data credits'));

    expect(await screen.findByText(/Agenzia delle Entrate and ISTAT/)).toBeVisible();
  });

  test("switches the home, and hides the other home's services", async () => {
    await renderApp({
      user: multiHome,
      services: [],
      initialUrl: '/services',
      prepare: (device) => seedDraft(device.getUserRuntime()),
    });
    await findButton(/^Rosa Bellini, Draft/);

    fireEvent.press(screen.getByRole('tab', { name: 'Settings' }));
    fireEvent.press(await screen.findByRole('radio', { name: muggiaHome.name }));
    await screen.findByRole('radio', { name: muggiaHome.name, checked: true });
    fireEvent.press(screen.getByRole('tab', { name: 'Services' }));

    expect(await screen.findByText('No services yet')).toBeVisible();
    expect(screen.queryByText('Rosa Bellini')).toBeNull();
  });

  test('signs out after a confirmation when nothing is unsent', async () => {
    await renderApp({ initialUrl: '/settings' });

    fireEvent.press(await findButton('Sign out'));
    await screen.findByText('Sign out?');
    pressButton('Sign out');

    expect(await findButton('Sign in')).toBeVisible();
  });

  test('opens a draft from the sign-out warning', async () => {
    await renderApp({ initialUrl: '/settings', draft: { step: 'death' } });
    await screen.findByText('1 service');
    pressButton('Sign out');

    fireEvent.press(await screen.findByText('Rosa Bellini'));

    expect(await findHeading('Death')).toBeVisible();
  });

  test('sends from the sign-out warning', async () => {
    const app = await renderApp({ initialUrl: '/settings' });
    await act(() => app.runtime.runSync());
    await act(() => seedQueuedService(app.getUserRuntime()));
    await screen.findByText('1 service');
    pressButton('Sign out');

    fireEvent.press(await findButton('Send now'));

    expect(await screen.findByText('Everything has reached the office.')).toBeVisible();
  });
});
