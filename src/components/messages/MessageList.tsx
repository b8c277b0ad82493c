import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { isSameDay } from 'date-fns';
import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, FlatList, View } from 'react-native';

import { COLORS } from '../../constants/theme';
import type { Message } from '../../types/api';
import { DayHeading } from '../notifications/DayHeading';
import { TextButton } from '../ui/TextButton';
import { MessageBubble } from './MessageBubble';

/** A new message scrolls into view only while the reader is at the end of the thread. */
const SCROLL_ANCHORING = { minIndexForVisible: 0, autoscrollToTopThreshold: 80 };

interface MessageListProps {
  ref: Ref<FlatList<Message>>;
  query: UseInfiniteQueryResult<Message[]>;
}

export function MessageList({ ref, query }: MessageListProps): ReactElement {
  const { t } = useTranslation();
  const messages = query.data ?? [];

  function renderItem({ item, index }: { item: Message; index: number }): ReactElement {
    const previous = messages[index + 1];
    const isFirstOfDay = previous === undefined || !isSameDay(previous.sentAt, item.sentAt);

    return (
      <View className="px-5">
        {isFirstOfDay && (
          <View className="flex-row items-center gap-3 pt-4">
            <View className="h-px flex-1 bg-border" />
            <DayHeading isoTime={item.sentAt} />
            <View className="h-px flex-1 bg-border" />
          </View>
        )}
        <MessageBubble
          message={item}
          hasSenderLabel={isFirstOfDay || !item.senderId || previous.senderId !== item.senderId}
        />
      </View>
    );
  }

  function loadOlderPage(): void {
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
  }

  return (
    // An inverted list keeps its end in view as the keyboard opens. FlashList 2.0 cannot invert.
    <FlatList
      ref={ref}
      inverted
      data={messages}
      keyExtractor={(message) => message.id}
      renderItem={renderItem}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      onEndReached={loadOlderPage}
      ListHeaderComponent={<View className="h-4" />}
      ListFooterComponent={
        query.hasNextPage ? (
          <View className="min-h-11 justify-center">
            {query.isFetchingNextPage ? (
              <ActivityIndicator aria-label={t('common.loading')} color={COLORS.accent} />
            ) : (
              <TextButton label={t('messages.loadOlder')} onPress={loadOlderPage} />
            )}
          </View>
        ) : null
      }
    />
  );
}
