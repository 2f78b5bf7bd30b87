import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLanguage } from '@/i18n/useLanguage';
import { listErrorsToFix } from '@/intake/form/draftIssues';
import { isBlockingIssue } from '@/shared/rules/issue';
import { formatIssueMessage } from '@/shared/rules/issueMessages';
import { REDUCED_FONT_MULTIPLIER, spacing } from '@/theme';
import { Button } from '../Button';
import { FieldMessage } from '../FieldMessage';
import { useDraft, useDraftActions } from '../wizard/draftContext';

interface Blocker {
  reason: string;
  action?: { label: string; field: string };
}

function useBlocker(): Blocker | null {
  const { t } = useTranslation();
  const language = useLanguage();
  const issues = useDraft((state) => state.evaluation.issues);
  const hasConflict = useDraft((state) => state.hasConflict);
  if (hasConflict) return { reason: t('summary.sendBlockedByConflict') };

  const errors = listErrorsToFix(issues);
  // The signature's issue is sorted last, so it is first only when it is the only error.
  if (errors[0] && errors[0].code !== 'signature_outdated') {
    return {
      reason: t('summary.sendBlockedByErrors', { count: errors.length }),
      action: { label: t('summary.fixNow'), field: errors[0].field },
    };
  }

  const signatureIssue = issues.find(isBlockingIssue);
  if (!signatureIssue) return null;
  // Ticking the principal as a nearest relative afterwards would outdate the signature.
  const relativesIssue = issues.find(({ code }) => code === 'no_nearest_relatives');
  if (relativesIssue) {
    return {
      reason: t('summary.tickBeforeSigning'),
      action: { label: t('summary.showRelatives'), field: relativesIssue.field },
    };
  }
  return {
    reason: formatIssueMessage(signatureIssue, language),
    action: { label: t('summary.signNow'), field: signatureIssue.field },
  };
}

/** Says why Send is disabled, and opens the control that is needed next. */
export function SendBlocker(): ReactNode {
  const { openField } = useDraftActions();
  const blocker = useBlocker();
  if (!blocker) return null;

  const { reason, action } = blocker;
  return (
    <View style={styles.row}>
      <View style={styles.reason}>
        <FieldMessage
          tone="hint"
          icon="information-circle-outline"
          text={reason}
          maxFontSizeMultiplier={REDUCED_FONT_MULTIPLIER}
        />
      </View>
      {action && (
        <Button variant="text" label={action.label} onPress={() => openField(action.field)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The button's touch area extends into the footer's padding.
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: -spacing.md,
    marginBottom: -spacing.sm,
    marginRight: -spacing.md,
  },
  reason: { flex: 1, paddingVertical: spacing.sm },
});
