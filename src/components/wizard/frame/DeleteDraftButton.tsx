import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAlert } from '@/components/dialog/useAlert';
import { useConfirm } from '@/components/dialog/useConfirm';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Row';
import { spacing } from '@/theme';
import { useDraft, useDraftActions } from '../draftContext';
import { leaveWizard } from './leaveWizard';

export function DeleteDraftButton({ variant }: { variant: 'icon' | 'row' }): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const showAlert = useAlert();
  const { deleteDraft } = useDraftActions();
  const isEditDraft = useDraft((state) => state.baseContent !== null);
  const label = t('wizard.deleteDraft.action');

  async function confirmAndDelete(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('wizard.deleteDraft.title'),
      message: t(isEditDraft ? 'wizard.deleteDraft.editMessage' : 'wizard.deleteDraft.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    if (await deleteDraft()) return leaveWizard();
    await showAlert(t('wizard.deleteDraft.failedTitle'), t('wizard.deleteDraft.failedMessage'));
  }

  return variant === 'icon' ? (
    <IconButton
      icon="trash-outline"
      color="textMuted"
      label={label}
      style={styles.iconButton}
      onPress={confirmAndDelete}
    />
  ) : (
    <Row
      icon="trash-outline"
      iconColor="textMuted"
      title={label}
      titleColor="textMuted"
      onPress={confirmAndDelete}
    />
  );
}

const styles = StyleSheet.create({ iconButton: { marginRight: -spacing.md } });
