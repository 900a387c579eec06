import { useSelector } from 'react-redux';
import { CardList, useLoadedRows } from '../../../common/components/CardList';
import { EmptyView } from '../../../common/components/EmptyView';
import { ScreenFrame } from '../../../common/components/ScreenFrame';
import { selectProfile } from '../../../redux/sessionSlice';
import { useThreadsInfiniteQuery } from '../api/messagesApi';
import { ThreadCard } from '../components/ThreadCard';
import { conversationOf } from '../conversations';

export function ThreadsScreen({ navigation }) {
  const isStaff = useSelector(selectProfile).role === 'staff';
  const query = useThreadsInfiniteQuery();
  const findCenter = { title: 'Find a center', onPress: () => navigation.navigate('Home') };

  return (
    <ScreenFrame scrolls={false}>
      <CardList
        query={query}
        rows={useLoadedRows(query.data)}
        keyExtractor={(thread) => thread.center_id + thread.parent_id}
        renderRow={(thread) => (
          <ThreadCard
            thread={thread}
            isStaff={isStaff}
            onPress={() => navigation.navigate('Conversation', conversationOf(thread, isStaff))}
          />
        )}
        empty={
          <EmptyView
            icon="chatbubbles-outline"
            title="No messages yet"
            action={isStaff ? undefined : findCenter}
          >
            {isStaff
              ? 'When a parent writes to your center, it shows here.'
              : 'To ask a center something, open it or one of your bookings and tap Message.'}
          </EmptyView>
        }
      />
    </ScreenFrame>
  );
}
