import { useState } from 'react';
import { useSelector } from 'react-redux';
import { ActionButton } from '../../../common/components/ActionButton';
import { AppText } from '../../../common/components/AppText';
import { Card } from '../../../common/components/Card';
import { ConfirmDialog } from '../../../common/components/ConfirmDialog';
import { FailureNotice, Notice } from '../../../common/components/Notice';
import { ScreenFrame, WaitingScreen } from '../../../common/components/ScreenFrame';
import { useIsOnline } from '../../../common/hooks/useIsOnline';
import { counted } from '../../../common/utils/words';
import { selectProfile } from '../../../redux/sessionSlice';
import { useDeleteAccountMutation, useDeletionPlanQuery } from '../api/deletionApi';
import { BookingFates } from '../components/BookingFates';

const CONSEQUENCES = {
  parent: [
    'You are signed out everywhere at once, and your saved cards are removed.',
    'Within 30 days we erase your name and e-mail address, your children’s profiles, contacts, enrollments, care updates and photos, and your messages.',
    'Payment records are kept as the law requires, with nothing about your children.',
  ],
  staff: [
    'You are signed out everywhere at once. To come back you need a new invite code.',
    'Within 30 days we erase your e-mail address and settings.',
    'The updates, messages and handovers that you recorded stay with the center and its families, under your name.',
  ],
};

export function DeleteAccountScreen() {
  const { role } = useSelector(selectProfile);
  const isOnline = useIsOnline();
  const query = useDeletionPlanQuery();
  const [deleteAccount, { error }] = useDeleteAccountMutation();
  // The bookings that were listed as forfeited when the question was asked.
  const [forfeits, setForfeits] = useState(null);
  if (!query.data) return <WaitingScreen query={query} />;

  const { refusal, bookings } = query.data;
  const ask = () =>
    setForfeits(bookings.filter(({ fate }) => fate === 'forfeited').map(({ id }) => id));
  const loss =
    forfeits?.length > 0
      ? ` You lose what you paid for ${counted(forfeits.length, 'booking')}.`
      : '';

  return (
    <ScreenFrame
      footer={
        <>
          {!refusal && <FailureNotice error={error} />}
          <ActionButton
            title="Delete my account"
            tone="danger"
            disabled={Boolean(refusal) || !isOnline}
            onPress={ask}
          />
        </>
      }
    >
      {refusal ? (
        <Notice tone="warning" title="Not while a child is in care">
          {refusal}
        </Notice>
      ) : (
        <BookingFates bookings={bookings} />
      )}
      <Card title="What happens to your data">
        {CONSEQUENCES[role].map((line) => (
          <AppText key={line}>{line}</AppText>
        ))}
      </Card>
      {forfeits && (
        <ConfirmDialog
          title="Delete your account?"
          message={`This cannot be undone.${loss}`}
          confirmTitle="Delete for good"
          keepTitle="Keep my account"
          // A refusal closes the dialog too, to show the list as it now stands.
          onConfirm={async () => void (await deleteAccount(forfeits))}
          onClose={() => setForfeits(null)}
        />
      )}
    </ScreenFrame>
  );
}
