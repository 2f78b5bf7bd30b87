import { fireEvent, screen, within } from '@testing-library/react-native';
import { TextInput } from 'react-native';

// Each action takes the names that the screen shows, in the app's current language.

/** `label` is the accessible name: "Tax code", "Date of death", "Funeral time". */
export function getInput(label: string) {
  return screen.getByLabelText(label);
}

/** Returns the label of the input that the app last gave the focus. */
export function getFocusedInputLabel() {
  const input = jest.mocked(TextInput.prototype.focus).mock.contexts.at(-1) as
    TextInput | undefined;
  return input?.props.accessibilityLabel;
}

/** Replaces the text of a field, and leaves the field. */
export function typeInField(label: string, text: string) {
  const input = getInput(label);
  fireEvent.changeText(input, text);
  fireEvent(input, 'blur');
}

export function typeInFields(textsByLabel: Record<string, string>) {
  for (const [label, text] of Object.entries(textsByLabel)) typeInField(label, text);
}

export function getSegment(fieldLabel: string, optionLabel: string) {
  return within(screen.getByLabelText(fieldLabel)).getByRole('radio', { name: optionLabel });
}

/** Presses a segment of a field or a procedure. For a picker, use `selectOption`. */
export function chooseSegment(fieldLabel: string, optionLabel: string) {
  fireEvent.press(getSegment(fieldLabel, optionLabel));
}

/** Presses one of the chips under a field. */
export function chooseSuggestion(fieldLabel: string, suggestion: string) {
  const [chip] = screen
    .getAllByLabelText(new RegExp(`: ${fieldLabel}$`))
    .flatMap((container) => within(container).queryAllByRole('button', { name: suggestion }));
  if (!chip) throw new Error(`No suggestion: fieldLabel=${fieldLabel}, suggestion=${suggestion}`);
  fireEvent.press(chip);
}

export function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
}

/** Resolves once `stepName` is the wizard's current step. */
export function waitForStep(stepName: string) {
  return screen.findByRole('tab', { name: new RegExp(`^${stepName},`), selected: true });
}

/** Waits for the wizard, and presses the step in its progress bar or its left pane. */
export async function goToStep(stepName: string) {
  fireEvent.press(await screen.findByRole('tab', { name: new RegExp(`^${stepName},`) }));
  await waitForStep(stepName);
}
