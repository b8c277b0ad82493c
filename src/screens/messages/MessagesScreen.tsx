import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type FlatList, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView, useKeyboardState } from 'react-native-keyboard-controller';

import { MessageComposer } from '../../components/messages/MessageComposer';
import { MessageList } from '../../components/messages/MessageList';
import { ThreadSkeleton } from '../../components/messages/ThreadSkeleton';
import { ThreadSubject } from '../../components/messages/ThreadSubject';
import { useReadMarking } from '../../components/messages/useReadMarking';
import { QueryContent } from '../../components/query/QueryContent';
import { EmptyState } from '../../components/ui/EmptyState';
import { IconButton } from '../../components/ui/IconButton';
import { ScreenBackground } from '../../components/ui/ScreenBackground';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { useScreenInsets } from '../../components/ui/useScreenInsets';
import { useIsApproverMode } from '../../hooks/accountQueries';
import { useMessagesQuery } from '../../hooks/messageQueries';
import { usePlanQuery } from '../../hooks/planQueries';
import type { Message } from '../../types/api';
import type { RootScreenProps } from '../../types/navigation';

const COMPOSER_PADDING_PX = 12;

export function MessagesScreen({ navigation, route }: RootScreenProps<'Messages'>): ReactElement {
  const { planId } = route.params;
  const { t } = useTranslation();
  const { bottomPx } = useScreenInsets();
  // A small phone has no room for the plan above the keyboard and a full composer.
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const isApproverMode = useIsApproverMode();
  const plan = usePlanQuery(planId).data;
  const messagesQuery = useMessagesQuery(planId);
  const listRef = useRef<FlatList<Message>>(null);
  useReadMarking(planId, messagesQuery);

  function renderThread(messages: Message[]): ReactElement {
    if (messages.length === 0) {
      return (
        <ScrollView contentContainerClassName="grow justify-center">
          <EmptyState
            icon="chatbubbles-outline"
            title={t('messages.empty.title')}
            message={isApproverMode ? t('messages.empty.approver') : t('messages.empty.pilot')}
          />
        </ScrollView>
      );
    }
    return (
      // The bubbles scroll up to the subject bar, behind any banner.
      <View className="-z-10 -mx-5 -mt-2 flex-1">
        <MessageList ref={listRef} query={messagesQuery} />
      </View>
    );
  }

  return (
    <ScreenBackground>
      <KeyboardAvoidingView
        behavior="padding"
        // The keyboard covers the home indicator's inset.
        keyboardVerticalOffset={COMPOSER_PADDING_PX - bottomPx}
        style={StyleSheet.absoluteFill}
      >
        <ScreenHeader
          title={t('messages.title')}
          headerAction={
            <IconButton
              icon="refresh"
              accessibilityLabel={t('messages.refresh')}
              isDisabled={messagesQuery.isFetching}
              onPress={() => void messagesQuery.refetch()}
            />
          }
        />
        {plan && !isKeyboardVisible && (
          <ThreadSubject
            plan={plan}
            onPress={() => navigation.popTo(isApproverMode ? 'PlanReview' : 'Plan', { planId })}
          />
        )}
        <View className="flex-1 overflow-hidden px-5 pt-2">
          <QueryContent
            query={messagesQuery}
            skeleton={<ThreadSkeleton />}
            offlineMessage={t('messages.offline')}
          >
            {renderThread}
          </QueryContent>
        </View>
        <View
          className="border-t border-border bg-backgroundDeep px-5"
          style={{ paddingTop: COMPOSER_PADDING_PX, paddingBottom: bottomPx }}
        >
          <MessageComposer
            planId={planId}
            onSent={() => listRef.current?.scrollToOffset({ offset: 0, animated: false })}
          />
        </View>
      </KeyboardAvoidingView>
    </ScreenBackground>
  );
}
