import { useLayoutEffect, useMemo, useRef } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { OFFLINE } from '../../../api/failures';
import { useLoadedRows } from '../../../common/components/CardList';
import { EmptyView } from '../../../common/components/EmptyView';
import { FailureNotice } from '../../../common/components/Notice';
import { QueryState, Spinner } from '../../../common/components/QueryState';
import { ScreenFrame } from '../../../common/components/ScreenFrame';
import { SPACE } from '../../../constants/theme';
import { selectProfile } from '../../../redux/sessionSlice';
import { useMessagesInfiniteQuery } from '../api/messagesApi';
import { Bubble } from '../components/Bubble';
import { Composer } from '../components/Composer';
import { useReadReceipt } from '../hooks/useReadReceipt';

/** Takes `title`, and from a parent `centerId` or from staff `parentId`. */
export function ConversationScreen({ navigation, route }) {
  const { centerId, parentId, title } = route.params;
  const thread = useMemo(
    () => (centerId ? { center_id: centerId } : { parent_id: parentId }),
    [centerId, parentId],
  );
  const me = useSelector(selectProfile);
  const list = useRef(null);
  const query = useMessagesInfiniteQuery(thread);
  const messages = useLoadedRows(query.currentData);
  const isOurs = ({ sender_id, parent_id }) => (sender_id === parent_id) === (me.role === 'parent');
  const failure =
    messages && query.error?.code !== OFFLINE.code && !query.isFetching && query.error;

  useLayoutEffect(() => navigation.setOptions({ title }), [navigation, title]);
  useReadReceipt(messages?.find((message) => !isOurs(message) && !message.read_at));

  if (query.error?.status === 404) {
    return (
      <ScreenFrame>
        <EmptyView icon="chatbubbles-outline" tone="neutral" title="Messages are closed">
          {`${title} can no longer be reached in this app.`}
        </EmptyView>
      </ScreenFrame>
    );
  }

  const showLatest = () => list.current?.scrollToOffset({ offset: 0 });
  return (
    <ScreenFrame scrolls={false} footer={<Composer thread={thread} onSent={showLatest} />}>
      <FailureNotice error={failure} onRetry={query.refetch} />
      {!messages && <QueryState query={query} />}
      {messages?.length === 0 && (
        <EmptyView icon="chatbubbles-outline" title="Say hello">
          {centerId
            ? 'Staff answer here when they can. For anything urgent, call the center.'
            : `${title} gets your message in the app.`}
        </EmptyView>
      )}
      {messages?.length > 0 && (
        // Inverted, so that it rests on the latest message when the keyboard or an older page comes.
        <FlatList
          ref={list}
          inverted
          data={messages}
          renderItem={({ item, index }) => (
            <Bubble
              message={item}
              earlier={messages[index + 1]}
              isOurs={isOurs(item)}
              author={item.sender_id === me.id ? 'You' : item.sender_name}
            />
          )}
          onEndReached={() => query.hasNextPage && !query.isFetching && query.fetchNextPage()}
          ListFooterComponent={query.isFetchingNextPage ? <Spinner /> : null}
          keyboardShouldPersistTaps="handled"
          tabIndex={0}
          contentContainerStyle={styles.content}
        />
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ content: { padding: SPACE.lg } });
