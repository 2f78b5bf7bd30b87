import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { replacesDraftText, type ReviewItem } from '@/scanner/scanReview';
import type { PersonRole } from '@/shared/model/serviceContent';
import { Button } from '../Button';
import { FieldMessage } from '../FieldMessage';
import { FieldCell } from '../wizard/fields/FieldRow';
import { BirthDateNote } from './BirthDateNote';
import { ReviewInput } from './ReviewInput';

interface ReviewFieldProps {
  person: PersonRole;
  item: ReviewItem;
  onChange: (text: string) => void;
}

export function ReviewField({ person, item, onChange }: ReviewFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <FieldCell size="long">
      <ReviewInput item={item} onChange={onChange} />
      {item.name === 'birthDate' && (
        <BirthDateNote person={person} item={item} onChange={onChange} />
      )}
      {replacesDraftText(item) && (
        <View style={styles.replacement}>
          <View style={styles.replacementText}>
            <FieldMessage
              tone="hint"
              icon="swap-horizontal"
              text={t(item.text === '' ? 'scanner.review.removes' : 'scanner.review.replaces', {
                value: item.draftText,
              })}
            />
          </View>
          <Button
            variant="text"
            label={t('scanner.review.keep')}
            accessibilityLabel={t('scanner.review.keepValue', { value: item.draftText })}
            onPress={() => onChange(item.draftText)}
          />
        </View>
      )}
    </FieldCell>
  );
}

const styles = StyleSheet.create({
  // The button's touch area is taller than its text, and extends into the gaps around the row.
  replacement: { flexDirection: 'row', alignItems: 'center', marginTop: -4, marginBottom: -12 },
  replacementText: { flex: 1 },
});
