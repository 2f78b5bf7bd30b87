import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { BackHandler } from 'react-native';
import * as textFieldModule from '@/components/TextField';
import { createEmptyContent } from '@/shared/model/emptyContent';
import { seedQueuedService } from '../../../test/support/app/seedServices';
import { createUnsignedContent } from '../../../test/support/fixtures/serviceFixtures';
import {
  renderApp,
  type RenderAppOptions,
  resizeWindow,
  type TestApp,
} from '../../../test/support/renderApp';
import {
  getFocusedInputLabel,
  getInput,
  goToStep,
  pressButton,
  typeInField,
  waitForStep,
} from '../../../test/support/wizardActions';

async function openWizard(draft: RenderAppOptions['draft'], options: RenderAppOptions = {}) {
  const app = await renderApp({ services: [], draft, ...options });
  await screen.findByText('Saved');
  return app;
}

const loadStoredService = (app: TestApp) => app.getUserRuntime().services.loadService(app.localId);
const waitUntilClosed = (app: TestApp) =>
  waitFor(() => expect(app.getPathname()).not.toMatch(/wizard/));

afterEach(() => jest.restoreAllMocks());

describe('navigation', () => {
  it('allows Next with errors, and shows the state of each step', async () => {
    const content = createUnsignedContent({ 'deceased.sex': null });
    await openWizard({
      content: { ...content, funeral: createEmptyContent().funeral },
      step: 'principal',
    });
    await goToStep('Deceased');
    pressButton('Next');
    expect(screen.getAllByRole('tab').map(({ props }) => props.accessibilityLabel)).toEqual([
      'Principal, Complete',
      'Deceased, 1 thing to fix',
      'Death, In progress',
      'Funeral, Not started',
      'Procedures, Not started',
      'Summary, Not started',
    ]);
  });

  it('leaves Procedures untouched after a jump to Summary', async () => {
    await openWizard({ step: 'principal' });
    await goToStep('Summary');
    expect(screen.getByRole('tab', { name: 'Procedures, Not started' })).toBeVisible();
  });

  it('covers a new step against the second tap of a double tap', async () => {
    await openWizard({ step: 'principal' });
    await waitFor(() => expect(screen.queryByTestId('double-tap-guard')).not.toBeOnTheScreen());
    pressButton('Next');
    expect(screen.getByTestId('double-tap-guard')).toBeOnTheScreen();
  });

  it("goes a step back on Android's Back", async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await openWizard({ step: 'death' });
    act(() => void addListener.mock.lastCall?.[1]());
    expect(screen.getByText('Step 2 of 6')).toBeVisible();
  });

  it('resumes at the step where the app was killed', async () => {
    const app = await openWizard({ step: 'principal' });
    await goToStep('Funeral');
    await screen.findByText('Saved');
    await app.restart(`/wizard/${app.localId}`);
    expect(await screen.findByText('Step 4 of 6')).toBeVisible();
  });

  it('focuses the field that the route names', async () => {
    const app = await renderApp({ services: [], draft: {}, initialUrl: '/' });
    act(() => router.push(`/wizard/${app.localId}?step=funeral&field=funeral.cemetery`));
    await waitFor(() => expect(getFocusedInputLabel()).toBe('Cemetery'));
  });

  it('opens Summary for a field that the app lacks', async () => {
    const app = await renderApp({ services: [], draft: { step: 'principal' }, initialUrl: '/' });
    act(() => router.push(`/wizard/${app.localId}?step=deceased&field=deceased.religion`));
    expect(await screen.findByText('Step 6 of 6')).toBeVisible();
  });

  it('remounts no input when the window grows to two panes', async () => {
    await openWizard({ step: 'principal' });
    const input = getInput('First name');
    resizeWindow({ width: 844, height: 390 });
    expect(screen.getByLabelText('Steps')).toBeVisible();
    expect(input).toBeOnTheScreen();
  });
});

