import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type NativeScrollEvent } from 'react-native';
import { IconButton } from '@/components/ui/icon-button';
import { loadNextPage, PagingStatus } from '@/components/ui/paging-status';
import type { ChatRow } from '@/utils/chat-rows';
import { MessageRow, MessageSeparator } from './message-row';

const SCROLL_ANCHORING = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.3,
  animateAutoScrollToBottom: false,
};

function isFarFromEnd({
  contentOffset,
  contentSize,
  layoutMeasurement,
}: NativeScrollEvent): boolean {
  const distanceToEnd = contentSize.height - layoutMeasurement.height - contentOffset.y;
  return distanceToEnd > layoutMeasurement.height * SCROLL_ANCHORING.autoscrollToBottomThreshold;
}

interface MessageListProps {
  rows: ChatRow[];
  query: UseInfiniteQueryResult;
  neighborName: string;
}

export function MessageList({ rows, query, neighborName }: MessageListProps) {
  const { t } = useTranslation();
  const listRef = useRef<FlashListRef<ChatRow>>(null);
  const [isScrolledUp, setIsScrolledUp] = useState(false);

  const [firstRow] = rows;
  const lastRow = rows.at(-1);
  const sendingMessageId = lastRow?.status === 'sending' ? lastRow.id : null;
  useEffect(() => {
    if (sendingMessageId) listRef.current?.scrollToEnd({ animated: false });
  }, [sendingMessageId]);

  return (
    <View className="flex-1">
      <FlashList
        ref={listRef}
        data={rows}
        keyExtractor={(row) => row.id}
        renderItem={({ item, index }) => (
          <>
            {/* In a short chat, FlashList puts the free space between the header and index 0. */}
            {index === 0 && !query.hasNextPage && <MessageSeparator trailingItem={item} />}
            <MessageRow row={item} neighborName={neighborName} />
            {item.isLast && <View className="h-3" />}
          </>
        )}
        ItemSeparatorComponent={MessageSeparator}
        ListHeaderComponent={
          <>
            <PagingStatus query={query} />
            {firstRow && query.hasNextPage && <MessageSeparator trailingItem={firstRow} />}
          </>
        }

        maintainVisibleContentPosition={SCROLL_ANCHORING}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        onStartReached={() => void loadNextPage(query)}
        onStartReachedThreshold={0.5}
        onScroll={({ nativeEvent }) => setIsScrolledUp(isFarFromEnd(nativeEvent))}
      />
      {isScrolledUp && (
        <IconButton
          icon="chevron-down"
          label={t('chat.jumpToLatest')}
          className="absolute bottom-3 right-4 border border-outline"
          onPress={() => void listRef.current?.scrollToEnd({ animated: false })}
        />
      )}
    </View>
  );
}
