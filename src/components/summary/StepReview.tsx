import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '@/i18n/useFormatters';
import { useLanguage } from '@/i18n/useLanguage';
import { fieldKinds } from '@/shared/model/fields';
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
  const { headline, entries } = buildReviewSection(content, step, context);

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
      photo={photo}
      readOnlyAction={callButton}
      onEdit={onEdit}
    >
      {entries.map((entry) => (
        <EntryRow key={entry.path} {...entry} />
      ))}
    </ReviewCard>
  );
}

function EntryRow({ path, label, text }: ReviewEntry): ReactNode {
  const { isCompact } = useLayout();
  const isMono = fieldKinds[path] === 'code' || fieldKinds[path] === 'phone';
  return (
    <View accessible style={!isCompact && styles.row}>
      <AppText variant="caption" color="textMuted" style={!isCompact && styles.label}>
        {label}
      </AppText>
      <AppText variant={isMono ? 'mono' : 'body'} style={!isCompact && styles.value}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  label: { width: '40%', paddingTop: 2 },
  value: { flex: 1 },
});
