import { z } from 'zod';

const formatPatterns = {
  tax_code: /^[A-Z0-9]{16}$/,
  phone: /^\+?\d{6,15}$/,
  email: z.regexes.email,
};

/** `value` is normalised: a tax code in capitals, a phone number without separators. */
export function matchesFormat(value: string, format: keyof typeof formatPatterns): boolean {
  return formatPatterns[format].test(value);
}
