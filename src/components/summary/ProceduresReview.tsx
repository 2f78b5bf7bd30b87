import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLanguage } from '@/i18n/useLanguage';
import { countProcedures, getProcedureLabel, isProcedureRelevant } from '@/intake/form/checklist';
import type { ProcedureState } from '@/shared/model/options';
import { optionLabels } from '@/shared/text/optionLabels';
import { spacing } from '@/theme';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { ReviewCard, type ReviewProps } from './ReviewCard';

const stateIcons: Record<ProcedureState, IconName> = {
  todo: 'time-outline',
  done: 'checkmark-circle',
  not_needed: 'remove-circle-outline',
};

export function ProceduresReview({ content, ruleSet, onEdit }: ReviewProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { doneCount, totalCount } = countProcedures(content.procedures);
  const headline =
    totalCount === 0
      ? t('summary.noProcedures')
      : t('summary.proceduresDone', { doneCount, totalCount });

  const rows = content.procedures.filter(isProcedureRelevant).map((procedure) => {
    const { code, state, note } = procedure;
    const color = state === 'done' ? 'success' : 'textMuted';
    return (
      <View key={code} accessible style={styles.row}>
        <Icon name={stateIcons[state]} color={color} size={18} />
        <View style={styles.texts}>
          <AppText variant="caption">{getProcedureLabel(procedure, ruleSet, language)}</AppText>
          {note ? (
            <AppText variant="caption" color="textMuted">
              {note}
            </AppText>
          ) : null}
        </View>
        <AppText variant="caption" color={color}>
          {optionLabels[language].procedureState[state]}
        </AppText>
      </View>
    );
  });

  return <ReviewCard step="procedures" headline={headline} onEdit={onEdit} rowGroups={[rows]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  texts: { flex: 1 },
});
