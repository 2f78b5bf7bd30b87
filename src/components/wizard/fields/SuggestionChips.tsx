import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Chip } from '@/components/Chip';

interface SuggestionChipsProps<Value extends string> {
  /** The label of the field that a chip fills. */
  fieldLabel: string;
  suggestions: Value[];
  value: string | null;
  /** The default shows a suggestion as it is. */
  formatLabel?: (suggestion: Value, index: number) => string;
  onChoose: (suggestion: Value) => void;
}

/** One-tap answers. Keep them mounted after a tap, or a second tap hits the next field. */
export function SuggestionChips<Value extends string>({
  fieldLabel,
  suggestions,
  value,
  formatLabel = String,
  onChoose,
}: SuggestionChipsProps<Value>): ReactNode {
  const { t } = useTranslation();
  if (suggestions.length === 0) return null;
  return (
    <View
      role="group"
      accessibilityLabel={t('wizard.suggestions', { field: fieldLabel })}
      style={styles.chips}
    >
      {suggestions.map((suggestion, index) => (
        <Chip
          key={suggestion}
          label={formatLabel(suggestion, index)}
          accessibilityHint={fieldLabel}
          selected={suggestion === value}
          onPress={() => {
            onChoose(suggestion);
            Keyboard.dismiss();
          }}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
});
