import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDependencies } from '@/startup/runtimeHooks';
import { Card } from '../Card';
import { Row } from '../Row';
import { Sheet } from '../Sheet';

const topicsByPage = {
  privacy: [
    ['storage', 'lock-closed-outline'],
    ['afterSending', 'trash-outline'],
    ['documents', 'scan-outline'],
    ['accessLog', 'eye-outline'],
    ['diagnostics', 'pulse-outline'],
  ],
  credits: [
    ['birthPlaces', 'map-outline'],
    ['fonts', 'text-outline'],
  ],
} as const;

export function AboutCard(): ReactNode {
  const { t } = useTranslation();
  const { appVersion } = useDependencies();
  const [openPage, setOpenPage] = useState<keyof typeof topicsByPage | null>(null);
  return (
    <>
      <Card>
        <Row
          hasChevron
          icon="shield-checkmark-outline"
          title={t('settings.pages.privacy')}
          onPress={() => setOpenPage('privacy')}
        />
        <Row
          hasChevron
          icon="library-outline"
          title={t('settings.pages.credits')}
          onPress={() => setOpenPage('credits')}
        />
        <Row icon="information-circle-outline" title={t('settings.version')} value={appVersion} />
      </Card>
      {openPage && (
        <Sheet visible title={t(`settings.pages.${openPage}`)} onClose={() => setOpenPage(null)}>
          <Card>
            {topicsByPage[openPage].map(([topic, icon]) => (
              <Row
                key={topic}
                strong
                icon={icon}
                title={t(`settings.topics.${topic}.title`)}
                subtitle={t(`settings.topics.${topic}.text`)}
              />
            ))}
          </Card>
        </Sheet>
      )}
    </>
  );
}
