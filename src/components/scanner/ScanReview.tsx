import { partition } from 'es-toolkit/array';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useLanguage } from '@/i18n/useLanguage';
import type { ReviewStep } from '@/scanner/scanFlow';
import {
  getConfirmedValues,
  isDocumentItem,
  listReviewItems,
  needsReview,
  type ReviewItem,
} from '@/scanner/scanReview';
import type { PersonRole } from '@/shared/model/serviceContent';
import { optionLabels } from '@/shared/text/optionLabels';
import { Button } from '../Button';
import { FieldMessage } from '../FieldMessage';
import { FooterBar } from '../FooterBar';
import { Notice } from '../Notice';
import { ScreenFrame } from '../ScreenFrame';
import { ScreenScrollView } from '../ScreenScrollView';
import { ScreenTitle } from '../ScreenTitle';
import { SectionLabel } from '../SectionLabel';
import { TopBar } from '../TopBar';
import type { PressHandler } from '../usePressGuard';
import { useDraftStore } from '../wizard/draftContext';
import { FieldRow } from '../wizard/fields/FieldRow';
import { ReviewField } from './ReviewField';

interface ScanReviewProps {
  person: PersonRole;
  scan: ReviewStep;
  /** Called when the user edits a field. */
  onCorrect: () => void;
  onScanAgain: PressHandler;
  onCancel: PressHandler;
  /** Called once the fields are written to the draft. */
  onConfirmed: () => void;
}

export function ScanReview({
  person,
  scan,
  onCorrect,
  onScanAgain,
  onCancel,
  onConfirmed,
}: ScanReviewProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const store = useDraftStore();
  const [items, setItems] = useState(() => {
    const { draft, currentDate } = store.getState();
    return listReviewItems(scan, { person, draftFields: draft.fields, currentDate });
  });
  const [documentItems, personalItems] = partition(items, isDocumentItem);
  const uncertainCount = items.filter(needsReview).length;
  const typeLabel =
    scan.type === 'health_card'
      ? t('scanner.review.healthCard')
      : optionLabels[language].idDocumentType[scan.type];

  function correctItem({ path }: ReviewItem, text: string): void {
    setItems((currentItems) =>
      currentItems.map((item) => (item.path === path ? { ...item, text, confidence: null } : item)),
    );
    onCorrect();
  }

  function confirmItems(): void {
    store.actions.setFields(getConfirmedValues(scan.type, items, person));
    onConfirmed();
  }

  function renderField(item: ReviewItem): ReactNode {
    return (
      <ReviewField
        key={item.path}
        person={person}
        item={item}
        onChange={(text) => correctItem(item, text)}
      />
    );
  }

  return (
    <ScreenFrame>
      <TopBar navigation="close" onNavigate={onCancel} />
      <ScreenScrollView>
        <ScreenTitle
          eyebrow={
            scan.hasBothSides ? `${typeLabel} · ${t('scanner.review.bothSides')}` : typeLabel
          }
          title={t('scanner.review.title')}
        />
        {scan.type === 'health_card' && <Notice message={t('scanner.review.healthCardNote')} />}
        <FieldRow>{personalItems.map(renderField)}</FieldRow>
        {documentItems.length > 0 && (
          <>
            <SectionLabel>{t('scanner.review.document')}</SectionLabel>
            <FieldRow>{documentItems.map(renderField)}</FieldRow>
          </>
        )}
        <FieldMessage tone="hint" icon="lock-closed-outline" text={t('scanner.review.privacy')} />
      </ScreenScrollView>
      <FooterBar
        message={
          uncertainCount > 0 && (
            <FieldMessage
              tone="warning"
              text={t('scanner.review.uncertainCount', { count: uncertainCount })}
            />
          )
        }
      >
        <Button
          variant="neutral"
          label={t('scanner.review.scanAgain')}
          style={styles.secondaryButton}
          onPress={onScanAgain}
        />
        <Button label={t('common.confirm')} style={styles.primaryButton} onPress={confirmItems} />
      </FooterBar>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  primaryButton: { flexGrow: 1 },
  secondaryButton: { flexShrink: 1 },
});
