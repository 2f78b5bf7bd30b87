import { fireEvent, screen } from '@testing-library/react-native';
import { millisecondsInDay } from 'date-fns/constants';
import { createMrzLines, encodePassportMrz } from '../../dev/sampleCards/mrzLines';
import { deceasedCardData } from '../../dev/sampleCards/sampleCards';
import { selectOption } from '../support/formActions';
import { renderApp, type TestApp } from '../support/renderApp';
import { scanDocument } from '../support/scanner/scanActions';
import { openPad, signOnPad, signOpenPad } from '../support/signOnPad';
import {
  chooseSegment,
  chooseSuggestion,
  getInput,
  goToStep,
  typeInFields,
  waitForStep,
} from '../support/wizardActions';

async function pressControl(role: 'button' | 'checkbox', name: string | RegExp) {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

async function startService(languageCodes = ['en']) {
  const app = await renderApp({ services: [], initialUrl: '/services', languageCodes });
  await pressControl('button', /^(New service|Nuovo servizio)$/);
  await screen.findByLabelText(/^(First name|Nome)$/);
  return app;
}

async function pressNext(expectedStepName: string) {
  await pressControl('button', /^(Next|Avanti)$/);
  await waitForStep(expectedStepName);
}

async function sendAndWaitForRow(expectedRowName: RegExp) {
  await pressControl('button', /^(Send|Invia)$/);
  await screen.findByRole('button', { name: expectedRowName });
}

async function editSentService(deceasedName: string) {
  await pressControl('button', new RegExp(`^${deceasedName}.*Sent`));
  await pressControl('button', 'Edit');
}

async function addChild(name: string) {
  await pressControl('button', 'Add family member');
  fireEvent.changeText(await screen.findByLabelText('Full name'), name);
  selectOption('Relationship', 'child');
  await pressControl('button', 'Done');
}

function getOfficeCopy(app: TestApp) {
  const copies = [...app.server.office.services.values()];
  expect(copies).toHaveLength(1);
  return copies[0]!;
}

test('a home death at night: a widow of 101 is sent with no funeral date, which an edit adds', async () => {
  const app = await startService();
  typeInFields({
    'First name': 'Marco',
    'Last name': 'Ferrante',
    'Tax code': 'FRRMRC62L02L424N',
    Phone: '340 000 0001',
  });
  chooseSuggestion('Relationship', 'Child');

  await pressNext('Deceased');
  typeInFields({ 'First name': 'Rosa', 'Last name': 'Bellini', 'Tax code': 'bllrso25c54g778g' });
  expect(await screen.findByRole('button', { name: '2025 · 1 year old' })).toBeVisible();
  expect(getInput('Birth date')).toHaveDisplayValue('');
  await pressControl('button', '1925 · 101 years old');
  chooseSuggestion('Marital status', 'Widowed');
  chooseSegment('Document type', 'Identity card');
  typeInFields({
    "Spouse's name": 'Bruno Ferrante',
    'Document number': 'AK 1234567',
    'Expiry date': '14.3.2019',
  });

  await pressNext('Death');
  chooseSuggestion('Date of death', 'Today');
  typeInFields({ 'Time of death': '0255' });
  chooseSegment('Place type', 'Home');
  await pressNext('Funeral');
  chooseSegment('Burial or cremation', 'Burial');
  await pressNext('Procedures');
  await pressNext('Summary');
  expect(screen.getByText('This document has expired')).toBeVisible();
  await signOnPad('Marco Ferrante');
  await sendAndWaitForRow(/^Rosa Bellini.*Sent/);

  const { content: firstContent } = getOfficeCopy(app);
  expect(firstContent).toMatchObject({
    deceased: {
      sex: 'F',
      birthDate: '1925-03-14',
      birthPlace: 'Pola',
      spouseName: 'Bruno Ferrante',
    },
    death: { dateTime: '2027-01-08T01:55:00.000Z', doctor: '' },
    funeral: { dateTime: null, cemetery: '' },
  });

  await app.advanceClock(millisecondsInDay);
  await editSentService('Rosa Bellini');
  await goToStep('Funeral');
  typeInFields({ 'Funeral date': '11 gennaio 2027', 'Funeral time': '15' });
  await goToStep('Summary');
  await sendAndWaitForRow(/^Rosa Bellini.*Sent/);

  expect(getOfficeCopy(app)).toMatchObject({
    version: 2,
    content: {
      funeral: { dateTime: '2027-01-11T14:00:00.000Z' },
      signatures: firstContent.signatures,
    },
  });
});

test("a hospital death with cremation: a late signature and the office's new time are both kept", async () => {
  const app = await startService();
  typeInFields({
    'First name': 'Elena',
    'Last name': 'Valenti',
    'Tax code': 'VLNLNE70E52L424N',
    Phone: '040.000.0002',
  });
  chooseSuggestion('Relationship', 'Child');
  await pressNext('Deceased');
  typeInFields({ 'First name': 'Carlo', 'Last name': 'Valenti', 'Tax code': 'VLNCRL40S03L424R' });
  await screen.findByDisplayValue('03/11/1940');
  await pressNext('Death');
  chooseSuggestion('Date of death', 'Yesterday');
  typeInFields({ 'Time of death': '18.20' });
  chooseSegment('Place type', 'Hospital');
  chooseSuggestion('Place', 'Ospedale di Cattinara');
  await pressNext('Funeral');
  typeInFields({ 'Funeral date': '12/1/2027', 'Funeral time': '10' });
  chooseSegment('Burial or cremation', 'Cremation');

  await goToStep('Summary');
  await addChild('Luca Valenti');
  await addChild('Irene Valenti');
  for (const name of ['Elena Valenti', 'Luca Valenti', 'Irene Valenti']) {
    await pressControl('checkbox', `Nearest relative: ${name}`);
  }
  await signOnPad('Elena Valenti');
  await signOnPad('Luca Valenti');
  expect(screen.getAllByText('2 of 3 signed')[0]).toBeVisible();
  await sendAndWaitForRow(/^Carlo Valenti.*Sent/);

  await app.advanceClock(millisecondsInDay);
  await editSentService('Carlo Valenti');
  await goToStep('Summary');
  await signOnPad('Irene Valenti');
  const officeDateTime = '2027-01-12T10:30:00.000Z';
  app.server.office.updateService(getOfficeCopy(app).remoteId, (content) => ({
    ...content,
    funeral: { ...content.funeral, dateTime: officeDateTime },
  }));
  await sendAndWaitForRow(/^Carlo Valenti.*To correct/);
  expect(await screen.findByText('Changed at office')).toBeVisible();

  await pressControl('button', /^Carlo Valenti.*To correct/);
  await pressControl('button', 'Reload and re-apply');
  await pressControl('button', 'Re-apply my changes');
  await sendAndWaitForRow(/^Carlo Valenti.*Sent/);

  const { funeral, signatures } = getOfficeCopy(app).content;
  expect(funeral.dateTime).toBe(officeDateTime);
  expect(signatures.map(({ facts }) => facts)).toMatchObject([
    { signer: 'Elena Valenti', hasCremationParagraph: true },
    { signer: 'Luca Valenti', hasCremationParagraph: true },
    { signer: 'Irene Valenti', hasCremationParagraph: true },
  ]);
});

test('a road accident: a foreign citizen with no tax code, whose brother signs in English', async () => {
  const app = await startService(['it']);
  typeInFields({ Nome: 'Ștefan', Cognome: 'Munteanu', Telefono: '+40 700 000 003' });
  chooseSuggestion('Parentela', 'Fratello/Sorella');
  await pressControl('checkbox', 'Senza codice fiscale');

  await pressNext('Defunto/a');
  const passportData = {
    ...deceasedCardData,
    firstName: 'ANDREI',
    lastName: 'MUNTEANU',
    sex: 'M' as const,
    birthDate: '1984-06-21',
    documentNumber: '055123456',
  };
  await scanDocument(app, {
    frontLines: createMrzLines(encodePassportMrz(passportData, 'ROU')),
    backLines: [],
  });
  await pressControl('button', 'Conferma');
  await pressControl('checkbox', 'Senza codice fiscale');
  typeInFields({ Cittadinanza: 'Rumena' });

  await pressNext('Decesso');
  chooseSuggestion('Data del decesso', 'Ieri');
  typeInFields({ 'Ora del decesso': '23:10' });
  chooseSegment('Tipo di luogo', 'Altro');
  chooseSegment('Causa', 'Incidente');
  await pressNext('Funerale');
  chooseSegment('Sepoltura o cremazione', 'Sepoltura');
  await pressNext('Pratiche');
  expect(screen.getByText('Nulla osta della Procura')).toBeVisible();

  await pressNext('Riepilogo');
  await openPad('Ștefan Munteanu');
  await pressControl('button', 'English');
  expect(screen.getByText(/burial of Andrei Munteanu/)).toBeVisible();
  await signOpenPad();
  await sendAndWaitForRow(/^Andrei Munteanu.*Inviato/);

  expect(getOfficeCopy(app).content).toMatchObject({
    principal: { hasNoTaxCode: true, phone: '+40700000003' },
    deceased: {
      hasNoTaxCode: true,
      birthDate: '1984-06-21',
      idDoc: { type: 'passport', number: '055123456', source: 'scan' },
    },
    funeral: { dateTime: null },
    signatures: [{ language: 'en' }],
  });
});
