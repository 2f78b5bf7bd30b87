import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { NextStepLine } from '@/components/queue/NextStepLine';
import { QueueCardFooter } from '@/components/queue/QueueCardFooter';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { ScreenTitle } from '@/components/ScreenTitle';
import { StatusBadge } from '@/components/StatusBadge';
import { ServiceReview } from '@/components/summary/ServiceReview';
import { TopBar } from '@/components/TopBar';
import { normalizeDraft } from '@/intake/draft/normalizeDraft';
import { useRuleSet, useUserRuntime } from '@/startup/runtimeHooks';
import type { ServiceWithDraft } from '@/stores/draft/createDraftStore';
import { leaveWizard } from './frame/leaveWizard';

/** A service that is `to_send` or `sending`. Send has fixed its content. */
export function QueuedServiceView({ service }: { service: ServiceWithDraft }): ReactNode {
  const { t } = useTranslation();
  const { media } = useUserRuntime();
  const { homeId, remoteId } = service;
  const ruleSet = useRuleSet(homeId);
  const { content } = normalizeDraft(service.draft, ruleSet, service.baseContent);

  return (
    <>
      <TopBar navigation="close" title={service.displayName} onNavigate={leaveWizard}>
        <StatusBadge status={service.status} />
      </TopBar>
      <ScreenScrollView>
        <ScreenTitle eyebrow={t('wizard.readOnly')} title={t('steps.summary')} />
        <Card>
          <NextStepLine localId={service.localId} />
          <QueueCardFooter service={service} />
        </Card>
        <ServiceReview
          content={content}
          ruleSet={ruleSet}
          mediaSource={{ homeId, remoteId, readMedia: media.readBytes }}
        />
      </ScreenScrollView>
    </>
  );
}
