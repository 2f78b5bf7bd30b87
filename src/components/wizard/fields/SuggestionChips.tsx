import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';
import { Chip } from '@/components/Chip';
import type { ChoiceOption } from '@/components/SegmentedControl';
import { spacing } from '@/theme';

interface SuggestionChipsProps<Value extends string> {
  /** The label of the field that a chip fills. */
  fieldLabel: string;
  options: ChoiceOption<Value>[];
  value: string | null;
  onChoose: (value: Value) => void;
}

/** One-tap answers. They take a single line, which stays in view above the keyboard. */
export function SuggestionChips<Value extends string>({
  fieldLabel,
  options,
  value,
  onChoose,
}: SuggestionChipsProps<Value>): ReactNode {
  const { t } = useTranslation();
  if (options.length === 0) return null;
  return (
    <ScrollView
      horizontal
      accessibilityLabel={t('wizard.suggestions', { field: fieldLabel })}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.chips}
    >
      {options.map((option) => (
        <Chip
          key={option.value}
          label={option.label}
          selected={option.value === value}
          onPress={() => {
            onChoose(option.value);
            Keyboard.dismiss();
          }}
        />
      ))}
    </ScrollView>
  );
}

export function toTextOptions(texts: string[]): ChoiceOption<string>[] {
  return texts.map((text) => ({ value: text, label: text }));
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0 },
  chips: { gap: spacing.sm },
});
