import { partition } from 'es-toolkit/array';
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

/** The identity document and the transfer stand apart from the rest of their step. */
const SECOND_GROUP_PATTERN = /\.(idDoc|transfer)/;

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
  const entryGroups = partition(entries, ({ path }) => !SECOND_GROUP_PATTERN.test(path));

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
      rowGroups={entryGroups.map((group) =>
        group.map((entry) => <EntryRow key={entry.path} {...entry} />),
      )}
    />
  );
}

function EntryRow({ path, label, text }: ReviewEntry): ReactNode {
  const { isCompact } = useLayout();
  const isMono = fieldKinds[path] === 'code' || fieldKinds[path] === 'phone';
  // A zero-width space lets a long email address wrap at its @ and not inside a word.
  const wrappableText = text.replace('@', '\u200B@');
  return (
    <View accessible style={!isCompact && styles.row}>
      <AppText variant="caption" color="textMuted" style={!isCompact && styles.label}>
        {label}
      </AppText>
      <AppText variant={isMono ? 'mono' : 'body'} style={!isCompact && styles.value}>
        {wrappableText}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  label: { flexShrink: 0, width: '40%', maxWidth: 230, paddingTop: 2 },
  value: { flex: 1, minWidth: 0 },
});
