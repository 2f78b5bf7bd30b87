import { type ReactNode, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getApiFailure } from '@/api/apiError';
import { useDependencies, useIsOnline, useUserRuntime } from '@/startup/runtimeHooks';
import { spacing } from '@/theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { useAlert } from '../dialog/useAlert';
import { DoubleTapGuard } from '../DoubleTapGuard';
import { Icon } from '../Icon';
import { LoadingState } from '../LoadingState';
import { Row } from '../Row';
import { useAsyncValue } from '../useAsyncValue';

interface DocumentListProps {
  homeId: string;
  remoteId: string;
}

export function DocumentList({ homeId, remoteId }: DocumentListProps): ReactNode {
  const { t } = useTranslation();
  const { browser, crashReporter } = useDependencies();
  const { api } = useUserRuntime();
  const isOnline = useIsOnline();
  const showAlert = useAlert();
  const [openCount, setOpenCount] = useState(0);
  const documents = useAsyncValue(
    useCallback(() => api.listDocuments(homeId, remoteId), [api, homeId, remoteId]),
  );

  async function openDocument(kind: string): Promise<void> {
    setOpenCount(openCount + 1);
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

  const failureRow = isOnline ? (
    <Row
      icon="refresh-outline"
      strong
      title={t('common.retry')}
      titleColor="accent"
      subtitle={t('serviceDetail.documents.loadFailed')}
      onPress={documents.reloadValue}
    />
  ) : (
    <Row
      icon="cloud-offline-outline"
      iconColor="textMuted"
      title={t('serviceDetail.documents.offline')}
    />
  );

  return (
    <View>
      <Card>
        <View style={styles.header}>
          <AppText role="heading" variant="eyebrow">
            {t('serviceDetail.documents.title')}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {t('serviceDetail.documents.onlineOnly')}
          </AppText>
        </View>
        {documents.status === 'loading' && <LoadingState />}
        {documents.status === 'failed' && failureRow}
        {documents.value?.length === 0 && <Row title={t('serviceDetail.documents.empty')} />}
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
      {/* The link can arrive between the two taps of a double tap. */}
      {openCount > 0 && <DoubleTapGuard key={openCount} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.xs, padding: spacing.lg },
});
