import { type ReactNode, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { getApiFailure } from '@/api/apiError';
import { useDependencies, useIsOnline, useUserRuntime } from '@/startup/runtimeHooks';
import { Card } from '../Card';
import { useAlert } from '../dialog/useAlert';
import { FieldMessage } from '../FieldMessage';
import { Icon } from '../Icon';
import { LoadingState } from '../LoadingState';
import { Notice } from '../Notice';
import { Row } from '../Row';
import { SectionLabel } from '../SectionLabel';
import { useAsyncValue } from '../useAsyncValue';

interface DocumentListProps {
  homeId: string;
  remoteId: string;
}

export function DocumentList(props: DocumentListProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <SectionLabel>{t('serviceDetail.documents.title')}</SectionLabel>
      <DocumentRows {...props} />
      <FieldMessage
        tone="hint"
        icon="lock-closed-outline"
        text={t('serviceDetail.documents.onlineOnly')}
      />
    </>
  );
}

function DocumentRows({ homeId, remoteId }: DocumentListProps): ReactNode {
  const { t } = useTranslation();
  const { browser, crashReporter } = useDependencies();
  const { api } = useUserRuntime();
  const isOnline = useIsOnline();
  const showAlert = useAlert();
  const documents = useAsyncValue(
    useCallback(() => api.listDocuments(homeId, remoteId), [api, homeId, remoteId]),
  );

  async function openDocument(kind: string): Promise<void> {
    try {
      await browser.openDocument(await api.createDocumentUrl(homeId, remoteId, kind));
    } catch (error) {
      if (!getApiFailure(error)) crashReporter.reportError(error, 'openDocument');
      await showAlert(
        t('serviceDetail.documents.openFailedTitle'),
        t('serviceDetail.documents.openFailedMessage'),
      );
    }
  }

  if (documents.status === 'failed') {
    return isOnline ? (
      <Notice
        message={t('serviceDetail.documents.loadFailed')}
        action={{ label: t('common.retry'), onPress: documents.reload }}
      />
    ) : (
      <Notice icon="cloud-offline-outline" message={t('serviceDetail.documents.offline')} />
    );
  }
  if (documents.value?.length === 0) return <Notice message={t('serviceDetail.documents.empty')} />;
  return (
    <Card>
      {documents.status === 'loading' && <LoadingState />}
      {documents.value?.map(({ kind, title }) => (
        <Row
          key={kind}
          icon="document-text-outline"
          title={title}
          trailing={<Icon name="open-outline" color="textMuted" size={18} />}
          onPress={() => openDocument(kind)}
        />
      ))}
    </Card>
  );
}
