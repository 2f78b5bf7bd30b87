import { FlashList } from '@shopify/flash-list';
import { partition } from 'es-toolkit/array';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { LoadingState } from '@/components/LoadingState';
import { readableColumn } from '@/components/readableColumn';
import { ScreenFrame } from '@/components/ScreenFrame';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { ScreenTitle } from '@/components/ScreenTitle';
import { SectionLabel } from '@/components/SectionLabel';
import type { ServiceRecord } from '@/db/serviceRecord';
import { useUserRuntime } from '@/startup/runtimeHooks';
import { spacing } from '@/theme';
import { QueueCard } from './QueueCard';
import { useSendQueue } from './useSendQueue';

type SectionName = 'needsYou' | 'waiting';
type QueueEntry = SectionName | ServiceRecord;

function createSection(name: SectionName, services: ServiceRecord[]): QueueEntry[] {
  return services.length > 0 ? [name, ...services] : [];
}

function QueuedServiceList({ services }: { services: ServiceRecord[] }): ReactNode {
  const { t } = useTranslation();
  const { worker } = useUserRuntime();
  const [returned, waiting] = partition(services, ({ status }) => status === 'to_correct');

  const retryButton = (
    <Button
      variant="tonal"
      icon="refresh-outline"
      label={t('queue.retryNow')}
      disabled={waiting.length === 0}
      onPress={() => worker.run({ skipBackoff: true })}
    />
  );
  const renderEntry = ({ item }: { item: QueueEntry }): ReactElement => (
    <View style={styles.entry}>
      {typeof item === 'string' ? (
        <SectionLabel>{t(`queue.sections.${item}`)}</SectionLabel>
      ) : (
        <QueueCard service={item} />
      )}
    </View>
  );

  return (
    <FlashList
      data={[...createSection('needsYou', returned), ...createSection('waiting', waiting)]}
      renderItem={renderEntry}
      keyExtractor={(item) => (typeof item === 'string' ? item : item.localId)}
      getItemType={(item) => typeof item}
      ListHeaderComponent={<ScreenTitle title={t('queue.title')} action={retryButton} />}
      // A returned service moves to the top, where it must come into view.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
    />
  );
}

function EmptyQueue(): ReactNode {
  const { t } = useTranslation();
  const loadState = useSendQueue((state) => state.loadState);
  const reloadQueue = useSendQueue((state) => state.reloadQueue);

  return (
    <ScreenScrollView>
      <ScreenTitle title={t('queue.title')} />
      {loadState === 'loading' && <LoadingState />}
      {loadState === 'loaded' && (
        <EmptyState
          icon="checkmark-done-outline"
          title={t('queue.empty.title')}
          message={t('queue.empty.message')}
        />
      )}
      {loadState === 'failed' && (
        <EmptyState
          icon="alert-circle-outline"
          title={t('queue.loadFailed.title')}
          message={t('queue.loadFailed.message')}
          action={{ label: t('common.retry'), onPress: reloadQueue }}
        />
      )}
    </ScreenScrollView>
  );
}

export function SendQueueScreen(): ReactNode {
  const services = useSendQueue((state) => state.services);
  return (
    <ScreenFrame>
      {services.length > 0 ? <QueuedServiceList services={services} /> : <EmptyQueue />}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { ...readableColumn, paddingBottom: spacing.xl },
  entry: { paddingTop: spacing.md },
});
