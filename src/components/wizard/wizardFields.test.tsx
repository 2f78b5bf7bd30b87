import { act, fireEvent, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { createEmptyContent } from '@/shared/model/emptyContent';
import type { WizardStep } from '@/shared/model/steps';
import {
  createUnsignedContent,
  type FieldValues,
  fixtureRuleSet,
} from '../../../test/support/fixtures/serviceFixtures';
import { listRenderedElements } from '../../../test/support/listRenderedElements';
import { renderApp } from '../../../test/support/renderApp';
import {
  chooseSegment,
  chooseSuggestion,
  getFocusedInputLabel,
  getInput,
  getSegment,
  goToStep,
  pressButton,
  typeInField,
  typeInFields,
} from '../../../test/support/wizardActions';

/** Opens an empty draft or, given `values`, a valid one with those changes. */
async function openStep(step: WizardStep, values?: FieldValues) {
  const content = values ? createUnsignedContent(values) : createEmptyContent();
  const app = await renderApp({ services: [], draft: { content, step } });
  await screen.findByText('Next');
  return app;
}

describe('messages', () => {
  const TAX_CODE_ERROR = 'Must be 16 letters and digits';

  it('shows a message only once the field is left', async () => {
    await openStep('principal');
    fireEvent(getInput('Tax code'), 'focus');
    fireEvent.changeText(getInput('Tax code'), 'FRR');
    expect(screen.queryByText(TAX_CODE_ERROR)).toBeNull();
    fireEvent(getInput('Tax code'), 'blur');
    expect(await screen.findByText(TAX_CODE_ERROR)).toBeVisible();
  });

  it('clears a message as soon as the value is right', async () => {
    await openStep('principal', { 'principal.taxCode': 'FRR' });
    fireEvent(getInput('Tax code'), 'focus');
    expect(screen.getByText(TAX_CODE_ERROR)).toBeVisible();
    fireEvent.changeText(getInput('Tax code'), 'frr mrc 62l02 l424n');
    expect(screen.queryByText(TAX_CODE_ERROR)).toBeNull();
  });

  it('reports unanswered fields only after their step was left', async () => {
    await openStep('death');
    expect(screen.queryByText('Required')).toBeNull();
    await goToStep('Funeral');
    await goToStep('Death');
    expect(screen.getAllByText('Required')).toHaveLength(2);
  });

  it('keeps an impossible date and its message across a restart', async () => {
    const app = await openStep('deceased');
    typeInField('Birth date', '31.02.1931');
    await app.advanceClock(500);
    await app.restart(`/wizard/${app.localId}`);
    expect(await screen.findByDisplayValue('31.02.1931')).toBeVisible();
    expect(screen.getByText(/^This date doesn't exist/)).toBeVisible();
  });

  it('adds a field and its required mark when the downloaded rule set changes', async () => {
    const app = await openStep('deceased');
    const markCount = screen.getAllByLabelText('Required').length;
    app.server.office.ruleSet = {
      ...fixtureRuleSet,
      rules: [
        ...fixtureRuleSet.rules,
        { kind: 'required', field: 'deceased.citizenship', severity: 'error' },
      ],
    };
    await act(() => app.runtime.runSync());
    expect(await screen.findByLabelText('Citizenship')).toBeVisible();
    expect(screen.getAllByLabelText('Required')).toHaveLength(markCount + 1);
  });
});

describe('typing', () => {
  it('re-renders only the input that a keystroke changes', async () => {
    await openStep('deceased', {});
    const inputLabels = listRenderedElements(() => fireEvent.changeText(getInput('Residence'), 'V'))
      .filter(({ type }) => String(type) === 'TextInput')
      .map(({ props }) => props.accessibilityLabel);
    expect(inputLabels).toEqual(['Residence']);
  });

  it('moves to the next visible input on Return', async () => {
    await openStep('principal', { 'principal.hasNoTaxCode': true });
    fireEvent(getInput('Last name'), 'submitEditing');
    expect(getFocusedInputLabel()).toBe('Birth date');
  });

  it('turns off autofill and autocorrect, and limits the length, in every input', async () => {
    await openStep('principal');
    for (const { props } of screen.UNSAFE_getAllByType(TextInput)) {
      expect(props).toMatchObject({ autoComplete: 'off', autoCorrect: false, maxLength: 200 });
    }
  });

  it('shows how a typed date and time were understood', async () => {
    await openStep('death');
    typeInFields({ 'Date of death': '07012027', 'Time of death': '9.30' });
    expect(getInput('Date of death')).toHaveDisplayValue('07/01/2027');
    expect(getInput('Time of death')).toHaveDisplayValue('09:30');
  });

  it("fills a date from the system's picker", async () => {
    const app = await openStep('deceased');
    pressButton('Pick: Birth date');
    act(() => app.dependencies.getOpenDateTimePicker()?.onPick('1941-03-12'));
    expect(getInput('Birth date')).toHaveDisplayValue('12/03/1941');
    expect(app.dependencies.getOpenDateTimePicker()).toBeNull();
  });
});

describe('optional fields', () => {
  it("asks for the spouse's name only when there is a spouse", async () => {
    await openStep('deceased');
    expect(screen.queryByLabelText("Spouse's name")).toBeNull();
    chooseSuggestion('Marital status', 'Widowed');
    expect(getInput("Spouse's name")).toBeVisible();
  });

  it('keeps a field on screen while the user empties it', async () => {
    await openStep('deceased', { 'deceased.citizenship': 'Croata' });
    typeInField('Citizenship', '');
    expect(getInput('Citizenship')).toBeVisible();
  });

  it('clears an optional date and time together', async () => {
    await openStep('funeral', { 'funeral.transferDateTime': '2027-01-08T08:00:00.000Z' });
    pressButton('Clear: Transfer date and time');
    expect(getInput('Transfer date')).toHaveDisplayValue('');
    expect(getInput('Transfer time')).toHaveDisplayValue('');
  });

  it('clears an optional choice', async () => {
    await openStep('death', { 'death.causeCategory': 'accident' });
    pressButton('Clear: Cause');
    expect(getSegment('Cause', 'Accident')).not.toBeChecked();
  });
});

describe('shortcuts', () => {
  it('says what the tax code filled', async () => {
    await openStep('deceased');
    typeInField('Tax code', 'BLLRSO31C54G778E');
    expect(await screen.findByText('Sex, birth date and birth place filled in')).toBeVisible();
  });

  it('offers both centuries with their ages, and one tap chooses', async () => {
    await openStep('deceased');
    typeInField('Tax code', 'BLLRSO25C54G778G');
    expect(await screen.findByText('2025 · 1 year old')).toBeVisible();
    chooseSuggestion('Birth date', '1925 · 101 years old');
    expect(getInput('Birth date')).toHaveDisplayValue('14/03/1925');
  });

  it('points out a stored birth place that a corrected tax code contradicts', async () => {
    await openStep('principal', { 'principal.taxCode': '', 'principal.birthPlace': 'Pola' });
    typeInField('Tax code', 'FRRMRC62L02L424N');
    expect(await screen.findByText('The tax code says Trieste')).toBeVisible();
    expect(getInput('Birth place')).toHaveDisplayValue('Pola');
  });

  it("copies the principal's address to the residence", async () => {
    await openStep('deceased', {});
    pressButton('Same as principal');
    expect(getInput('Residence')).toHaveDisplayValue('Via del Monte 7, Trieste');
  });

  it('fills the residence as the place of a death at home only on a tap', async () => {
    await openStep('death', { 'deceased.residence': 'Via Roma 1', 'death.placeType': null });
    chooseSegment('Place type', 'Home');
    expect(getInput('Place')).toHaveDisplayValue('');
    chooseSuggestion('Place', 'Via Roma 1');
    expect(getInput('Place')).toHaveDisplayValue('Via Roma 1');
  });

  it("moves Yesterday at the funeral home's midnight", async () => {
    const app = await openStep('death');
    app.dependencies.clock.setTime(new Date('2027-01-08T22:59:30.000Z'));
    await app.advanceClock(60_000);
    chooseSuggestion('Date of death', 'Yesterday');
    expect(getInput('Date of death')).toHaveDisplayValue('08/01/2027');
  });

  it('schedules the funeral in three taps', async () => {
    await openStep('funeral');
    chooseSuggestion('Funeral date', 'Mon 11');
    chooseSuggestion('Funeral time', '15:00');
    chooseSuggestion('Ceremony place', 'San Giusto');
    expect(getInput('Funeral date')).toHaveDisplayValue('11/01/2027');
    expect(getInput('Funeral time')).toHaveDisplayValue('15:00');
    expect(getInput('Ceremony place')).toHaveDisplayValue('San Giusto');
  });
});

describe('procedures', () => {
  it('lists the procedures that the answers call for', async () => {
    await openStep('procedures', { 'death.causeCategory': 'accident' });
    expect(getSegment("Prosecutor's clearance", 'To do')).toBeChecked();
    expect(screen.queryByText('Cremation permit')).toBeNull();
  });

  it('keeps a procedure that the user added against the answers', async () => {
    await openStep('procedures', {});
    pressButton(/that don't apply$/);
    chooseSegment('Mortuary release', 'To do');
    await goToStep('Funeral');
    await goToStep('Procedures');
    expect(getSegment('Mortuary release', 'To do')).toBeChecked();
  });

  it('keeps a note as it is typed, with its trailing space', async () => {
    await openStep('procedures', {});
    pressButton('Add a note: Burial permit');
    typeInField('Note: Burial permit', 'Ask on ');
    expect(getInput('Note: Burial permit').props.value).toBe('Ask on ');
  });
});
