import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { muggiaHome, sampleUsers, triesteHome } from '../../../dev/sampleData/sampleAccounts';
import type { TestDevice } from '../../../test/support/app/createTestDevice';
import { seedDraft, seedQueuedService } from '../../../test/support/app/seedServices';
import { seedStaleEdit } from '../../../test/support/app/seedStaleEdit';
import { renderApp, type RenderAppOptions } from '../../../test/support/renderApp';
import { pressButton, waitForStep } from '../../../test/support/wizardActions';

type ScriptedAnswer = Parameters<TestDevice['server']['setNextAnswer']>[0];

/** Launches on the Queue with one queued service, which gets `answer` when the app is online. */
function renderQueue(answer: ScriptedAnswer | null, options: RenderAppOptions = {}) {
  return renderApp({
    initialUrl: '/queue',
    services: [],
    prepare: (device) => {
      if (answer) device.server.setNextAnswer(answer);
      return seedQueuedService(device.getUserRuntime());
    },
    ...options,
  });
}

async function pressWhenShown(name: string) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

describe('a waiting service', () => {
  it('is said to be safe offline, and leaves the queue on reconnect', async () => {
    const app = await renderQueue(null, { isOnline: false });
    expect(await screen.findByText(/^No connection\. It is safe on this device/)).toBeVisible();
    expect(screen.getByText('Queued at 04:00')).toBeVisible();

    await app.setOnline(true);

    expect(await screen.findByText('Nothing to send')).toBeVisible();
  });

  it('shows its next try after a server error, which "Retry now" skips', async () => {
    await renderQueue({ answer: 503 });
    expect(await screen.findByText(/Next try at 04:01/)).toBeVisible();

    pressButton('Retry now');

    expect(await screen.findByText('Nothing to send')).toBeVisible();
  });

  it('goes back to an editable draft on "Reopen"', async () => {
    await renderQueue(null, { isOnline: false });

    await pressWhenShown('Reopen');

    await waitForStep('Summary');
    expect(screen.getByText('Draft')).toBeVisible();
  });

  it('has no "Reopen" while the outcome of its post is unknown', async () => {
    await renderQueue({ answer: 503 });

    await screen.findByText(/Next try at/);

    expect(screen.queryByRole('button', { name: 'Reopen' })).toBeNull();
  });

  it('stays queued, with a message, when "Reopen" cannot be saved', async () => {
    const app = await renderQueue(null, { isOnline: false });
    await screen.findByText('To send');
    app.dependencies.sqlDriver.setWritesFailing(true);

    pressButton('Reopen');

    expect(await screen.findByText(/may be out of space/)).toBeVisible();
  });

  it('names its home for a user in several, whichever home is selected', async () => {
    await renderQueue(null, {
      user: sampleUsers.multiHome,
      isOnline: false,
      prepare: (device) => seedQueuedService(device.getUserRuntime(), { homeId: muggiaHome.id }),
    });

    expect(await screen.findByText(muggiaHome.name)).toBeVisible();
  });
});

it('opens a draft of a home that the user has left', async () => {
  const app = await renderQueue(null, {
    user: sampleUsers.multiHome,
    isOnline: false,
    prepare: (device) => seedDraft(device.getUserRuntime(), { homeId: muggiaHome.id }),
  });
  act(() => app.getUserRuntime().session.store.setState({ homes: [triesteHome] }));

  fireEvent.press(await screen.findByText(/no longer belong to its funeral home/));

  expect(await waitForStep('Summary')).toBeVisible();
});

describe('a returned service', () => {
  it('shows a message for a field that the app lacks on Summary', async () => {
    const message = 'Choose a coffin model';
    await renderQueue({
      answer: 422,
      errors: [
        { field: 'funeral.coffin', step: 'funeral', code: 'required', message, origin: 'office' },
      ],
    });

    fireEvent.press(await screen.findByText(message));

    await waitForStep('Summary');
    expect(screen.getByText(message)).toBeVisible();
  });

  it('can be reopened and sent again after a refusal', async () => {
    const app = await renderQueue({ answer: 403 });
    await screen.findByText(/Reopen the service to send it again/);

    pressButton('Reopen');
    await pressWhenShown('Send');

    await waitFor(() => expect(app.server.office.services.size).toBe(1));
  });
});

describe('"Reload and re-apply"', () => {
  async function renderConflict() {
    const app = await renderQueue(null, {
      async prepare(device) {
        const { localId, content } = await seedStaleEdit(device, {
          local: { 'funeral.cemetery': 'Barcola', 'death.doctor': 'Dott. Sartori' },
          office: { 'funeral.cemetery': "Sant'Anna", 'funeral.burialType': 'family_tomb' },
        });
        await device
          .getUserRuntime()
          .services.queueForSending(localId, { content, ruleOutcomes: [] });
      },
    });
    await screen.findByText('Changed at office');
    return app;
  }

  it('shows both values of a clash, and waits for a choice', async () => {
    await renderConflict();

    pressButton('Reload and re-apply');

    expect(await screen.findByRole('radio', { name: 'Yours: Barcola' })).not.toBeChecked();
    expect(screen.getByRole('radio', { name: "The office's: Sant'Anna" })).not.toBeChecked();
    expect(screen.getByText('Family tomb')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Re-apply my changes' })).toBeDisabled();
  });

  it("sends the choice with both sides' other changes", async () => {
    const app = await renderConflict();
    pressButton('Reload and re-apply');
    fireEvent.press(await screen.findByRole('radio', { name: "The office's: Sant'Anna" }));

    pressButton('Re-apply my changes');
    await pressWhenShown('Send');

    await screen.findByRole('button', { name: /Rosa Bellini.*Sent/ });
    expect([...app.server.office.services.values()][0].content).toMatchObject({
      death: { doctor: 'Dott. Sartori' },
      funeral: { cemetery: "Sant'Anna", burialType: 'family_tomb' },
    });
  });

  it('waits for a connection, and loads by itself on reconnect', async () => {
    const app = await renderConflict();
    await app.setOnline(false);
    pressButton('Reload and re-apply');
    expect(await screen.findByText('Available once online')).toBeVisible();

    await app.setOnline(true);

    expect(await screen.findByRole('radio', { name: 'Yours: Barcola' })).toBeVisible();
  });
});
