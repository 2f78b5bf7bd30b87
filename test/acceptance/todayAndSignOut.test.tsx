import { fireEvent, screen } from '@testing-library/react-native';
import { seedQueuedService } from '../support/app/seedServices';
import { shiftClock } from '../support/app/shiftClock';
import { renderApp } from '../support/renderApp';

test('check 8: Today lists the next 7 days after an offline restart', async () => {
  const app = await renderApp();
  await screen.findByText('Updated 04:00, just now');

  await app.setOnline(false);
  shiftClock(app.dependencies, { hours: 2 });
  await app.restart();

  expect(
    await screen.findByRole('button', { name: /^10:30, Aldo Marchetti, Funeral/ }),
  ).toBeVisible();
  expect(screen.getByRole('heading', { name: 'Tomorrow' })).toBeVisible();
  expect(screen.getByText('Offline')).toBeVisible();
  expect(screen.getByText('Updated 04:00, 2 hours ago')).toBeVisible();
});

describe('check 10: sign-out with a service in To send', () => {
  async function pressSignOut() {
    const app = await renderApp({
      isOnline: false,
      initialUrl: '/settings',
      prepare: (device) => seedQueuedService(device.getUserRuntime()),
    });
    fireEvent.press(await screen.findByRole('button', { name: 'Sign out' }));
    await screen.findByText(/1 service hasn't reached the office/);
    return app;
  }

  test('is refused with a warning that names the service', async () => {
    const app = await pressSignOut();
    expect(screen.getByText('Rosa Bellini')).toBeVisible();

    fireEvent.press(screen.getByRole('button', { name: 'Stay signed in' }));

    expect(await app.getUserRuntime().services.listUnsent()).toMatchObject([{ status: 'to_send' }]);
    expect(app.getPathname()).toBe('/settings');
  });

  test('succeeds once the user discards the service', async () => {
    const app = await pressSignOut();

    fireEvent.press(screen.getByRole('button', { name: 'Discard and sign out' }));
    fireEvent.press(await screen.findByRole('button', { name: 'Discard' }));

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeVisible();
    expect(app.dependencies.sqlDriver.readDecryptedBytes().includes('Bellini')).toBe(false);
  });
});
