import { FlashList } from '@shopify/flash-list';
import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { COLORS } from '../../constants/theme';
import { ListGroupItem } from '../ui/ListGroupItem';
import { useHeaderScrollProps } from '../ui/ScreenFrame';
import { type RefreshHandler, useRefreshControl } from '../ui/useRefreshControl';
import { useScreenInsets } from '../ui/useScreenInsets';
import { hasLostAccess, QueryContent } from './QueryContent';
import { type QueryStatus, StaleDataBanner } from './StaleDataBanner';

/** The part of an infinite query that a list reads. */
export interface PagedQuery<Item> extends QueryStatus {
  data: Item[] | undefined;
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage: () => Promise<unknown>;
}

interface PagedListProps<Item> {
  query: PagedQuery<Item>;
  /** Scrolls with the list and shows in every state. */
  header?: ReactNode;
  emptyState: ReactNode;
  offlineMessage?: string;
  renderRow: (item: Item) => ReactElement;
  /** Consecutive items with the same key share a card. By default all do. */
  getGroupKey?: (item: Item) => string;
  renderGroupHeader?: (firstItem: Item) => ReactElement;
  /** Keeps the visible rows still when rows are added or removed above them. */
  keepsVisibleRows?: boolean;
  /** Adds a top margin, because a ChipRow has almost no bottom margin. */
  isBelowChips?: boolean;
  onRefresh?: RefreshHandler;
}

/** A virtualized list of grouped rows with every state. It loads the next page near its end. */
export function PagedList<Item extends { id: string }>({
  query,
  header,
  emptyState,
  offlineMessage,
  renderRow,
  getGroupKey = () => '',
  renderGroupHeader,
  keepsVisibleRows = false,
  isBelowChips = false,
  onRefresh = query.refetch,
}: PagedListProps<Item>): ReactElement {
  const { aboveTabBarPx } = useScreenInsets();
  const scrollProps = useHeaderScrollProps();
  const refreshControl = useRefreshControl(onRefresh);
  const hasData = query.data !== undefined && !hasLostAccess(query.error);
  const items = query.data ?? [];

  function isSameGroup(item: Item, neighbor: Item | undefined): boolean {
    return neighbor !== undefined && getGroupKey(neighbor) === getGroupKey(item);
  }

  function renderItem({ item, index }: { item: Item; index: number }): ReactElement {
    const isFirst = !isSameGroup(item, items[index - 1]);
    return (
      <View className="px-5">
        {isFirst && renderGroupHeader && (
          <View className={index > 0 ? 'mb-2 mt-5' : 'mb-2'}>{renderGroupHeader(item)}</View>
        )}
        <ListGroupItem isFirst={isFirst} isLast={!isSameGroup(item, items[index + 1])}>
          {renderRow(item)}
        </ListGroupItem>
      </View>
    );
  }

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
  }

  return (
    <FlashList
      {...scrollProps}
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={renderItem}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: !keepsVisibleRows }}
      refreshControl={refreshControl}
      onEndReached={loadNextPage}
      ListHeaderComponent={
        <View className={clsx('min-h-3.5 gap-3.5 px-5', isBelowChips && 'pt-2')}>
          {hasData && <StaleDataBanner query={query} offlineMessage={offlineMessage} />}
          {header}
          <QueryContent query={query} hasBanner={false}>
            {() => items.length === 0 && emptyState}
          </QueryContent>
          {/* Adds one gap below a header that has content. */}
          <View />
        </View>
      }
      ListFooterComponent={
        <View className="pt-3" style={{ paddingBottom: aboveTabBarPx }}>
          {query.isFetchingNextPage && <ActivityIndicator color={COLORS.accent} />}
        </View>
      }
    />
  );
}
