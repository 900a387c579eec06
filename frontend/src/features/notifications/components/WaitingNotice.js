import { useNavigation } from '@react-navigation/native';
import { useLoadedRows } from '../../../common/components/CardList';
import { useMarkSeenMutation, useNoticesInfiniteQuery } from '../api/noticesApi';
import { destinationOf, isPressing } from '../notices';
import { NoticePrompt } from './NoticePrompt';

/** The latest reminder or cancellation that has not been seen, such as one from overnight. */
export function WaitingNotice() {
  const navigation = useNavigation();
  const [markSeen] = useMarkSeenMutation();
  const notices = useLoadedRows(useNoticesInfiniteQuery().data) ?? [];
  const waiting = notices.filter(
    (notice) => !notice.seen && notice.is_current && isPressing(notice),
  );
  const [notice] = waiting;
  if (!notice) return null;

  const dismiss = () =>
    markSeen(
      waiting.filter(({ booking_id }) => booking_id === notice.booking_id).map(({ id }) => id),
    );

  function open() {
    dismiss();
    navigation.navigate(...destinationOf(notice));
  }

  return <NoticePrompt notice={notice} onOpen={open} onDismiss={dismiss} />;
}
