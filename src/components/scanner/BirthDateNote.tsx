import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { computePersonAge } from '@/intake/form/personAge';
import { parseDateInput } from '@/lib/parseDateInput';
import type { ReviewItem } from '@/scanner/scanReview';
import type { PersonRole } from '@/shared/model/serviceContent';
import { formatNumericDate } from '@/shared/time/calendarDate';
import { spacing } from '@/theme';
import { Chip } from '../Chip';
import { FieldMessage } from '../FieldMessage';
import { useDraft } from '../wizard/draftContext';

interface BirthDateNoteProps {
  person: PersonRole;
  item: ReviewItem;
  onChange: (text: string) => void;
}

/** The age that the birth date gives or, when its century is unknown, both dates with their ages. */
export function BirthDateNote({ person, item, onChange }: BirthDateNoteProps): ReactNode {
  const { t } = useTranslation();
  const draftState = useDraft((state) => state);
  const birthDate = parseDateInput(item.text);

  function formatAge(date: string | null): string | null {
    const age = computePersonAge(draftState, person, date);
    return age === null ? null : t('common.age', { count: age });
  }

  if (item.dateChoices.length === 0) {
    const ageText = formatAge(birthDate);
    return ageText && <FieldMessage tone="hint" text={ageText} />;
  }
  return (
    <View style={styles.choices}>
      {item.dateChoices.map((date) => (
        <Chip
          key={date}
          label={[date.slice(0, 4), formatAge(date)].filter(Boolean).join(' · ')}
          selected={date === birthDate}
          onPress={() => onChange(formatNumericDate(date))}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  choices: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
