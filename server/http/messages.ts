import type { FastifyRequest } from 'fastify';
import { maxBy } from 'es-toolkit/array';
import { type Language, languageSchema } from '@/shared/model/primitives';

const en = {
  invalid_request: "The office couldn't read this request",
  hash_mismatch: 'The image was damaged on its way to the office',
  invalid_credentials: 'Wrong email or password',
  unauthorized: 'Sign in again',
  home_forbidden: "You don't have access to this funeral home",
  not_found: 'Not found',
  service_not_found: "This service isn't assigned to you, or doesn't exist. Ask the office",
  request_timeout: 'The request took too long',
  too_large: 'This is too large for the office to accept',
  unsupported_type: "The office doesn't accept this type of content",
  too_many_attempts: 'Too many attempts. Try again in a few minutes',
  internal_error: 'Something went wrong at the office. Try again later',
  unavailable: 'The office is unavailable. Try again later',
  changed_at_office: 'Changed at office',
  invalid_value: "The office can't read this value",
  deceased_already_recorded: 'This person is already recorded in service {reference}',
  media_missing: "The image didn't reach the office",
};

const it: typeof en = {
  invalid_request: "L'ufficio non è riuscito a leggere la richiesta",
  hash_mismatch: "L'immagine si è danneggiata durante l'invio",
  invalid_credentials: 'Email o password non corrette',
  unauthorized: 'Accedi di nuovo',
  home_forbidden: 'Non hai accesso a questa impresa funebre',
  not_found: 'Non trovato',
  service_not_found: "Il servizio non è assegnato a te o non esiste. Chiedi all'ufficio",
  request_timeout: 'La richiesta ha impiegato troppo tempo',
  too_large: "Il contenuto è troppo grande per l'ufficio",
  unsupported_type: "L'ufficio non accetta questo tipo di contenuto",
  too_many_attempts: 'Troppi tentativi. Riprova tra qualche minuto',
  internal_error: 'Il gestionale ha avuto un errore. Riprova più tardi',
  unavailable: 'Il gestionale non è disponibile. Riprova più tardi',
  changed_at_office: 'Modificato in ufficio',
  invalid_value: "L'ufficio non riesce a leggere questo valore",
  deceased_already_recorded: 'Questa persona è già registrata nel servizio {reference}',
  media_missing: "L'immagine non è arrivata in ufficio",
};

/** What users read for each error code that only the server gives. */
export const messages: Record<Language, typeof en> = { en, it };

/** Returns the supported language that `Accept-Language` ranks highest, or else English. */
export function getRequestLanguage(request: FastifyRequest): Language {
  const ranges = (request.headers['accept-language'] ?? '').toLowerCase().split(',');
  const candidates = ranges.flatMap((range) => {
    const language = languageSchema.safeParse(range.match(/[a-z]+/)?.[0]).data;
    const quality = Number(range.match(/q=([\d.]+)/)?.[1] ?? 1);
    return language && quality > 0 ? [{ language, quality }] : [];
  });
  return maxBy(candidates, ({ quality }) => quality)?.language ?? 'en';
}
