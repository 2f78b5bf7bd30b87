import { formatIncompletePhoneNumber } from 'libphonenumber-js';
import { matchesFormat } from '@/shared/rules/formats';

/** Groups the digits for reading aloud. A number with no prefix is Italian. Invalid text is kept. */
export function formatPhone(phone: string): string {
  return matchesFormat(phone, 'phone') ? formatIncompletePhoneNumber(phone, 'IT') : phone;
}
