import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { ServiceContent } from '@/shared/model/serviceContent';
import { keepSignaturesCurrent } from '@/shared/rules/signers';
import type { ScriptedAnswerInput } from '../../../dev/standIn/scriptedAnswers';
import { seedQueuedService } from '../../../test/support/app/seedServices';
import {
  addSignature,
  createFamilyMember,
  createSignedContent,
  createUnsignedContent,
} from '../../../test/support/fixtures/serviceFixtures';
import { selectOption } from '../../../test/support/formActions';
import { listRenderedElements } from '../../../test/support/listRenderedElements';
import { renderApp } from '../../../test/support/renderApp';
import { signOnPad } from '../../../test/support/signOnPad';
import {
  getFocusedInputLabel,
  goToStep,
  pressButton,
  typeInField,
  typeInFields,
  waitForStep,
} from '../../../test/support/wizardActions';

const elena = createFamilyMember();

async function renderSummary(content: ServiceContent = createSignedContent()) {
  const app = await renderApp({ isOnline: false, services: [], draft: { content } });
  await screen.findByText('Add family member');
  return app;
}

async function renderReturnedService(answer: ScriptedAnswerInput) {
  let localId = '';
  const app = await renderApp({
    services: [],
    async prepare({ server, runtime, getUserRuntime }) {
      server.setNextAnswer(answer);
      localId = await seedQueuedService(getUserRuntime());
      await runtime.runSync();
    },
  });
  await app.restart(`/wizard/${localId}`);
}

