import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLanguage } from '@/i18n/useLanguage';
import { findInputError, needsReview, type ReviewItem } from '@/scanner/scanReview';
import { fieldKinds } from '@/shared/model/fields';
import { sexSchema } from '@/shared/model/options';
import { formatIssueMessage } from '@/shared/rules/issueMessages';
import { spacing } from '@/theme';
import { AppText } from '../AppText';
import { FieldFrame } from '../FieldFrame';
import type { FieldMessageProps } from '../FieldMessage';
import { SegmentedControl } from '../SegmentedControl';
import { TextField } from '../TextField';
import { inputPresets } from '../wizard/fields/inputPresets';

const sexOptions = sexSchema.options.map((sex) => ({ value: sex, label: sex }));

interface ReviewInputProps {
  item: ReviewItem;
  onChange: (text: string) => void;
}

/** The control of a scanned field, with its confidence and its highlight. */
export function ReviewInput({ item, onChange }: ReviewInputProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const [isFocused, setIsFocused] = useState(false);
  const label = t(`fields.${item.path}`);
  const kind = fieldKinds[item.path];

  function getMessage(): FieldMessageProps | null {
    const error = isFocused ? undefined : findInputError(item);
    if (error) return { tone: 'error', text: formatIssueMessage(error, language) };
    if (!needsReview(item)) return null;
    return {
      tone: 'warning',
      text: t(
        item.dateChoices.length > 0 ? 'scanner.review.chooseCentury' : 'scanner.review.check',
      ),
    };
  }

  const percent = Math.round((item.confidence ?? 0) * 100);
  const confidenceLabel = item.confidence !== null && (
    <AppText
      variant="monoSmall"
      color={needsReview(item) ? 'warning' : 'success'}
      accessibilityLabel={t('scanner.review.confidence', { field: label, percent })}
      style={styles.confidence}
    >
      {`${percent}%`}
    </AppText>
  );

  if (kind === 'sex') {
    return (
      <FieldFrame label={label} message={getMessage()}>
        <View style={styles.choiceRow}>
          <View style={styles.choices}>
            <SegmentedControl
              label={label}
              options={sexOptions}
              value={item.text}
              onChange={onChange}
            />
          </View>
          {confidenceLabel}
        </View>
      </FieldFrame>
    );
  }
  return (
    <TextField
      {...inputPresets[kind === 'date' ? 'dateOrTime' : kind]}
      returnKeyType="done"
      submitBehavior="blurAndSubmit"
      label={label}
      value={item.text}
      message={getMessage()}
      trailing={confidenceLabel}
      onChangeText={onChange}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
    />
  );
}

const styles = StyleSheet.create({
  confidence: { marginRight: spacing.md },
  choiceRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  choices: { flex: 1 },
});
