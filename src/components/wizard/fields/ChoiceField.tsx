import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { FieldFrame } from '@/components/FieldFrame';
import { type ChoiceOption, SegmentedControl } from '@/components/SegmentedControl';
import { SelectField } from '@/components/SelectField';
import { useLanguage } from '@/i18n/useLanguage';
import { fieldKinds, type FieldPathOfKind, type FieldValue } from '@/shared/model/fields';
import { type OptionGroup, optionLabels } from '@/shared/text/optionLabels';
import { FieldAnchor } from './FieldAnchor';
import type { CellSize } from './FieldRow';
import { SuggestionChips } from './SuggestionChips';
import { useField } from './useField';

type ChoicePath = FieldPathOfKind<OptionGroup>;
type ChoiceValue = NonNullable<FieldValue<ChoicePath>>;

/** The groups that have too many options for segments, each with its most frequent answers. */
const usualChoices: Partial<Record<OptionGroup, ChoiceValue[]>> = {
  relationship: ['spouse', 'child', 'sibling', 'grandchild', 'nephew_or_niece'],
  maritalStatus: ['widowed', 'married', 'never_married', 'divorced'],
  burialType: ['earth', 'wall_niche', 'family_tomb', 'undecided'],
  ashesDestination: ['niche', 'family_custody', 'outdoor_scattering', 'undecided'],
};

interface ChoiceFieldProps {
  path: ChoicePath;
  size?: CellSize;
}

export function ChoiceField({ path, size = 'long' }: ChoiceFieldProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { label, required, message, value, setValue } = useField(path);
  const group = fieldKinds[path];
  const options = Object.entries(optionLabels[language][group]).map(
    ([optionValue, optionLabel]) =>
      ({ value: optionValue, label: optionLabel }) as ChoiceOption<ChoiceValue>,
  );
  const usualOptions = usualChoices[group]?.flatMap((usualValue) =>
    options.filter((option) => option.value === usualValue),
  );
  const fieldProps = { label, required, message };

  if (usualOptions) {
    return (
      <FieldAnchor field={path} size={size}>
        <SelectField {...fieldProps} options={options} value={value} onChange={setValue} />
        <SuggestionChips
          fieldLabel={label}
          options={usualOptions}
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
        <Button
          variant="text"
          label={t('wizard.clear')}
          accessibilityLabel={t('wizard.clearField', { field: label })}
          style={styles.clearButton}
          onPress={() => setValue(null)}
        />
      )}
    </FieldAnchor>
  );
}

const styles = StyleSheet.create({
  // On the label's line, with its touch area above the segments and not over them.
  clearButton: {
    position: 'absolute',
    top: -23,
    right: 0,
    justifyContent: 'flex-end',
    paddingRight: 0,
    paddingBottom: 6,
  },
});
