import type { Language } from '../model/primitives';
import type { StatementFacts } from '../model/signature';
import { getFieldStep } from '../model/steps';
import type { ValidationError } from '../model/validationError';
import type { DateFieldPath, IssueDetail, Violation } from './issue';
import { fillTemplate } from './template';

interface MessageCatalog {
  messages: Record<IssueDetail['code'], string>;
  dateFields: Record<DateFieldPath, string>;
  changedFacts: Record<keyof StatementFacts, string>;
}

const en: MessageCatalog = {
  messages: {
    required: 'Required',
    invalid_tax_code: 'Must be 16 letters and digits',
    invalid_phone: 'Enter a phone number of 6 to 15 digits',
    invalid_email: 'Enter an email address such as name@example.com, with no spaces or accents',
    invalid_date: 'Enter day, month and four-digit year, such as 14/03/1931',
    year_incomplete: 'Enter a four-digit year, such as 1931 or 2027',
    date_nonexistent: "This date doesn't exist. Enter the day first, then the month",
    weekday_mismatch: 'This date is on another day of the week',
    invalid_time: 'Enter a time from 00:00 to 23:59',
    date_missing: 'Add the date',
    time_missing: 'Add the time',
    time_skipped: "This time doesn't exist on that day: the clocks go forward",
    in_future: "Can't be in the future",
    expired: 'This document has expired',
    must_be_before: 'Must be before {otherField}',
    must_be_after: 'Must be after {otherField}',
    interval_too_short: 'Less than {hours} hours after {otherField}',
    tax_code_check_failed: 'This tax code seems to have a typing error',
    tax_code_name_mismatch: "Doesn't match the name",
    tax_code_sex_mismatch: "Doesn't match the sex",
    tax_code_birth_date_mismatch: "Doesn't match the birth date",
    tax_code_same_as_principal: "This is also the principal's tax code",
    signature_required: 'The principal needs to sign',
    signature_outdated: 'Sign again: {changedFact}',
    relatives_unsigned: '{signedCount} of {relativeCount} signed',
    no_nearest_relatives: 'Tick the nearest relatives, who decide on cremation',
    too_long: 'This text is too long',
    content_too_large: 'The notes are too long to send. Shorten some of them',
  },
  dateFields: {
    'principal.birthDate': "the principal's birth",
    'principal.idDoc.issueDate': 'the issue date',
    'principal.idDoc.expiryDate': 'the expiry date',
    'deceased.birthDate': 'the birth',
    'deceased.idDoc.issueDate': 'the issue date',
    'deceased.idDoc.expiryDate': 'the expiry date',
    'death.dateTime': 'the death',
    'funeral.dateTime': 'the funeral',
    'funeral.transferDateTime': 'the transfer',
  },
  changedFacts: {
    signer: "the signer's name has changed",
    deceased: 'the name of the deceased has changed',
    principal: "the principal's name has changed",
    relationship: 'the relationship has changed',
    disposition: 'the choice of burial or cremation has changed',
    hasCremationParagraph: 'the cremation declaration has changed',
  },
};

const it: MessageCatalog = {
  messages: {
    required: 'Obbligatorio',
    invalid_tax_code: 'Deve avere 16 caratteri tra lettere e cifre',
    invalid_phone: 'Inserisci un numero di telefono da 6 a 15 cifre',
    invalid_email: 'Inserisci un indirizzo email come nome@example.com, senza spazi né accenti',
    invalid_date: 'Inserisci giorno, mese e anno di quattro cifre, ad esempio 14/03/1931',
    year_incomplete: "Scrivi l'anno con quattro cifre, ad esempio 1931 o 2027",
    date_nonexistent: 'Questa data non esiste. Scrivi prima il giorno, poi il mese',
    weekday_mismatch: 'Questa data cade in un altro giorno della settimana',
    invalid_time: 'Inserisci un orario tra 00:00 e 23:59',
    date_missing: 'Aggiungi la data',
    time_missing: "Aggiungi l'ora",
    time_skipped: "Quel giorno questo orario non esiste: scatta l'ora legale",
    in_future: 'Non può essere nel futuro',
    expired: 'Il documento è scaduto',
    must_be_before: 'Deve precedere {otherField}',
    must_be_after: 'Deve seguire {otherField}',
    interval_too_short: 'Meno di {hours} ore dopo {otherField}',
    tax_code_check_failed: 'Il codice fiscale sembra contenere un errore di battitura',
    tax_code_name_mismatch: 'Non corrisponde a nome e cognome',
    tax_code_sex_mismatch: 'Non corrisponde al sesso',
    tax_code_birth_date_mismatch: 'Non corrisponde alla data di nascita',
    tax_code_same_as_principal: 'È lo stesso codice fiscale del committente',
    signature_required: 'Manca la firma del committente',
    signature_outdated: 'Serve una nuova firma: {changedFact}',
    relatives_unsigned: 'Firme raccolte: {signedCount} su {relativeCount}',
    no_nearest_relatives: 'Indica i parenti più prossimi, che decidono sulla cremazione',
    too_long: 'Il testo è troppo lungo',
    content_too_large: "Le note sono troppo lunghe per l'invio. Abbreviane alcune",
  },
  dateFields: {
    'principal.birthDate': 'la nascita del committente',
    'principal.idDoc.issueDate': 'il rilascio',
    'principal.idDoc.expiryDate': 'la scadenza',
    'deceased.birthDate': 'la nascita',
    'deceased.idDoc.issueDate': 'il rilascio',
    'deceased.idDoc.expiryDate': 'la scadenza',
    'death.dateTime': 'il decesso',
    'funeral.dateTime': 'il funerale',
    'funeral.transferDateTime': 'il trasferimento',
  },
  changedFacts: {
    signer: 'è cambiato il nome di chi firma',
    deceased: 'è cambiato il nome del defunto',
    principal: 'è cambiato il nome del committente',
    relationship: 'è cambiata la parentela',
    disposition: 'è cambiata la scelta tra sepoltura e cremazione',
    hasCremationParagraph: 'è cambiata la dichiarazione sulla cremazione',
  },
};

const catalogs: Record<Language, MessageCatalog> = { en, it };

/** Shared so that the app and the server word the same issue in the same way. */
export function formatIssueMessage(issue: IssueDetail, language: Language): string {
  const { messages, dateFields, changedFacts } = catalogs[language];
  const values = Object.fromEntries(
    Object.entries(issue).map(([name, value]) => [name, String(value)]),
  );
  if ('otherField' in issue) values.otherField = dateFields[issue.otherField];
  if ('changedFact' in issue) values.changedFact = changedFacts[issue.changedFact];
  return fillTemplate(messages[issue.code], values);
}

export function toValidationError(
  violation: Violation,
  language: Language,
  origin: ValidationError['origin'],
): ValidationError {
  const { field, code } = violation;
  return {
    field,
    step: getFieldStep(field),
    code,
    message: formatIssueMessage(violation, language),
    origin,
  };
}
