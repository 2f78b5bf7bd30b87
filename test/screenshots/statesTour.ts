import { addDays } from 'date-fns/addDays';
import { sampleUsers, triesteHome } from '../../dev/sampleData/sampleAccounts';
import type { TourContext } from './tour';

async function tourSignInStates({ app, captureScreen }: TourContext) {
  const device = app.page.context();
  await device.setOffline(true);
  await app.waitForText('Connection needed for first sign-in');
  await captureScreen('sign-in-offline');
  await device.setOffline(false);
  await app.signIn(sampleUsers.multiHome, 'wrong-password');
  await app.waitForText(app.t('signIn.failures.invalid_credentials'));
  await captureScreen('sign-in-wrong-password');
  await app.signIn(sampleUsers.multiHome);
  await app.waitForText(triesteHome.name);
  await captureScreen('home-choice');
  await app.page.getByText(triesteHome.name).click();
}

async function tourFormErrors({ app, captureScreen, captureScrollingScreen }: TourContext) {
  await app.pressButton('New service');
  await app.typeFields({ 'principal.taxCode': 'FRRMRC62', 'principal.birthDate': '31/02/1962' });
  await app.openStep('deceased');
  await app.typeFields({
    'deceased.firstName': 'Maria Antonietta',
    'deceased.lastName': "Dell'Acqua Castelnuovo-Frigessi",
    'deceased.taxCode': 'BLLRSO25C54G778G',
    'deceased.idDoc.expiryDate': '14/03/2019',
  });
  await app.openStep('summary');
  await captureScreen('summary-errors');
  for (const step of ['principal', 'deceased', 'death', 'funeral'] as const) {
    await app.openStep(step);
    await captureScrollingScreen(`${step}-errors`);
  }
  await app.pressButton('Delete draft');
  await captureScreen('delete-draft');
  await app.pressButton('Cancel');
  await app.pressButton('Close');
}

export async function tourStates(context: TourContext) {
  const { app, database, captureScreen } = context;
  const { page } = app;
  await tourSignInStates(context);
  await app.openTab('queue');
  await captureScreen('queue-empty');
  await app.openTab('services');
  await app.typeText('Search by name or reference', 'Zanetti');
  await app.waitForText('No matching service');
  await captureScreen('services-no-match');
  await app.pressButton('Clear search');

  await page.context().setOffline(true);
  await app.openTab('index');
  await app.pressButton(/Funeral, /);
  await captureScreen('service-detail-offline');
  await page.goto(`/service/${crypto.randomUUID()}`);
  await app.waitForText('Available once online');
  await captureScreen('service-detail-unavailable');
  await page.context().setOffline(false);
  await app.waitForText('Service no longer available');
  await captureScreen('service-detail-gone');

  await database.deleteFrom('assignments').execute();
  await page.goto('/missing');
  await app.waitForText("This page doesn't exist");
  await captureScreen('not-found');
  await app.pressButton('Go to Today');
  await app.waitForText('No transfers or funerals in the next 7 days.');
  await captureScreen('today-empty');
  await app.openTab('services');
  await app.waitForText('No services yet');
  await captureScreen('services-empty');
  await page.context().setOffline(true);
  await captureScreen('services-empty-offline');
  await tourFormErrors(context);
  await captureScreen('services-offline');

  await app.openTab('index');
  await page.clock.setFixedTime(addDays(new Date(), 11));
  await page.reload();
  await app.waitForText(/^Connect within/);
  await captureScreen('session-expiring');
  await page.clock.setFixedTime(addDays(new Date(), 15));
  await page.reload();
  await app.waitForText(/^The session has ended/);
  await captureScreen('session-expired');
}
