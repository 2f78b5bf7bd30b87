import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLanguage } from '@/i18n/useLanguage';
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
  const { procedures } = content;
  const listedProcedures = procedures.filter(({ state, note }) => state !== 'not_needed' || note);
  const totalCount = procedures.filter(({ state }) => state !== 'not_needed').length;
  const doneCount = procedures.filter(({ state }) => state === 'done').length;
  const headline =
    totalCount === 0
      ? t('summary.noProcedures')
      : t('summary.proceduresDone', { doneCount, totalCount });

  return (
    <ReviewCard step="procedures" headline={headline} onEdit={onEdit}>
      {listedProcedures.map(({ code, label, state, note }) => {
        const definition = ruleSet.procedures.find((procedure) => procedure.code === code);
        const color = state === 'done' ? 'success' : 'textMuted';
        return (
          <View key={code} accessible style={styles.row}>
            <Icon name={stateIcons[state]} color={color} size={18} />
            <View style={styles.texts}>
              <AppText variant="caption">{definition?.label[language] ?? label}</AppText>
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
      })}
    </ReviewCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  texts: { flex: 1 },
});
