import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { QueryContent } from '../query/QueryContent';
import { ListSkeleton } from '../ui/ListSkeleton';
import { Skeleton } from '../ui/Skeleton';
import { Text } from '../ui/Text';
import { useRefreshControl } from '../ui/useRefreshControl';
import { useScreenInsets } from '../ui/useScreenInsets';
import type { LiveItem } from './liveItems';
import type { LiveItemsQuery } from './useLiveItems';

interface LiveListProps {
  query: LiveItemsQuery;
  items: LiveItem[];
  emptyState: ReactNode;
  renderCard: (item: LiveItem) => ReactElement;
}

export function LiveList({ query, items, emptyState, renderCard }: LiveListProps): ReactElement {
  const { t } = useTranslation();
  const { aboveTabBarPx } = useScreenInsets();
  const refreshControl = useRefreshControl(query.refetch);
  const skeleton = (
    <>
      <Skeleton className="h-48 rounded-card" />
      <ListSkeleton rowCount={3} />
    </>
  );

  return (
    <FlashList
      data={items}
      keyExtractor={({ id }) => id}
      getItemType={({ type }) => type}
      renderItem={({ item, index }) => (
        <View className="gap-2 px-5 pb-2.5">
          {item.group !== items[index - 1]?.group && (
            <Text
              role="heading"
              variant="label"
              color={item.group === 'unacknowledged' ? 'prohibitedLight' : 'textTertiary'}
              className={index > 0 ? 'mt-2' : undefined}
            >
              {t(`live.groups.${item.group}`)}
            </Text>
          )}
          {renderCard(item)}
        </View>
      )}
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      ListHeaderComponent={
        <View className="gap-3.5 px-5 pt-2">
          <QueryContent query={query} skeleton={skeleton}>
            {() => items.length === 0 && emptyState}
          </QueryContent>
          {/* Adds one gap below a header that has content. */}
          <View />
        </View>
      }
      ListFooterComponent={<View style={{ height: aboveTabBarPx }} />}
    />
  );
}
