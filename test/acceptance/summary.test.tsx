import { screen } from '@testing-library/react-native';
import { createSignedContent, createUnsignedContent } from '../support/fixtures/serviceFixtures';
import { renderApp } from '../support/renderApp';
import { drawStroke, openPad, signOnPad } from '../support/signOnPad';
import { goToStep, pressButton } from '../support/wizardActions';

it('check 2: a death date in the future is listed on Summary and disables Send', async () => {
  const content = createSignedContent({ 'death.dateTime': '2027-01-09T10:00:00.000Z' });
  await renderApp({ draft: { content, step: 'death' } });

  await goToStep('Summary');

  expect(screen.getByText('1 thing to fix before sending')).toBeOnTheScreen();
  expect(screen.getByText("Can't be in the future")).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

it('check 6: Send is disabled until the principal has signed', async () => {
  await renderApp({ draft: { content: createUnsignedContent() } });
  expect(await screen.findByText('The principal needs to sign')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();

  await signOnPad('Marco Ferrante');

  expect(screen.getByRole('button', { name: 'Send' })).toBeEnabled();
});

it('check 7: a 20 px mark is rejected with "Signature too short"', async () => {
  const app = await renderApp({ draft: { content: createUnsignedContent() } });
  await openPad('Marco Ferrante');

  await drawStroke(20);
  pressButton('Confirm');

  expect(await screen.findByText('Signature too short')).toBeOnTheScreen();
  const service = await app.getUserRuntime().services.loadService(app.localId);
  expect(service?.draft?.signatures).toEqual([]);
});
