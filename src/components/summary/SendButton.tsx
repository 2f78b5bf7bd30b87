import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isBlockingIssue } from '@/shared/rules/issue';
import { useDependencies } from '@/startup/runtimeHooks';
import { Button } from '../Button';
import { useAlert } from '../dialog/useAlert';
import { returnToTabs } from '../shell/returnToTabs';
import { useDraft, useDraftActions } from '../wizard/draftContext';

export function SendButton(): ReactNode {
  const { t } = useTranslation();
  const { playLightHaptic } = useDependencies();
  const { sendDraft } = useDraftActions();
  const showAlert = useAlert();
  const isBlocked = useDraft(
    (state) => state.hasConflict || state.evaluation.issues.some(isBlockingIssue),
  );

  async function handleSend(): Promise<void> {
    if (!(await sendDraft())) {
      return showAlert(t('summary.sendFailedTitle'), t('summary.sendFailedMessage'));
    }
    playLightHaptic();
    returnToTabs('/services');
  }

  return (
    <Button
      icon="paper-plane-outline"
      label={t('summary.send')}
      disabled={isBlocked}
      onPress={handleSend}
    />
  );
}
