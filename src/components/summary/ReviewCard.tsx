import { Children, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ServiceContent } from '@/shared/model/serviceContent';
import type { WizardStep } from '@/shared/model/steps';
import type { RuleSet } from '@/shared/rules/ruleSet';
import { spacing, useLayout } from '@/theme';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { IconButton } from '../IconButton';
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
  subtitle?: string;
  photo?: ReactNode;
  /** Replaces "Edit" in a read-only review. */
  readOnlyAction?: ReactNode;
  children: ReactNode;
}

export function ReviewCard({
  step,
  headline,
  subtitle,
  photo,
  readOnlyAction,
  onEdit,
  children,
}: ReviewCardProps): ReactNode {
  const { t } = useTranslation();
  const { isCompact } = useLayout();
  const stepName = t(`steps.${step}`);
  const subtitleText = subtitle ? (
    <AppText key="subtitle" variant="caption" color="textMuted">
      {subtitle}
    </AppText>
  ) : null;
  // A compact header has no room for the subtitle between the photo and the button.
  const rows = Children.toArray([isCompact && subtitleText, children]);
  return (
    <Card>
      <View style={styles.header}>
        {photo}
        <View style={styles.titles}>
          <AppText role="heading" variant="eyebrow">
            {stepName}
          </AppText>
          <AppText variant="bodyStrong">{headline}</AppText>
          {!isCompact && subtitleText}
        </View>
        {onEdit ? (
          <EditStepButton stepName={stepName} onPress={() => onEdit(step)} />
        ) : (
          readOnlyAction
        )}
      </View>
      {rows.length > 0 && <View style={styles.rows}>{rows}</View>}
    </Card>
  );
}

function EditStepButton({
  stepName,
  onPress,
}: {
  stepName: string;
  onPress: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const label = t('summary.editSection', { section: stepName });
  return useLayout().isCompact ? (
    <IconButton
      variant="filled"
      icon="create-outline"
      color="accent"
      label={label}
      onPress={onPress}
    />
  ) : (
    <Button
      variant="text"
      label={t('common.edit')}
      accessibilityLabel={label}
      onPress={onPress}
      style={styles.editButton}
    />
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
