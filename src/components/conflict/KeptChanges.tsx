import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { Row } from '@/components/Row';
import { SectionLabel } from '@/components/SectionLabel';
import { useLanguage } from '@/i18n/useLanguage';
import type { Difference, MergeSide } from '@/intake/merge/difference';
import { formatDifferenceLabel, formatDifferenceValue } from './differenceText';

interface KeptChangesProps {
  side: MergeSide;
  differences: Difference[];
}

/** Lists what only `side` changed. */
export function KeptChanges({ side, differences }: KeptChangesProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const changes = differences.filter(({ changedBy }) => changedBy === side);
  if (changes.length === 0) return null;

  return (
    <>
      <SectionLabel>{t(`conflict.sections.${side}`)}</SectionLabel>
      <Card>
        {changes.map((change) => (
          <Row
            key={change.field}
            accessible
            overline={formatDifferenceLabel(t, change)}
            title={formatDifferenceValue(t, language, change, side)}
          />
        ))}
      </Card>
    </>
  );
}
