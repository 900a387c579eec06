import { ActionButton } from '../../../common/components/ActionButton';
import { Card } from '../../../common/components/Card';
import { InfoRow } from '../../../common/components/InfoRow';
import { FailureNotice, Notice } from '../../../common/components/Notice';
import { ScreenFrame, WaitingScreen } from '../../../common/components/ScreenFrame';
import { StatusPill } from '../../../common/components/StatusPill';
import { useIsOnline } from '../../../common/hooks/useIsOnline';
import { useAcceptEnrollmentMutation, useSignedEnrollmentQuery } from '../api/frontDeskApi';
import { PeopleCard } from '../components/PeopleCard';

const CONSENT_NAMES = {
  emergency_treatment: 'Emergency treatment',
  photos: 'Photos',
  outings: 'Outings',
};

const YES = { label: 'Yes', icon: 'checkmark', tone: 'success' };
const NO = { label: 'No', icon: 'close', tone: 'warning' };

export function EnrollmentReviewScreen({ route }) {
  const isOnline = useIsOnline();
  const query = useSignedEnrollmentQuery(route.params.enrollmentId);
  const [accept, { error }] = useAcceptEnrollmentMutation();
  const enrollment = query.currentData;
  if (!enrollment) return <WaitingScreen query={query} />;

  const footer =
    enrollment.status === 'accepted' ? (
      <Notice tone="success" title="Accepted" />
    ) : (
      <>
        <FailureNotice error={error} />
        <ActionButton
          title="Accept enrollment"
          disabled={!isOnline}
          onPress={() => accept(enrollment)}
        />
      </>
    );

  return (
    <ScreenFrame footer={footer}>
      <Card title={enrollment.child_name}>
        <InfoRow
          icon="create-outline"
          title={`Signed by ${enrollment.signed_name}`}
          detail={`Parent: ${enrollment.parent_name}`}
        />
      </Card>
      <Card title="Consents">
        {Object.entries(CONSENT_NAMES).map(([consent, name]) => (
          <InfoRow key={consent} title={name}>
            <StatusPill {...(enrollment.consents[consent] ? YES : NO)} />
          </InfoRow>
        ))}
      </Card>
      <PeopleCard title="Pickup persons" people={enrollment.pickup_persons} />
    </ScreenFrame>
  );
}
