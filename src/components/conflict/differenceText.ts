import { compact } from 'es-toolkit/array';
import type { TFunction } from 'i18next';
import { formatFieldLocation } from '@/i18n/fieldLocation';
import type { Difference, MergeSide } from '@/intake/merge/difference';
import type { Language } from '@/shared/model/primitives';
import { getFieldStep } from '@/shared/model/steps';
import { optionLabels } from '@/shared/text/optionLabels';

function formatProperty(t: TFunction, property: string | undefined): string | null {
  switch (property) {
    case 'name':
    case 'note':
      return t(`conflict.properties.${property}`);
    case 'relationship':
    case 'phone':
    case 'isNearestRelative':
      return t(`fields.principal.${property}`);
    default:
      return null;
  }
}

/** Returns a label such as "Funeral · Cemetery" or "Family members · Elena Ferrante · Phone". */
export function formatDifferenceLabel(t: TFunction, { field, subject }: Difference): string {
  const location = formatFieldLocation(t, { field, step: getFieldStep(field) });
  if (subject === undefined) return location;
  return compact([location, subject, formatProperty(t, field.split('.').at(-1))]).join(' · ');
}

export function formatDifferenceValue(
  t: TFunction,
  language: Language,
  difference: Difference,
  side: MergeSide,
): string {
  const { kind, changedBy, [side]: value } = difference;
  if (kind === 'photo') return t(`conflict.values.photo.${side}`);
  if (kind === 'presence') {
    if (!value) return t('conflict.values.removed');
    return t(changedBy === 'both' ? 'conflict.values.kept' : 'conflict.values.added');
  }
  if (typeof value === 'boolean') return t(value ? 'conflict.values.yes' : 'conflict.values.no');

  const text = typeof value === 'string' ? value : compact([value?.date, value?.time]).join(', ');
  const labelsByKind: Partial<Record<Difference['kind'], Record<string, string>>> =
    optionLabels[language];
  return labelsByKind[kind]?.[text] ?? (text || t('conflict.values.empty'));
}
