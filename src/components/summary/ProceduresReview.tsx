import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLanguage } from '@/i18n/useLanguage';
import { countProcedures, getProcedureLabel, isProcedureRelevant } from '@/intake/form/checklist';
import type { ProcedureState } from '@/shared/model/options';
import type { Procedure } from '@/shared/model/serviceContent';
import { optionLabels } from '@/shared/text/optionLabels';
import { spacing } from '@/theme';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Icon, type IconName } from '../Icon';
import { ReviewCard, type ReviewProps } from './ReviewCard';

const stateIcons: Record<ProcedureState, IconName> = {
  todo: 'time-outline',
  done: 'checkmark-circle',
  not_needed: 'remove-circle-outline',
};

function ProcedureEntry({ label, state, note }: Procedure): ReactNode {
  const language = useLanguage();
  const color = state === 'done' ? 'success' : 'textMuted';
  return (
    <View accessible style={styles.row}>
      <Icon name={stateIcons[state]} color={color} size={18} />
      <View style={styles.texts}>
        <AppText variant="caption">{label}</AppText>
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
}

/** The list is the office's work and of little use to a family, so Summary starts with it collapsed. */
export function ProceduresReview({ content, ruleSet, onEdit }: ReviewProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const [isExpanded, setIsExpanded] = useState(!onEdit);
  const procedures = content.procedures.filter(isProcedureRelevant);
  const counts = countProcedures(procedures);
  const headline =
    counts.totalCount === 0 ? t('summary.noProcedures') : t('summary.proceduresDone', counts);

  return (
    <ReviewCard step="procedures" headline={headline} onEdit={onEdit}>
      {onEdit && procedures.length > 0 && (
        <Button
          variant="text"
          label={t(isExpanded ? 'summary.hideProcedures' : 'summary.showProcedures')}
          trailingIcon={isExpanded ? 'chevron-up' : 'chevron-down'}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}
        />
      )}
      {isExpanded &&
        procedures.map((procedure) => (
          <ProcedureEntry
            key={procedure.code}
            {...procedure}
            label={getProcedureLabel(procedure, ruleSet, language)}
          />
        ))}
    </ReviewCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  texts: { flex: 1 },
  // The touch area extends into the card's padding.
  toggle: { alignItems: 'flex-start', marginVertical: -14, paddingHorizontal: 0 },
});
