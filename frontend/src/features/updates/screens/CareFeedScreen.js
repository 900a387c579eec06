import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { ActionButton } from '../../../common/components/ActionButton';
import { AppText } from '../../../common/components/AppText';
import { Card } from '../../../common/components/Card';
import { CardList } from '../../../common/components/CardList';
import { EmptyView } from '../../../common/components/EmptyView';
import { InfoRow } from '../../../common/components/InfoRow';
import { Notice } from '../../../common/components/Notice';
import { ScreenFrame } from '../../../common/components/ScreenFrame';
import { clockTime, dayName } from '../../../common/utils/words';
import { selectProfile } from '../../../redux/sessionSlice';
import { PrivatePhoto } from '../../media/components/PrivatePhoto';
import { useCareFeed } from '../hooks/useCareFeed';

const WHAT_COMES = 'Naps, meals and photos show here as they are posted.';

function Entry({ entry, feed }) {
  const { icon, tone, title, detail, text, media_key, date, time } = entry;
  const day = date === feed.date ? '' : `${dayName(date, 'MMM d')}, `;
  return (
    <Card>
      <InfoRow icon={icon} tone={tone} title={title} detail={detail}>
        <AppText variant="note">{day + clockTime(time)}</AppText>
      </InfoRow>
      {media_key && <PrivatePhoto mediaKey={media_key} label={`Photo of ${feed.child_name}`} />}
      {text && <AppText selectable>{text}</AppText>}
    </Card>
  );
}

function FeedHeader({ feed, entries }) {
  const isOnlyDropOff = entries?.length === 1 && !entries[0].type;
  return (
    <>
      <View>
        <AppText variant="title">
          {feed.child_name ? `${feed.child_name}’s day` : 'Day of care'}
        </AppText>
        <AppText variant="note">{dayName(feed.date, 'EEEE, MMMM d')}</AppText>
      </View>
      {isOnlyDropOff && <Notice>{WHAT_COMES}</Notice>}
    </>
  );
}

export function CareFeedScreen({ navigation, route }) {
  const { bookingId } = route.params;
  const isStaff = useSelector(selectProfile)?.role === 'staff';
  const { query, entries, feed } = useCareFeed(bookingId);

  return (
    <ScreenFrame
      scrolls={false}
      footer={
        isStaff && (
          <ActionButton
            title="Post update"
            icon="create-outline"
            onPress={() => navigation.navigate('PostUpdate', { bookingId })}
          />
        )
      }
    >
      <CardList
        query={query}
        rows={entries}
        renderRow={(entry) => <Entry entry={entry} feed={feed} />}
        getItemType={(entry) => (entry.media_key ? 'photo' : 'text')}
        header={feed && <FeedHeader feed={feed} entries={entries} />}
        empty={
          <EmptyView icon="heart-outline" title="No updates yet">
            {WHAT_COMES}
          </EmptyView>
        }
      />
    </ScreenFrame>
  );
}
