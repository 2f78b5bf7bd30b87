import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { seedStaleEdit } from '../support/app/seedStaleEdit';
import { renderApp } from '../support/renderApp';
import { getFocusedInputLabel, goToStep, waitForStep } from '../support/wizardActions';

async function pressSend() {
  fireEvent.press(await screen.findByRole('button', { name: 'Send' }));
  await screen.findByRole('button', { name: 'New service' });
}

function openQueue() {
  fireEvent.press(screen.getByRole('tab', { name: /^Queue/ }));
}

test('check 3: a service sent offline waits, and is delivered and wiped on reconnect', async () => {
  const app = await renderApp({ isOnline: false, draft: {}, services: [] });
  const { notifier, sqlDriver } = app.dependencies;
  await pressSend();
  expect(await screen.findByRole('button', { name: /Rosa Bellini.*To send/ })).toBeVisible();
  expect(sqlDriver.readDecryptedBytes().includes('Ferrante')).toBe(true);

  await app.setOnline(true);

  expect(await screen.findByRole('button', { name: /Rosa Bellini.*Sent/ })).toBeVisible();
  expect(notifier.shownNotifications).toMatchObject([{ title: 'Service sent' }]);
  expect(sqlDriver.readDecryptedBytes().includes('Ferrante')).toBe(false);
  expect(app.server.office.services.size).toBe(1);
});

test("check 5: a rejected service shows the office's message, which opens its field", async () => {
  const app = await renderApp({ draft: {}, services: [] });
  const message = 'Required for a burial';
  app.server.setNextAnswer({
    answer: 422,
    errors: [
      { field: 'funeral.cemetery', step: 'funeral', code: 'required', message, origin: 'office' },
    ],
  });
  await pressSend();
  expect(await screen.findByRole('button', { name: /Rosa Bellini.*To correct/ })).toBeVisible();

  openQueue();
  fireEvent.press(await screen.findByText(message));

  await waitForStep('Funeral');
  expect(screen.getByText(message)).toBeVisible();
  await waitFor(() => expect(getFocusedInputLabel()).toBe('Cemetery'));
});

test('check 11: an edit of a stale version comes back as "Changed at office"', async () => {
  const app = await renderApp({ services: [] });
  const { localId } = await seedStaleEdit(app, {
    local: { 'death.doctor': 'Dott. Sartori' },
    office: { 'funeral.cemetery': "Sant'Anna" },
  });
  await screen.findByRole('tab', { name: /^Queue/ });
  act(() => router.push(`/wizard/${localId}`));
  await goToStep('Summary');

  await pressSend();

  expect(await screen.findByRole('button', { name: /Rosa Bellini.*To correct/ })).toBeVisible();
  expect(screen.getByText('Changed at office')).toBeVisible();
});
