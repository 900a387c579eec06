import { View } from 'react-native';
import { AppText } from '../../../common/components/AppText';
import { Card } from '../../../common/components/Card';
import { IconBadge } from '../../../common/components/Icon';
import { StatusPill } from '../../../common/components/StatusPill';
import { pastMoment } from '../../../common/utils/moments';
import { COLORS, LAYOUT } from '../../../constants/theme';

export function ThreadCard({ thread, isStaff, onPress }) {
  const { last_message, unread } = thread;
  const isOurs = last_message.from_parent !== isStaff;
  return (
    <Card onPress={onPress} style={LAYOUT.row}>
      <IconBadge name={isStaff ? 'person' : 'business'} />
      <View style={[LAYOUT.fill, LAYOUT.tight]}>
        <View style={LAYOUT.row}>
          <AppText variant="strong" numberOfLines={1} style={LAYOUT.fill}>
            {isStaff ? thread.parent_name : thread.center_name}
          </AppText>
          <AppText variant="caption">{pastMoment(last_message.created_at)}</AppText>
        </View>
        <View style={LAYOUT.row}>
          <View style={LAYOUT.fill}>
            <AppText variant="note" color={unread > 0 && COLORS.body} numberOfLines={2}>
              {isOurs ? `You: ${last_message.preview}` : last_message.preview}
            </AppText>
          </View>
          {unread > 0 && <StatusPill label={`${unread} new`} />}
        </View>
      </View>
    </Card>
  );
}
