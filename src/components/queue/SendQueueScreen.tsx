import { FlashList } from '@shopify/flash-list';
import { partition } from 'es-toolkit/array';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { LoadingState } from '@/components/LoadingState';
import { readableColumn } from '@/components/readableColumn';
import { ScreenFrame } from '@/components/ScreenFrame';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { ScreenTitle } from '@/components/ScreenTitle';
import { SectionLabel } from '@/components/SectionLabel';
import type { ServiceRecord } from '@/db/serviceRecord';
import { useHomes, useUserRuntime } from '@/startup/runtimeHooks';
import { spacing } from '@/theme';
import { FormerHomeDraftCard } from './FormerHomeDraftCard';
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
  const [waiting, blocked] = partition(
    services,
    ({ status }) => status === 'to_send' || status === 'sending',
  );

  const retryButton = (
    <Button
      variant="tonal"
      icon="refresh-outline"
      label={t('queue.retryNow')}
      disabled={waiting.length === 0}
      onPress={() => worker.run({ skipBackoff: true })}
    />
  );

  function renderEntry(entry: QueueEntry): ReactNode {
    if (typeof entry === 'string') {
      return <SectionLabel>{t(`queue.sections.${entry}`)}</SectionLabel>;
    }
    return entry.status === 'draft' ? (
      <FormerHomeDraftCard draft={entry} />
    ) : (
      <QueueCard service={entry} />
    );
  }

  return (
    <FlashList
      data={[...createSection('needsYou', blocked), ...createSection('waiting', waiting)]}
      renderItem={({ item }) => <View style={styles.entry}>{renderEntry(item)}</View>}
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
  const homeIds = useHomes().map(({ id }) => id);
  const services = useSendQueue(
    useShallow((state) => [
      ...state.services,
      ...state.drafts.filter(({ homeId }) => !homeIds.includes(homeId)),
    ]),
  );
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
