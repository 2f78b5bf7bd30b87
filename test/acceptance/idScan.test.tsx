import { deceasedIdCard } from '../../dev/sampleCards/sampleCards';
import { openDeceasedStep, scanDocument } from '../support/scanner/scanActions';
import { getInput, pressButton } from '../support/wizardActions';

test('check 4: an ID scan fills the fields with no network request', async () => {
  const app = await openDeceasedStep();

  await scanDocument(app, deceasedIdCard);
  pressButton('Confirm');

  expect(getInput('First name')).toHaveDisplayValue('Rosa');
  expect(getInput('Last name')).toHaveDisplayValue('Bellini');
  expect(getInput('Birth date')).toHaveDisplayValue('14/03/1931');
  expect(getInput('Document number')).toHaveDisplayValue('CA73095RB');
  expect(app.dependencies.network.requests).toEqual([]);
});
