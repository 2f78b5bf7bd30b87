import { upperFirst } from 'es-toolkit/string';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { CheckboxRow } from '@/components/CheckboxRow';
import { FieldMessage, type FieldMessageProps } from '@/components/FieldMessage';
import { TextField } from '@/components/TextField';
import type { PersonRole } from '@/shared/model/serviceContent';
import { useDraft } from '../draftContext';
import { FieldAnchor } from './FieldAnchor';
import { FieldRow } from './FieldRow';
import { TextInputField } from './TextInputField';
import { useField } from './useField';

const detailNames = ['sex', 'birthDate', 'birthPlace'] as const;

/** Names the fields that the code has filled, which the keyboard may be covering. */
function useAutofillHint(person: PersonRole): FieldMessageProps | null {
  const { t } = useTranslation();
  const filledNames = useDraft(
    useShallow(({ autofilledFields }) =>
      detailNames.filter((name) => autofilledFields.some((path) => path === `${person}.${name}`)),
    ),
  );
  if (filledNames.length === 0) return null;
  const labels = filledNames.map((name) => t(`wizard.taxCode.filledFields.${name}`));
  const text = t(
    labels.length === 1 ? 'wizard.taxCode.filledOne' : 'wizard.taxCode.filledSeveral',
    {
      others: labels.slice(0, -1).join(', '),
      last: labels.at(-1),
    },
  );
  return { tone: 'success', text: upperFirst(text) };
}

export function TaxCodeField({ person }: { person: PersonRole }): ReactNode {
  const { t } = useTranslation();
  const noTaxCode = useField(`${person}.hasNoTaxCode`);
  const isValid = useDraft((state) => state.taxCodeDetails[person] !== null);
  const hint = useAutofillHint(person);

  // It has the height of the input, so that the checkbox does not move under the finger.
  const disabledInput = (
    <View aria-hidden style={styles.disabledInput}>
      <TextField label={t(`fields.${person}.taxCode`)} value="" readOnly />
    </View>
  );
  return (
    <FieldAnchor field={`${person}.hasNoTaxCode`} size="long">
      <FieldRow>
        {noTaxCode.value ? (
          disabledInput
        ) : (
          <TextInputField path={`${person}.taxCode`} hint={hint} />
        )}
      </FieldRow>
      {!isValid && (
        <CheckboxRow
          label={noTaxCode.label}
          checked={noTaxCode.value}
          onChange={noTaxCode.setValue}
        />
      )}
      {noTaxCode.message && <FieldMessage {...noTaxCode.message} />}
    </FieldAnchor>
  );
}

const styles = StyleSheet.create({
  disabledInput: { flex: 1, opacity: 0.4, pointerEvents: 'none' },
});
