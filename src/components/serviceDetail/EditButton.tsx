import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ServiceRecord } from '@/db/serviceRecord';
import { createDraftFromContent } from '@/intake/draft/createDraft';
import type { OfficeCopy } from '@/shared/contract/services';
import { isTransitionAllowed } from '@/shared/model/status';
import { useCurrentHome, useRuleSet, useUserRuntime } from '@/startup/runtimeHooks';
import { Button } from '../Button';
import { openWizard } from '../queue/openWizard';
import { useFailureDialog } from '../shell/useFailureDialog';

interface EditButtonProps {
  copy: OfficeCopy | null;
  unsentEdit: ServiceRecord | null;
}

/** Resumes the unsent edit, which needs no office copy, or starts one from the copy. */
export function EditButton({ copy, unsentEdit }: EditButtonProps): ReactNode {
  const { t } = useTranslation();
  const { services } = useUserRuntime();
  const { timeZone } = useRuleSet(useCurrentHome().id);
  const showFailure = useFailureDialog('startEdit');

  async function startEdit(officeCopy: OfficeCopy): Promise<void> {
    const draft = createDraftFromContent(officeCopy.content, timeZone);
    await services.startEdit(officeCopy, draft).then(openWizard, showFailure);
  }

  if (unsentEdit) {
    const isEditable = isTransitionAllowed(unsentEdit.status, 'edit');
    return (
      <Button
        variant="tonal"
        style={styles.button}
        icon={isEditable ? 'create-outline' : 'eye-outline'}
        label={t(isEditable ? 'serviceDetail.continueEditing' : 'serviceDetail.viewChanges')}
        onPress={() => openWizard(unsentEdit.localId)}
      />
    );
  }
  if (!copy) return null;
  return (
    <Button
      variant="tonal"
      style={styles.button}
      icon="create-outline"
      label={t('common.edit')}
      onPress={() => startEdit(copy)}
    />
  );
}

const styles = StyleSheet.create({ button: { flexShrink: 1 } });
