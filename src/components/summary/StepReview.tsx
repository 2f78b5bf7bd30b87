import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '@/i18n/useFormatters';
import { useLanguage } from '@/i18n/useLanguage';
import { useNow } from '@/startup/useNow';
import { spacing, useLayout } from '@/theme';
import { AppText } from '../AppText';
import { CallButton } from './CallButton';
import { ReviewCard, type ReviewProps } from './ReviewCard';
import { buildReviewSection, type FormStep, type ReviewEntry } from './reviewSections';
import { ServiceImage } from './ServiceImage';

/** The answers of one form step. */
export function StepReview({
  step,
  content,
  ruleSet: { timeZone },
  mediaSource,
  onEdit,
}: ReviewProps & { step: FormStep }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const formatters = useFormatters(timeZone);
  const now = useNow();
  const context = { t, language, formatters, timeZone, now };
  const { headline, subtitle, entries } = buildReviewSection(content, step, context);

  const photo = step === 'deceased' && content.photo && (
    <ServiceImage
      key={content.photo.id}
      kind="photo"
      mediaId={content.photo.id}
      mediaSource={mediaSource}
      label={t('summary.photo')}
    />
  );
  const callButton = step === 'principal' && (
    <CallButton name={headline} phone={content.principal.phone} />
  );

  return (
    <ReviewCard
      step={step}
      headline={headline}
      subtitle={subtitle}
      photo={photo}
      readOnlyAction={callButton}
      onEdit={onEdit}
    >
      {entries.map((entry) => (
        <EntryRow key={entry.label} {...entry} />
      ))}
    </ReviewCard>
  );
}

function EntryRow({ label, text, isMono, detail }: ReviewEntry): ReactNode {
  const { isCompact } = useLayout();
  // An email address that does not fit beside its label moves under it, and is not split.
  const valueStyle = text.includes('@') ? styles.wholeValue : styles.value;
  return (
    <View accessible style={!isCompact && styles.row}>
      <AppText variant="caption" color="textMuted" style={!isCompact && styles.label}>
        {label}
      </AppText>
      <View style={!isCompact && valueStyle}>
        {text ? <AppText variant={isMono ? 'mono' : 'body'}>{text}</AppText> : null}
        {detail ? (
          <AppText variant="caption" color="textMuted">
            {detail}
          </AppText>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  label: { width: '40%', maxWidth: 230, paddingTop: 2 },
  value: { flex: 1 },
  wholeValue: { maxWidth: '100%' },
});
