import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { type ServiceFilter, serviceFilters } from '@/db/serviceListRepository';
import { spacing } from '@/theme';
import { Chip } from '../Chip';
import { readableColumn } from '../readableColumn';

interface ServiceFilterChipsProps {
  selectedFilter: ServiceFilter | null;
  onToggle: (filter: ServiceFilter) => void;
}

export function ServiceFilterChips({
  selectedFilter,
  onToggle,
}: ServiceFilterChipsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.chips}
    >
      {serviceFilters.map((filter) => (
        <Chip
          key={filter}
          label={t(`status.${filter}`)}
          selected={filter === selectedFilter}
          onPress={() => onToggle(filter)}
        />
      ))}
    </ScrollView>
  );
}

// The gutters are inside the scroller, so that the chips scroll to the edge of the screen.
const styles = StyleSheet.create({
  scroller: { ...readableColumn, paddingHorizontal: 0, flexGrow: 0, flexShrink: 0 },
  chips: { gap: 5, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
