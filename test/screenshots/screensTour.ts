import { optionLabels } from '@/shared/text/optionLabels';
import { sampleUsers, triesteHome } from '../../dev/sampleData/sampleAccounts';
import { publishRuleSet } from '../../server/homes/ruleSets';
import { updateService } from '../../server/services/updateService';
import type { TourContext } from './tour';

async function tourPeople({ app, captureScreen, captureScrollingScreen }: TourContext) {
  const { t, page } = app;
  const labels = optionLabels[app.language];
  await app.pressButton(t('serviceList.newService'));
  await app.waitForButton(t('scanner.scanId'));
  await captureScreen('principal-empty');
  await app.scanBothSides();
  await app.chooseSuggestion(t('fields.principal.relationship'), labels.relationship.child);
  await app.typeFields({ 'principal.phone': '340 000 0001' });
  await captureScrollingScreen('principal');

  await app.openStep('deceased');
  await app.pressButton(t('scanner.scanId'));
  await captureScreen('scanner');
  await app.pressButton(t('camera.takePhoto'));
  await app.waitForText(t('scanner.back.title'));
  await app.pressButton(t('camera.takePhoto'));
  await app.waitForText(t('scanner.review.title'));
  await captureScrollingScreen('scanner-review');
  await app.pressButton(t('common.confirm'));

  await app.pressButton(t('photo.add'));
  await captureScreen('photo-source');
  const fileChooser = page.waitForEvent('filechooser');
  await app.pressButton(t('photo.chooseFromGallery'));
  await (await fileChooser).setFiles('dev/sampleData/images/portrait-woman.jpg');
  await app.waitForButton(t('photo.remove'));
  await app.chooseSuggestion(t('fields.deceased.maritalStatus'), labels.maritalStatus.widowed);
  await captureScrollingScreen('deceased');
}

async function tourArrangements({ app, captureScreen, captureScrollingScreen }: TourContext) {
  const { t } = app;
  const labels = optionLabels[app.language];
  await app.openStep('death');
  await app.chooseSuggestion(t('wizard.dateTimeInputs.death.dateTime.date'), t('common.yesterday'));
  await app.typeText(t('wizard.dateTimeInputs.death.dateTime.time'), '2240');
  await app.chooseSegment('death.placeType', labels.placeType.home);
  await app.chooseSuggestion(t('fields.death.place'), /^Via del Monte/);
  await app.chooseSegment('death.causeCategory', labels.causeCategory.natural);
  await captureScrollingScreen('death');

  await app.openStep('summary');
  await captureScreen('summary-errors');
  await app.openStep('funeral');
  await app.chooseSuggestion(
    t('wizard.dateTimeInputs.funeral.dateTime.date'),
    t('common.tomorrow'),
  );
  await app.chooseSuggestion(t('wizard.dateTimeInputs.funeral.dateTime.time'), '10:00');
  await app.chooseSuggestion(t('fields.funeral.ceremonyPlace'), 'San Giusto');
  await app.chooseSegment('funeral.disposition', labels.disposition.burial);
  await captureScrollingScreen('funeral');

  await app.openStep('procedures');
  await captureScreen('procedures');
}

async function tourSummary({ app, captureScreen, captureScrollingScreen }: TourContext) {
  const { t } = app;
  await app.openStep('summary');
  await app.pressButton(t('summary.family.add'));
  await app.typeText(t('summary.family.name'), 'Elena Ferrante');
  await app.selectOption('principal.relationship', 'child');
  await captureScreen('family-member');
  await app.pressButton(t('common.done'));
  await app.pressButton(t('summary.signatures.signAs', { name: 'Marco Ferrante' }));
  await app.drawSignature();
  await captureScreen('signature');
  await app.pressButton(t('common.confirm'));
  await captureScrollingScreen('summary');
}

