import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLanguage } from '@/i18n/useLanguage';
import { isBlockingIssue } from '@/shared/rules/issue';
import { formatIssueMessage } from '@/shared/rules/issueMessages';
import { REDUCED_FONT_MULTIPLIER, spacing } from '@/theme';
import { Button } from '../Button';
import { FieldMessage } from '../FieldMessage';
import { useDraft, useDraftActions } from '../wizard/draftContext';
import { listErrorsToFix } from './draftIssues';

/** Says why Send is disabled, and opens the first error or, when there is none, the pad. */
export function SendBlocker(): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { openField } = useDraftActions();
  const issues = useDraft((state) => state.evaluation.issues);
  const hasConflict = useDraft((state) => state.hasConflict);
  const errors = listErrorsToFix(issues);
  const firstIssue = errors[0] ?? issues.find(isBlockingIssue);

  if (hasConflict) return <Reason text={t('summary.sendBlockedByConflict')} />;
  if (!firstIssue) return null;
  const reason =
    errors.length > 0
      ? t('summary.sendBlockedByErrors', { count: errors.length })
      : formatIssueMessage(firstIssue, language);
  return (
    <View style={styles.row}>
      <View style={styles.reason}>
        <Reason text={reason} />
      </View>
      <Button
        variant="text"
        label={t(errors.length > 0 ? 'summary.fixNow' : 'summary.signNow')}
        onPress={() => openField(firstIssue.field)}
      />
    </View>
  );
}

function Reason({ text }: { text: string }): ReactNode {
  return (
    <FieldMessage
      tone="hint"
      icon="information-circle-outline"
      text={text}
      maxFontSizeMultiplier={REDUCED_FONT_MULTIPLIER}
    />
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
  reason: { flex: 1 },
});
