import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { ConflictPrompt } from '@/components/conflict/ConflictPrompt';
import { Row } from '@/components/Row';
import type { ServiceRecord } from '@/db/serviceRecord';
import { formatFieldLocation } from '@/i18n/fieldLocation';
import { SERVICE_FIELD } from '@/shared/model/validationError';
import { NextStepLine } from './NextStepLine';
import { openWizard } from './openWizard';
import { QueueCardFooter } from './QueueCardFooter';
import { QueueCardHeader } from './QueueCardHeader';

export function QueueCard({ service }: { service: ServiceRecord }): ReactNode {
  const { t } = useTranslation();
  const { localId } = service;
  const hasConflict = service.conflictRemoteId !== null;
  const errors = hasConflict ? [] : service.errors;
  const hasFieldErrors = errors.some(({ field }) => field !== SERVICE_FIELD);

  return (
    <Card>
      <QueueCardHeader service={service} />
      {hasConflict && <ConflictPrompt onReload={() => router.navigate(`/conflict/${localId}`)} />}
      {errors.map((error, index) => (
        <Row
          key={index}
          hasChevron
          overline={error.field === SERVICE_FIELD ? undefined : formatFieldLocation(t, error)}
          title={error.message}
          onPress={() => openWizard(localId, error)}
        />
      ))}
      {!hasConflict && !hasFieldErrors && <NextStepLine localId={localId} />}
      <QueueCardFooter service={service} />
    </Card>
  );
}
