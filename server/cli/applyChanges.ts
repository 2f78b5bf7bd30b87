import set from 'es-toolkit/compat/set';
import { createEmptyContent } from '@/shared/model/emptyContent';
import {
  fieldPaths,
  getFieldValue,
  isFieldAnswered,
  isFieldExcluded,
  isFieldPath,
} from '@/shared/model/fields';
import type { ServiceContent } from '@/shared/model/serviceContent';
import { InvalidInputError } from '../invalidInput';
import { parseFieldValue, parseOption } from './parseFieldValue';

interface Change {
  name: string;
  text: string;
}

function parseChange(argument: string): Change {
  const separatorIndex = argument.indexOf('=');
  if (separatorIndex === -1) {
    throw new InvalidInputError(
      `Expected FIELD=VALUE, in quotes if it has spaces: argument=${argument}`,
    );
  }
  return {
    name: argument.slice(0, separatorIndex).trim(),
    text: argument.slice(separatorIndex + 1).trim(),
  };
}

function applyChange(content: ServiceContent, { name, text }: Change, timeZone: string): void {
  if (isFieldPath(name)) {
    set(content, name, parseFieldValue(name, text, timeZone));
    return;
  }
  const procedure = content.procedures.find(({ code }) => name === `procedures.${code}`);
  if (!procedure) {
    throw new InvalidInputError(`Unknown field: field=${name}. "service show" lists the fields`);
  }
  Object.assign(procedure, {
    state: parseOption(name, 'procedureState', text),
    isStateSetByUser: true,
  });
}

/** Returns `original` with each `FIELD=VALUE` applied and the fields that they rule out cleared. */
export function applyChanges(
  original: ServiceContent,
  changeArguments: string[],
  timeZone: string,
): ServiceContent {
  const content = structuredClone(original);
  const changes = changeArguments.map(parseChange);
  for (const change of changes) applyChange(content, change, timeZone);

  for (const path of fieldPaths) {
    if (!isFieldExcluded(content, path) || !isFieldAnswered(content, path)) continue;
    if (changes.some(({ name }) => name === path)) {
      throw new InvalidInputError(`Another answer rules this field out: field=${path}`);
    }
    set(content, path, getFieldValue(createEmptyContent(), path));
  }
  return content;
}
