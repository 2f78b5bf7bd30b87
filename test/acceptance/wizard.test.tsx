import { fireEvent, screen, within } from '@testing-library/react-native';
import { renderApp, TABLET_WINDOW } from '../support/renderApp';
import {
  chooseSegment,
  getInput,
  getSegment,
  goToStep,
  typeInField,
  typeInFields,
  waitForStep,
} from '../support/wizardActions';

async function startNewService() {
  fireEvent.press(await screen.findByRole('button', { name: 'New service' }));
  await waitForStep('Principal');
}

test('check 1: a draft typed offline survives a kill', async () => {
  const principal = {
    'First name': 'Nicolò',
    'Last name': "D'Angelo",
    'Tax code': 'DNGNCL62',
    Phone: '+39 340 000 0001',
    Address: 'Via del Monte 7, Trieste',
  };
  const app = await renderApp({ isOnline: false, initialUrl: '/services' });
  await startNewService();
  typeInFields(principal);
  chooseSegment('Document type', 'Passport');
  await app.advanceClock(500);

  await app.restart('/services');
  fireEvent.press(await screen.findByText(/^Principal, step 1 of 6/));
  await waitForStep('Principal');

  for (const [label, text] of Object.entries(principal)) {
    expect(getInput(label)).toHaveDisplayValue(text);
  }
  expect(getSegment('Document type', 'Passport')).toBeChecked();
});

test('check 9: a tablet shows two panes, and switching steps keeps the data', async () => {
  await renderApp({ window: TABLET_WINDOW, initialUrl: '/services' });
  await startNewService();
  typeInField('First name', 'Marco');
  await goToStep('Deceased');
  typeInField('First name', 'Rosa');

  await goToStep('Principal');

  expect(within(screen.getByLabelText('Steps')).getAllByRole('tab')).toHaveLength(6);
  expect(getInput('First name')).toHaveDisplayValue('Marco');
  await goToStep('Deceased');
  expect(getInput('First name')).toHaveDisplayValue('Rosa');
});