describe('issues', () => {
  it('disables Send after "Changed at office"', async () => {
    await renderReturnedService({ answer: 409 });

    expect(await screen.findByText("Reload the office's version before sending")).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  it('opens and focuses the field of an error', async () => {
    await renderSummary(createSignedContent({ 'principal.phone': '12' }));

    fireEvent.press(screen.getByText('Principal · Phone'));

    await waitFor(() => expect(getFocusedInputLabel()).toBe('Phone'));
  });

  it('lists a warning and still allows Send', async () => {
    await renderSummary(createSignedContent({ 'deceased.idDoc.expiryDate': '2020-01-01' }));

    expect(screen.getByText('This document has expired')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send' })).toBeEnabled();
  });

  it("shows the office's message about a field that the app lacks, without its path", async () => {
    const field = 'funeral.hearsePlate';
    const message = 'Add the plate of the hearse';
    const errors = [
      { field, step: 'funeral', code: 'required', message, origin: 'office' } as const,
    ];

    await renderReturnedService({ answer: 422, errors });

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(screen.queryByText(/hearsePlate/)).not.toBeOnTheScreen();
  });

  it('opens the row of a procedure that the office asks for, although it does not apply', async () => {
    const field = 'procedures.mortuary_release.state';
    const message = 'The body is at the mortuary';
    const errors = [
      { field, step: 'procedures', code: 'required', message, origin: 'office' } as const,
    ];
    await renderReturnedService({ answer: 422, errors });

    fireEvent.press(await screen.findByText(message));
    await waitForStep('Procedures');

    expect(screen.getByText('Mortuary release')).toBeOnTheScreen();
    expect(screen.getByText(message)).toBeOnTheScreen();
  });
});

describe('family members', () => {
  it('adds a member, normalised, with a signature slot', async () => {
    await renderSummary();

    pressButton('Add family member');
    typeInFields({ 'Full name': " Nicolò  D'Angelo ", Phone: '0039 340.000 0002' });
    selectOption('Relationship', 'grandchild');
    pressButton('Done');

    expect(screen.getByText('Grandchild · +39 340 000 0002')).toBeOnTheScreen();
    expect(screen.getByLabelText("Sign: Nicolò D'Angelo")).toBeOnTheScreen();
  });

  it('names what is wrong instead of closing on an invalid member', async () => {
    await renderSummary();

    pressButton('Add family member');
    typeInField('Phone', '12');
    pressButton('Done');

    expect(screen.getByText('Required')).toBeOnTheScreen();
    expect(screen.getByText('Enter a phone number of 6 to 15 digits')).toBeOnTheScreen();
  });

  it('keeps a half-typed member across a kill, and lists its error', async () => {
    const app = await renderSummary();
    pressButton('Add family member');
    typeInFields({ 'Full name': 'Elena', Phone: '340' });
    await app.advanceClock(500);

    await app.restart(`/wizard/${app.localId}`);

    expect(await screen.findByLabelText('Edit: Elena')).toBeOnTheScreen();
    expect(screen.getByText('Enter a phone number of 6 to 15 digits')).toBeOnTheScreen();
  });

  it('keeps no member whose input was erased', async () => {
    await renderSummary();

    pressButton('Add family member');
    typeInField('Full name', 'E');
    typeInField('Full name', '');
    pressButton('Done');

    expect(screen.queryByText('No name yet', { includeHiddenElements: true })).toBeNull();
  });

  it('does not re-render the review on a keystroke', async () => {
    await renderSummary();
    pressButton('Add family member');

    const renderedTexts = listRenderedElements(() =>
      fireEvent.changeText(screen.getByLabelText('Full name'), 'E'),
    ).map(({ props }) => props.children);

    expect(renderedTexts).toContain('E');
    expect(renderedTexts).not.toContain('Tax code');
  });

  it('edits a member', async () => {
    await renderSummary({ ...createSignedContent(), familyMembers: [elena] });

    pressButton('Edit: Elena Ferrante');
    typeInField('Full name', 'Elena Rossi');
    pressButton('Done');

    expect(screen.getByLabelText('Edit: Elena Rossi')).toBeOnTheScreen();
    expect(screen.queryByText('Elena Ferrante')).not.toBeOnTheScreen();
  });

  it('deletes a member after saying that the signature goes too', async () => {
    await renderSummary(
      addSignature({ ...createSignedContent(), familyMembers: [elena] }, elena.id),
    );

    pressButton('Edit: Elena Ferrante');
    pressButton('Delete');
    expect(screen.getByText('Their signature will be deleted too.')).toBeOnTheScreen();
    pressButton('Delete');

    await screen.findByText('Add family member');
    expect(screen.queryByText('Elena Ferrante')).not.toBeOnTheScreen();
  });
});

describe('signatures', () => {
  it('opens the pad from the line that says why Send is disabled', async () => {
    await renderSummary(createUnsignedContent());

    pressButton('Sign now');

    expect(await screen.findByLabelText('Signature area')).toBeOnTheScreen();
  });

  it('offers the missing answer instead of the pad while the statement has a blank', async () => {
    await renderSummary(createUnsignedContent({ 'deceased.lastName': '' }));
    expect(screen.queryByLabelText('Sign: Marco Ferrante')).not.toBeOnTheScreen();

    pressButton('Fill in');

    await waitFor(() => expect(getFocusedInputLabel()).toBe('Last name'));
  });

  it('allows a signature while an answer outside the statement is missing', async () => {
    await renderSummary(createUnsignedContent({ 'deceased.taxCode': '' }));

    expect(screen.getByLabelText('Sign: Marco Ferrante')).toBeEnabled();
  });

  it('asks for the nearest relatives before the signature of a cremation', async () => {
    await renderSummary(createUnsignedContent({ 'funeral.disposition': 'cremation' }));
    expect(screen.queryByText('Sign now')).not.toBeOnTheScreen();

    fireEvent.press(screen.getByLabelText('Nearest relative: Marco Ferrante'));

    expect(screen.getByText('Sign now')).toBeOnTheScreen();
  });

  it('counts the ticked nearest relatives who have signed for a cremation', async () => {
    const familyMembers = [elena, createFamilyMember({ name: 'Paolo Ferrante' })];
    const content = createUnsignedContent({ 'funeral.disposition': 'cremation' });
    await renderSummary({ ...content, familyMembers });

    for (const name of ['Marco', 'Elena', 'Paolo']) {
      fireEvent.press(screen.getByLabelText(`Nearest relative: ${name} Ferrante`));
    }
    await signOnPad('Marco Ferrante');
    await signOnPad('Elena Ferrante');

    expect(screen.getByText('2 of 3 signed')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send' })).toBeEnabled();
  });

  it('asks for a signature again, and says why, when its statement changes', async () => {
    await renderSummary();

    pressButton('Edit: Deceased');
    await waitForStep('Deceased');
    typeInField('First name', 'Rosalia');
    await goToStep('Summary');

    expect(screen.getAllByText('Sign again: the name of the deceased has changed')).toHaveLength(3);
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  it('offers to sign the cremation paragraph that the office added after the signature', async () => {
    const burial = createSignedContent({ 'principal.isNearestRelative': true });
    const funeral = { ...burial.funeral, disposition: 'cremation' as const };

    await renderSummary(keepSignaturesCurrent(burial, { ...burial, funeral }));

    expect(screen.getByText('Sign again: the cremation declaration has changed')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send' })).toBeEnabled();
  });
});

it('lists the procedures on request', async () => {
  await renderSummary();
  expect(screen.queryByText('Burial permit')).not.toBeOnTheScreen();

  pressButton('Show the list');

  expect(screen.getByText('Burial permit')).toBeOnTheScreen();
});

it('stays on Summary and says so when the service cannot be queued', async () => {
  const app = await renderSummary();
  app.dependencies.sqlDriver.setWritesFailing(true);

  pressButton('Send');

  expect(await screen.findByText("The service couldn't be queued")).toBeOnTheScreen();
  expect(app.getPathname()).toBe(`/wizard/${app.localId}`);
});
