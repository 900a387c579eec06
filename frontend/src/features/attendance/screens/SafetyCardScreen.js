import { useState } from 'react';
import { View } from 'react-native';
import { ageInMonths } from '#rules/age';
import { OFFLINE } from '../../../api/failures';
import { ActionButton } from '../../../common/components/ActionButton';
import { AppText } from '../../../common/components/AppText';
import { Card } from '../../../common/components/Card';
import { InfoRow } from '../../../common/components/InfoRow';
import { FailureNotice, Notice } from '../../../common/components/Notice';
import { ScreenFrame, WaitingScreen } from '../../../common/components/ScreenFrame';
import { ageName, clockTime, counted, dayName, timeRange } from '../../../common/utils/words';
import { LAYOUT } from '../../../constants/theme';
import { ChildAvatar } from '../../media/components/ChildAvatar';
import { KEPT_FRESH, useSafetyCardQuery } from '../api/frontDeskApi';
import { HandoverControls } from '../components/HandoverControls';
import { HealthCard } from '../components/HealthCard';
import { PeopleCard } from '../components/PeopleCard';
import { StayPills } from '../components/StayPills';
import { describeHandover } from '../utils/handoverWords';

const PORTRAIT = 88;

function earliness(minutes) {
  const hours = minutes >= 60 ? counted(Math.floor(minutes / 60), 'hour') : '';
  return `${hours} ${minutes % 60 ? counted(minutes % 60, 'minute') : ''}`.trim();
}

function Identity({ card: { booking, child, parent_name } }) {
  const age = child ? `${ageName(ageInMonths(child.birth_date, booking.date))} · ` : '';
  return (
    <Card>
      <View style={LAYOUT.row}>
        <ChildAvatar child={child ?? { name: booking.child_name }} size={PORTRAIT} />
        <View style={LAYOUT.fill}>
          <AppText variant="title">{booking.child_name}</AppText>
          <AppText variant="note">{age + booking.room_name}</AppText>
          <AppText variant="note">
            {dayName(booking.date)},{' '}
            {timeRange(booking.start_time, booking.end_time, { brief: true })}
          </AppText>
          <AppText variant="note">Parent: {parent_name}</AppText>
        </View>
      </View>
      <StayPills stay={booking} />
    </Card>
  );
}

function Links({ booking, navigation }) {
  const { id: bookingId, enrollment_id: enrollmentId, parent_id: parentId, parent_name } = booking;
  return (
    <Card>
      {booking.checked_in_at && (
        <InfoRow
          icon="heart-outline"
          title="Care feed"
          detail="Read and post updates"
          onPress={() => navigation.navigate('CareFeed', { bookingId })}
        />
      )}
      {enrollmentId && (
        <InfoRow
          icon="document-text-outline"
          title="Enrollment form"
          detail={
            booking.enrollment_status === 'accepted' ? 'Accepted' : 'Waiting for you to accept it'
          }
          onPress={() => navigation.navigate('EnrollmentReview', { enrollmentId })}
        />
      )}
      <InfoRow
        icon="chatbubble-outline"
        title="Message the parent"
        onPress={() => navigation.navigate('Conversation', { parentId, title: parent_name })}
      />
    </Card>
  );
}

function HandoverRecord({ handovers }) {
  if (handovers.length === 0) return null;
  return (
    <Card title="Handovers">
      {handovers.map((handover) => (
        <InfoRow key={handover.kind} {...describeHandover(handover)}>
          <AppText variant="note">{clockTime(handover.time)}</AppText>
        </InfoRow>
      ))}
    </Card>
  );
}

export function SafetyCardScreen({ navigation, route }) {
  const { bookingId, qrToken } = route.params;
  const query = useSafetyCardQuery(bookingId, KEPT_FRESH);
  // One visit makes one handover, so that a second tap cannot undo the first.
  const [done, setDone] = useState(null);
  const card = query.currentData;
  if (!card) return <WaitingScreen query={query} />;

  const { booking, child } = card;
  const action = booking.present ? 'check-out' : 'check-in';
  const footer = done ? (
    <>
      <Notice
        tone="success"
        title={`${booking.child_name} is checked ${done === 'check-in' ? 'in' : 'out'}.`}
      />
      <ActionButton title="Done" variant="outline" onPress={() => navigation.goBack()} />
    </>
  ) : (
    child && (
      <HandoverControls
        key={action}
        card={card}
        action={action}
        qrToken={qrToken}
        onDone={setDone}
      />
    )
  );

  return (
    <ScreenFrame footer={footer}>
      {query.error?.code !== OFFLINE.code && (
        <FailureNotice error={query.error} onRetry={query.refetch} />
      )}
      <Identity card={card} />
      {booking.minutes_early > 0 && (
        <Notice tone="warning" title={`Early by ${earliness(booking.minutes_early)}`}>
          Booked from {clockTime(booking.start_time)}. Check in only if the room can take them now.
        </Notice>
      )}
      {child ? (
        <>
          <HealthCard child={child} hasAllergies={booking.has_allergies} />
          <PeopleCard title="Emergency contacts" people={child.emergency_contacts} />
          <PeopleCard
            title="May collect"
            people={[{ name: card.parent_name, relation: 'Parent' }, ...card.pickup_persons]}
          />
        </>
      ) : (
        <Notice tone="neutral" icon="lock-closed-outline">
          Safety information shows only while a child is expected today or is here.
        </Notice>
      )}
      <HandoverRecord handovers={card.handovers} />
      <Links booking={booking} navigation={navigation} />
    </ScreenFrame>
  );
}