describe('closing', () => {
  it('does not keep a draft with nothing entered', async () => {
    const app = await openWizard({ content: createEmptyContent(), step: 'principal' });
    pressButton('Close');
    await waitFor(async () => expect(await loadStoredService(app)).toBeNull());
  });

  it('deletes a draft only after a confirmation', async () => {
    const app = await openWizard({ step: 'death' });
    pressButton('Delete draft');
    expect(await loadStoredService(app)).not.toBeNull();
    pressButton('Delete');
    await waitUntilClosed(app);
    expect(await loadStoredService(app)).toBeNull();
  });

  it('saves the last keystroke when it causes a render error', async () => {
    const app = await openWizard({ step: 'deceased' });
    jest.spyOn(console, 'error').mockImplementation();
    jest.spyOn(textFieldModule, 'TextField').mockImplementation(() => {
      throw new Error('Render failed');
    });
    fireEvent.changeText(getInput('First name'), 'Rosina');
    await app.advanceClock(0);
    expect(screen.queryByText('Next')).toBeNull();
    expect((await loadStoredService(app))?.displayName).toBe('Rosina Bellini');
  });

  it('logs the open and the changed fields', async () => {
    const app = await openWizard({ step: 'death' }, { isOnline: false });
    typeInField('Certifying doctor', 'Dr. Sauro');
    await app.advanceClock(500);
    expect((await app.getUserRuntime().accessLog.sealBatch()).slice(-2)).toMatchObject([
      { action: 'open', localId: app.localId },
      { action: 'change', changedFields: ['death.doctor'] },
    ]);
  });
});

describe('with a full disk', () => {
  async function typeWithFullDisk() {
    const app = await openWizard({ step: 'death' }, { isOnline: false });
    app.dependencies.sqlDriver.setWritesFailing(true);
    typeInField('Certifying doctor', 'Dr. Sauro');
    return app;
  }

  it('keeps the input under "Not saved" until a retry succeeds', async () => {
    const app = await typeWithFullDisk();
    await app.advanceClock(10_000);
    expect(screen.getByLabelText('Not saved')).toBeVisible();
    expect(getInput('Certifying doctor')).toHaveDisplayValue('Dr. Sauro');

    app.dependencies.sqlDriver.setWritesFailing(false);
    await app.advanceClock(10_000);
    expect(screen.getByText('Saved')).toBeVisible();
  });

  it('stays open when the user declines to close unsaved', async () => {
    await typeWithFullDisk();
    pressButton('Close');
    fireEvent.press(await screen.findByText('Keep editing'));
    expect(await screen.findByDisplayValue('Dr. Sauro')).toBeVisible();
  });

  it('closes after a confirmation, with the last saved version intact', async () => {
    const app = await typeWithFullDisk();
    pressButton('Close');
    fireEvent.press(await screen.findByText('Close anyway'));
    await waitUntilClosed(app);
    expect((await loadStoredService(app))?.draft?.fields).toMatchObject({
      'deceased.firstName': 'Rosa',
      'death.doctor': '',
    });
  });
});

describe('after Send', () => {
  async function openQueuedService() {
    const app = await renderApp({ services: [], isOnline: false });
    const localId = await seedQueuedService(app.getUserRuntime());
    act(() => router.push(`/wizard/${localId}`));
    await screen.findByText('Read-only');
    return app;
  }

  async function openRejectedService() {
    const app = await openQueuedService();
    app.server.setNextAnswer({ answer: 422 });
    await app.setOnline(true);
    await goToStep('Funeral');
    return app;
  }

  it('makes a queued service editable with Reopen', async () => {
    await openQueuedService();
    pressButton('Reopen');
    await waitForStep('Summary');
    expect(screen.getByText('Draft')).toBeVisible();
  });

  it('removes the details from the screen once the office accepts', async () => {
    const app = await openQueuedService();
    expect(screen.getAllByText(/Ferrante/)).not.toHaveLength(0);
    await app.setOnline(true);
    await screen.findByText('Service sent');
    expect(screen.queryByText(/Ferrante/)).toBeNull();
  });

  it("shows the office's message until its own field changes", async () => {
    await openRejectedService();
    typeInField('Ceremony place', 'San Giusto');
    expect(getInput('Cemetery').props.accessibilityHint).toBe('Required');
    typeInField('Cemetery', "Sant'Anna");
    expect(screen.queryByText('Required')).toBeNull();
  });

  it('sends a rejected service again with no edit', async () => {
    await openRejectedService();
    await goToStep('Summary');
    pressButton('Send');
    expect(await screen.findByRole('button', { name: /Rosa Bellini.*Sent/ })).toBeVisible();
  });

  it('moves To correct to Draft on an edit, and not on a change of step', async () => {
    const app = await openRejectedService();
    await app.advanceClock(500);
    expect(screen.getByText('To correct')).toBeVisible();
    typeInField('Cemetery', "Sant'Anna");
    await app.advanceClock(500);
    expect(screen.getByText('Draft')).toBeVisible();
  });
});
