import { z } from 'zod';
import { parseField } from '@/lib/parseField';
import { fieldKinds, type FieldPath } from '@/shared/model/fields';
import type { DateTimeInput, DraftFields } from '@/shared/model/serviceDraft';
import { formatIssueMessage } from '@/shared/rules/issueMessages';
import { type OptionGroup, optionLabels } from '@/shared/text/optionLabels';
import { foldText } from '@/shared/text/searchText';
import { InvalidInputError, parseInput } from '../invalidInput';

/** The date is in ISO order, or eight digits, or ends with its year. The rest is the time. */
const DATE_TIME_PATTERN = /^(\d{4}\D\d\d?\D\d\d?|\d{8}|.*?\d{4})[\s,T]*(?:at|alle)?(.*)$/i;

const flagSchema = z.stringbool({ truthy: ['yes', 'true', 'sì', 'si'], falsy: ['no', 'false'] });

function splitDateTime(text: string): DateTimeInput {
  const [, date = text, time = ''] = DATE_TIME_PATTERN.exec(text) ?? [];
  return { date, time };
}

/** Accepts the option's value, or its label in either language. */
export function parseOption(name: string, group: OptionGroup, text: string): string {
  const options = Object.values(optionLabels).flatMap((labels) => Object.entries(labels[group]));
  const [value] =
    options.find((spellings) => spellings.map(foldText).includes(foldText(text))) ?? [];
  if (value) return value;
  const values = Object.keys(optionLabels.en[group]).join(', ');
  throw new InvalidInputError(`Invalid ${name}="${text}". Must be one of: ${values}`);
}

function toFormInput(path: FieldPath, text: string): DraftFields[FieldPath] {
  const kind = fieldKinds[path];
  switch (kind) {
    case 'text':
    case 'code':
    case 'phone':
    case 'email':
    case 'date':
      return text;
    case 'dateTime':
      return splitDateTime(text);
    case 'flag':
      return parseInput(flagSchema, text, path);
    default:
      return text === '' ? null : parseOption(path, kind, text);
  }
}

/** Reads `text` as the app's form would. An empty `text` clears the field. */
export function parseFieldValue(
  path: FieldPath,
  text: string,
  timeZone: string,
): string | boolean | null {
  const { value, error } = parseField(path, toFormInput(path, text), timeZone);
  if (error) {
    throw new InvalidInputError(`Invalid ${path}="${text}". ${formatIssueMessage(error, 'en')}`);
  }
  return value;
}
