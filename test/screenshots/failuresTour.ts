import { noop } from 'es-toolkit/function';
import { SERVER_HOST } from '../support/browser/previewStack';
import type { TourContext } from './tour';

const SERVER_URL_PATTERN = `http://${SERVER_HOST}/**`;

/** The server receives requests and answers none. */
async function tourPendingRequests({ app, captureImmediately, captureScreen }: TourContext) {
  await app.page.route(SERVER_URL_PATTERN, noop);
  await app.pressButton('Send');
  await app.waitForText('Uploading 1 of 1');
  await captureScreen('services-uploading');
  await app.pressButton(/^Dario Furlan/);
  await app.waitForButton('Back');
  await captureImmediately('service-detail-loading');
  await app.pressButton('Back');
  await app.openTab('queue');
  await captureScreen('queue-uploading');
}

async function tourUnreachableServer({ app, captureScreen, captureScrollingScreen }: TourContext) {
  await app.page.route(SERVER_URL_PATTERN, (route) => route.abort());
  await app.page.goto('/queue');
  await app.waitForText('Next try at');
  await captureScreen('queue-unreachable');
  await app.openTab('index');
  await app.waitForText("Can't reach the office");
  await captureScreen('today-unreachable');
  await app.pressButton(/Lucia De Santis/);
  await captureScrollingScreen('service-detail-cached');
  await app.pressButton('Back');
  await app.openTab('services');
  await captureScreen('services-unreachable');
  await app.pressButton(/^Dario Furlan/);
  await captureScreen('service-detail-unreachable');
  await app.pressButton('Back');
}

async function tourDeviceFailures({ app, captureScreen }: TourContext) {
  const { page } = app;
  // An empty list denies every permission.
  await page.context().grantPermissions([]);
  await app.pressButton('New service');
  await app.pressButton('Scan ID');
  await app.waitForText('Camera access is off');
  await captureScreen('camera-denied');
  await app.pressButton('Type the details instead');

  // SQLite runs in a worker, so every later statement fails.
  await page.evaluate('Worker.prototype.postMessage = () => { throw new Error("SQLITE_FULL") }; 0');
  await app.typeFields({ 'principal.firstName': 'Marco' });
  await app.waitForText('Not saved');
  await captureScreen('not-saved');
  await app.pressButton('Close');
  await captureScreen('close-unsaved');
  await app.pressButton('Close anyway');
  await captureScreen('services-storage-failure');
  await app.openTab('index');
  await app.pressButton(/Aldo Marchetti/);
  await captureScreen('service-detail-storage-failure');

  await page.addInitScript('Storage.prototype.getItem = () => { throw new Error("Unreadable") }');
  await page.goto('/');
  await app.waitForText('Something went wrong');
  await captureScreen('error');
}

export async function tourFailures(context: TourContext) {
  const { app } = context;
  await app.signIn();
  await app.openTab('services');
  await app.pressButton(/^Lucia De Santis/);
  await app.pressButton('Edit');
  await app.openStep('summary');
  await app.signAs('Marta Ursini');
  await tourPendingRequests(context);
  await tourUnreachableServer(context);
  await tourDeviceFailures(context);
}
