import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { Row } from '@/components/Row';
import { StatusBadge } from '@/components/StatusBadge';
import type { ServiceRecord } from '@/db/serviceRecord';
import { openWizard } from './openWizard';

/** A draft whose home the user has left. Services lists only the current home, so it is not there. */
export function FormerHomeDraftCard({ draft }: { draft: ServiceRecord }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <Row
        strong
        title={draft.displayName || t('common.unnamedService')}
        subtitle={t('queue.formerHome')}
        trailing={<StatusBadge status={draft.status} />}
        onPress={() => openWizard(draft.localId)}
      />
    </Card>
  );
}
