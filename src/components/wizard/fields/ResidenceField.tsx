import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { useDraft, useDraftActions } from '../draftContext';
import { TextInputField } from './TextInputField';

export function ResidenceField(): ReactNode {
  const { t } = useTranslation();
  const { setFields } = useDraftActions();
  const principalAddress = useDraft((state) => state.evaluation.content.principal.address);
  const isEmpty = useDraft((state) => state.draft.fields['deceased.residence'] === '');
  const copyButton = (
    <Button
      variant="text"
      label={t('wizard.sameAsPrincipal')}
      onPress={() => setFields({ 'deceased.residence': principalAddress })}
      style={styles.copyButton}
    />
  );
  return (
    <TextInputField
      path="deceased.residence"
      trailing={isEmpty && principalAddress !== '' && copyButton}
    />
  );
}

const styles = StyleSheet.create({ copyButton: { maxWidth: '65%' } });
