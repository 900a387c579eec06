import { useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../common/components/AppText';
import { Card } from '../../../common/components/Card';
import { CardList, useLoadedRows } from '../../../common/components/CardList';
import { EmptyView } from '../../../common/components/EmptyView';
import { InfoRow } from '../../../common/components/InfoRow';
import { ScreenFrame } from '../../../common/components/ScreenFrame';
import { StatusPill } from '../../../common/components/StatusPill';
import { pastMoment } from '../../../common/utils/moments';
import { LAYOUT } from '../../../constants/theme';
import { useMarkSeenMutation, useNoticesInfiniteQuery } from '../api/noticesApi';
import { destinationOf, wordsOf } from '../notices';

const MARKED_AT_ONCE = 200;

/** A day's run of care updates, or a center's run of messages, reads as its latest. */
const repeats = (notice, later) =>
  ['kind', 'booking_id', 'center_id'].every((field) => notice[field] === later?.[field]);

function NoticeRow({ notice, isNew, onPress }) {
  const { icon, tone, title, body } = wordsOf(notice);
  return (
    <Card onPress={onPress}>
      <InfoRow icon={icon} tone={tone} title={title} detail={body}>
        <View style={styles.end}>
          <AppText variant="caption">{pastMoment(notice.due_at)}</AppText>
          {isNew && <StatusPill label="New" />}
        </View>
      </InfoRow>
    </Card>
  );
}

export function RecentNoticesScreen({ navigation }) {
  const query = useNoticesInfiniteQuery();
  const notices = useLoadedRows(query.data);
  const rows = useMemo(
    () => notices?.filter((notice, at) => !repeats(notice, notices[at - 1])),
    [notices],
  );
  const [markSeen] = useMarkSeenMutation();
  // They count as seen at once, and keep their mark for this visit.
  const [newIds, setNewIds] = useState([]);

  useEffect(() => {
    const ids = notices?.filter(({ seen }) => !seen).map(({ id }) => id) ?? [];
    if (ids.length === 0) return;
    setNewIds((earlier) => [...earlier, ...ids]);
    markSeen(ids.slice(0, MARKED_AT_ONCE));
  }, [notices, markSeen]);

  return (
    <ScreenFrame scrolls={false}>
      <CardList
        query={query}
        rows={rows}
        keyExtractor={({ id }) => String(id)}
        renderRow={(notice) => (
          <NoticeRow
            notice={notice}
            isNew={newIds.includes(notice.id)}
            onPress={() => navigation.navigate(...destinationOf(notice))}
          />
        )}
        empty={
          <EmptyView icon="notifications-outline" title="Nothing yet">
            Once you book, its confirmation and reminders show here.
          </EmptyView>
        }
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ end: { ...LAYOUT.tight, alignItems: 'flex-end' } });
