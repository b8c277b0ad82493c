import { FlashList } from '@shopify/flash-list';
import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { ListGroupItem } from '../ui/ListGroupItem';
import { useHeaderScrollProps } from '../ui/ScreenFrame';
import { Section } from '../ui/Section';
import { useRefreshControl } from '../ui/useRefreshControl';
import { useScreenInsets } from '../ui/useScreenInsets';
import { hasLostAccess, QueryContent } from './QueryContent';
import type { QueryStatus } from './StaleDataBanner';

export interface ListSection<Item> {
  key: string;
  title: string;
  items: Item[];
  /** True when the rows share one card. Otherwise each row is a card. */
  isGrouped?: boolean;
  renderRow: (item: Item) => ReactElement;
}

interface SectionRow<Item> {
  section: ListSection<Item>;
  item: Item;
  itemIndex: number;
}

interface SectionedListProps<Item> {
  query: QueryStatus & { data: unknown };
  /** A section without items is omitted. */
  sections: ListSection<Item>[];
  skeleton?: ReactElement;
  /** The header and the footer show only with the query's data. */
  header?: ReactNode;
  footer?: ReactNode;
}

function renderSectionRow<Item>({
  item: row,
  index,
}: {
  item: SectionRow<Item>;
  index: number;
}): ReactElement {
  const { section, item, itemIndex } = row;
  const content = section.isGrouped ? (
    <ListGroupItem isFirst={itemIndex === 0} isLast={itemIndex === section.items.length - 1}>
      {section.renderRow(item)}
    </ListGroupItem>
  ) : (
    section.renderRow(item)
  );

  if (itemIndex > 0)
    return <View className={clsx('px-5', !section.isGrouped && 'pt-3')}>{content}</View>;
  return (
    <View className={clsx('px-5', index > 0 && 'pt-4')}>
      <Section title={section.title}>{content}</Section>
    </View>
  );
}

/** A virtualized list of a query that is loaded whole, in titled sections, with every state. */
export function SectionedList<Item extends { id: string }>({
  query,
  sections,
  skeleton,
  header,
  footer,
}: SectionedListProps<Item>): ReactElement {
  const { bottomPx } = useScreenInsets();
  const scrollProps = useHeaderScrollProps();
  const refreshControl = useRefreshControl(query.refetch);
  const hasData = query.data !== undefined && !hasLostAccess(query.error);
  const rows = sections.flatMap((section) =>
    section.items.map((item, itemIndex) => ({ section, item, itemIndex })),
  );

  return (
    <FlashList
      {...scrollProps}
      data={hasData ? rows : []}
      keyExtractor={({ item }) => item.id}
      getItemType={({ section }) => section.key}
      renderItem={renderSectionRow}
      // A list also captures the taps in a dialog that one of its rows renders.
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      ListHeaderComponent={
        <View className="gap-4 px-5">
          <QueryContent query={query} skeleton={skeleton}>
            {() => <View>{header}</View>}
          </QueryContent>
        </View>
      }
      ListFooterComponent={
        <View className="px-5 pt-3" style={{ paddingBottom: bottomPx }}>
          {hasData && footer}
        </View>
      }
    />
  );
}