/** Sends offline, while the office starts to require a field that the service lacks. */
async function tourRejection({ app, database, captureScreen }: TourContext) {
  const { t, page } = app;
  await page.context().setOffline(true);
  await app.pressButton(t('summary.send'));
  await app.openTab('queue');
  await app.waitForText(t('queue.sections.waiting'));
  await captureScreen('queue-waiting');
  await app.pressButton(/^Rosa Bellini/);
  await app.waitForText(t('wizard.readOnly'));
  await captureScreen('queued-service');
  await app.pressButton(t('common.close'));
  await app.openTab('settings');
  await app.pressButton(t('settings.signOut.action'));
  await captureScreen('sign-out-guard');
  await app.pressButton(t('settings.signOut.stay'));

  const { name, ruleSet } = triesteHome;
  const { id } = await database
    .selectFrom('homes')
    .select('id')
    .where('name', '=', name)
    .executeTakeFirstOrThrow();
  const rules = [
    ...ruleSet.rules,
    { kind: 'required', field: 'funeral.cemetery', severity: 'error' },
  ];
  await publishRuleSet(database, id, { ...ruleSet, rules });
  await page.context().setOffline(false);
  await app.openTab('queue');
  await app.waitForText(t('queue.sections.needsYou'));
  await app.pressButton(new RegExp(t('fields.funeral.cemetery')));
  await captureScreen('office-message');
  await app.pressButton(t('common.close'));
}

async function tourConflict({ app, database, captureScreen, captureScrollingScreen }: TourContext) {
  const { t } = app;
  await app.pressButton(/^Ettore Vidali/);
  await app.waitForText(t('serviceDetail.documents.title'));
  await captureScrollingScreen('service-detail');
  await app.pressButton(t('common.edit'));
  await app.openStep('funeral');
  await app.typeFields({ 'funeral.ceremonyPlace': 'San Bartolomeo, Barcola' });

  const { id } = await database
    .selectFrom('services')
    .select('id')
    .where('deceasedName', '=', 'Ettore Vidali')
    .executeTakeFirstOrThrow();
  await updateService(
    database,
    id,
    (content) => ({
      ...content,
      death: { ...content.death, doctor: 'Dott.ssa Sartori' },
      funeral: { ...content.funeral, ceremonyPlace: 'Cattedrale di San Giusto' },
    }),
    new Date(),
  );
  await app.openStep('summary');
  await app.pressButton(t('summary.send'));
  await app.openTab('queue');
  await app.waitForText(t('conflict.reload'));
  await captureScreen('queue-conflict');
  await app.page.context().setOffline(true);
  await app.pressButton(t('conflict.reload'));
  await captureScreen('conflict-offline');
  await app.page.context().setOffline(false);
  await app.waitForText(t('conflict.sides.local'));
  await app.getControl('radio', /Cattedrale/).click();
  await captureScrollingScreen('conflict');
  await app.pressButton(t('conflict.reapply'));
  await app.pressButton(t('summary.send'));
  await app.waitForButton(new RegExp(`^Ettore Vidali, ${t('status.sent')}`));
}

/** Adds a queued edit and a draft to the returned service and the sent one. */
async function tourStatuses({ app, captureScreen, captureScrollingScreen }: TourContext) {
  const { t, page } = app;
  await page.context().setOffline(true);
  await app.pressButton(/^Lucia De Santis/);
  await app.pressButton(t('common.edit'));
  await app.typeFields({ 'principal.phone': '340 000 0002' });
  await app.openStep('summary');
  await captureScrollingScreen('summary-cremation');
  await app.pressButton(t('summary.send'));

  await app.pressButton(t('serviceList.newService'));
  await app.openStep('deceased');
  await app.typeFields({ 'deceased.firstName': 'Giorgio', 'deceased.lastName': 'Fabris' });
  await app.pressButton(t('common.close'));
  await app.waitForButton(/^Giorgio Fabris/);
  await captureScreen('services');
  await app.openTab('queue');
  await captureScreen('queue');
  await app.openTab('index');
  await captureScreen('today-offline');
}

export async function tourScreens(context: TourContext) {
  const { app, captureScreen, captureScrollingScreen } = context;
  await app.waitForText(app.t('signIn.prompt'));
  await captureScreen('sign-in');
  await app.signIn(sampleUsers.owner);
  await app.waitForText('Aldo Marchetti');
  await captureScreen('today');
  await app.openTab('settings');
  await captureScrollingScreen('settings');
  for (const pageName of ['privacy', 'credits'] as const) {
    await app.pressButton(app.t(`settings.pages.${pageName}`));
    await captureScrollingScreen(pageName);
    await app.pressButton(app.t('common.close'));
  }

  await app.openTab('services');
  await tourPeople(context);
  await tourArrangements(context);
  await tourSummary(context);
  await tourRejection(context);
  await app.openTab('services');
  await tourConflict(context);
  await tourStatuses(context);
}
