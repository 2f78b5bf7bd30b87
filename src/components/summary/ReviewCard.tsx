import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ServiceContent } from '@/shared/model/serviceContent';
import type { WizardStep } from '@/shared/model/steps';
import type { RuleSet } from '@/shared/rules/ruleSet';
import { spacing } from '@/theme';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import type { MediaSource } from './useMediaBytes';

/** What every section of a review takes. */
export interface ReviewProps {
  content: ServiceContent;
  ruleSet: RuleSet;
  mediaSource: MediaSource;
  /** Adds "Edit" to each section. */
  onEdit?: (step: WizardStep) => void;
}

interface ReviewCardProps extends Pick<ReviewProps, 'onEdit'> {
  step: WizardStep;
  headline: string;
  photo?: ReactNode;
  /** Shown in place of "Edit" in a read-only review. */
  readOnlyAction?: ReactNode;
  /** Rows, in groups that hairlines divide. An empty group is left out. */
  rowGroups: ReactNode[][];
}

export function ReviewCard({
  step,
  headline,
  photo,
  readOnlyAction,
  onEdit,
  rowGroups,
}: ReviewCardProps): ReactNode {
  const { t } = useTranslation();
  const stepName = t(`steps.${step}`);
  return (
    <Card>
      <View style={styles.header}>
        {photo}
        <View style={styles.titles}>
          <AppText role="heading" variant="eyebrow">
            {stepName}
          </AppText>
          <AppText variant="bodyStrong">{headline}</AppText>
        </View>
        {onEdit ? (
          <Button
            variant="text"
            label={t('common.edit')}
            accessibilityLabel={t('summary.editSection', { section: stepName })}
            onPress={() => onEdit(step)}
            style={styles.editButton}
          />
        ) : (
          readOnlyAction
        )}
      </View>
      {rowGroups.map(
        (rows, index) =>
          rows.length > 0 && (
            <View key={index} style={styles.rows}>
              {rows}
            </View>
          ),
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    padding: spacing.lg,
    paddingBottom: 14,
  },
  titles: { flex: 1, gap: spacing.xs },
  editButton: { position: 'absolute', top: 0, right: 0, paddingHorizontal: spacing.lg },
  rows: { gap: 10, paddingHorizontal: spacing.lg, paddingVertical: 14 },
});
