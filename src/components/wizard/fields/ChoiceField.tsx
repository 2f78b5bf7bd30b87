import type { ReactNode } from 'react';
import { FieldFrame } from '@/components/FieldFrame';
import { SegmentedControl } from '@/components/SegmentedControl';
import { SelectField } from '@/components/SelectField';
import { useLanguage } from '@/i18n/useLanguage';
import { fieldKinds, type FieldPathOfKind, type FieldValue } from '@/shared/model/fields';
import type { Relationship } from '@/shared/model/options';
import { type OptionGroup, optionLabels } from '@/shared/text/optionLabels';
import { useLayout } from '@/theme';
import { ClearButton } from './ClearButton';
import { FieldAnchor } from './FieldAnchor';
import type { CellSize } from './FieldRow';
import { SuggestionChips } from './SuggestionChips';
import { useField } from './useField';
import { useLatch } from './useLatch';

type ChoicePath = FieldPathOfKind<OptionGroup>;
type ChoiceValue = NonNullable<FieldValue<ChoicePath>>;

export const usualRelationships: Relationship[] = ['spouse', 'child', 'sibling', 'grandchild'];

/** The groups whose options do not fit in segments, each with its most frequent answers. */
const usualChoices: Partial<Record<OptionGroup, ChoiceValue[]>> = {
  relationship: usualRelationships,
  maritalStatus: ['widowed', 'married', 'never_married'],
  burialType: ['earth', 'wall_niche', 'family_tomb'],
  ashesDestination: ['niche', 'family_custody', 'undecided'],
};
const compactUsualChoices: typeof usualChoices = {
  ...usualChoices,
  idDocumentType: ['id_card', 'licence'],
};

interface ChoiceFieldProps {
  path: ChoicePath;
  size?: CellSize;
}

export function ChoiceField({ path, size = 'long' }: ChoiceFieldProps): ReactNode {
  const { isCompact } = useLayout();
  const language = useLanguage();
  const { label, required, message, value, setValue } = useField(path);
  const group = fieldKinds[path];
  const labels: Record<string, string> = optionLabels[language][group];
  const options = Object.entries(labels).map(([optionValue, optionLabel]) => ({
    value: optionValue as ChoiceValue,
    label: optionLabel,
  }));
  const usualValues = (isCompact ? compactUsualChoices : usualChoices)[group];
  const hasSuggestions = useLatch(value === null);
  const fieldProps = { label, required, message };

  if (usualValues) {
    return (
      <FieldAnchor field={path} size={size}>
        <SelectField {...fieldProps} options={options} value={value} onChange={setValue} />
        <SuggestionChips
          fieldLabel={label}
          suggestions={hasSuggestions ? usualValues : []}
          formatLabel={(usualValue) => labels[usualValue] ?? ''}
          value={value}
          onChoose={setValue}
        />
      </FieldAnchor>
    );
  }
  return (
    <FieldAnchor field={path} size={size}>
      <FieldFrame {...fieldProps}>
        <SegmentedControl label={label} options={options} value={value} onChange={setValue} />
      </FieldFrame>
      {value !== null && !required && (
        <ClearButton fieldLabel={label} onPress={() => setValue(null)} />
      )}
    </FieldAnchor>
  );
}
