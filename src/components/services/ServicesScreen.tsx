import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ServiceListRow } from '@/db/serviceListRepository';
import { useFormatters } from '@/i18n/useFormatters';
import { useCurrentHome, useRuleSet } from '@/startup/runtimeHooks';
import { useNow } from '@/startup/useNow';
import { spacing } from '@/theme';
import { Button } from '../Button';
import { CardListItem } from '../CardListItem';
import { readableColumn } from '../readableColumn';
import { ScreenFrame } from '../ScreenFrame';
import { ScreenTitle } from '../ScreenTitle';
import { ContinueDraftBar } from '../shell/ContinueDraftBar';
import { CurrentHomeLabel } from '../shell/CurrentHomeLabel';
import { useRefreshControl } from '../shell/useRefreshControl';
import { OfficeListStatus } from './OfficeListStatus';
import { ServiceFilterChips } from './ServiceFilterChips';
import { ServiceListItem } from './ServiceListItem';
import { ServiceListPlaceholder } from './ServiceListPlaceholder';
import { ServiceSearchField } from './ServiceSearchField';
import { useNewServiceAction } from './useNewServiceAction';
import { useServiceList } from './useServiceList';

export function ServicesScreen(): ReactNode {
  const { t } = useTranslation();
  const home = useCurrentHome();
  const { formatRecentTime } = useFormatters(useRuleSet(home.id).timeZone);
  const now = useNow();
  const list = useServiceList();
  const { rows, search, filter } = list;
  const newServiceAction = useNewServiceAction();
  const refreshControl = useRefreshControl(list.refreshOffice);
  const listRef = useRef<FlashListRef<ServiceListRow>>(null);

  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToTop();
  }, [search, filter]);

  return (
    <ScreenFrame>
      <View style={styles.header}>
        <ScreenTitle title={t('shell.tabs.services')} action={<Button {...newServiceAction} />} />
        <CurrentHomeLabel />
        <ServiceSearchField value={search} onChange={list.setSearch} />
      </View>
      <ServiceFilterChips selectedFilter={filter} onToggle={list.toggleFilter} />
      <FlashList
        ref={listRef}
        data={rows}
        keyExtractor={(row) => row.id}
        refreshControl={refreshControl}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        // By default a row that is added at the top stays scrolled out of view.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
        onEndReached={list.loadNextPage}
        renderItem={({ item: row, index }) => (
          <CardListItem isFirst={index === 0} isLast={index === rows.length - 1}>
            <ServiceListItem row={row} updatedText={formatRecentTime(row.updatedAt, now)} />
          </CardListItem>
        )}
        ListEmptyComponent={<ServiceListPlaceholder list={list} />}
        ListFooterComponent={rows.length > 0 ? <OfficeListStatus list={list} /> : null}
      />
      <ContinueDraftBar />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  header: { ...readableColumn, gap: 10 },
  content: { ...readableColumn, flexGrow: 1, paddingBottom: spacing.xl },
});
