import { Linking } from 'react-native';
import { IconButton } from '../../../common/components/ActionButton';
import { AppText } from '../../../common/components/AppText';
import { Card } from '../../../common/components/Card';
import { InfoRow } from '../../../common/components/InfoRow';

export const NOT_PROVIDED = 'Not provided';

/** A comma makes the dialer pause before an extension, so that it is not dialed as more digits. */
export function dialLink(phone) {
  const parts = phone.replace(/\(0\)/, '').split(/ext|[x#,;]/i);
  return `tel:${parts
    .map((part) => part.replace(/[^\d+]/g, ''))
    .filter(Boolean)
    .join(',')}`;
}

/** A titled list of `{name, relation, phone}`, each with a call button if there is a phone. */
export function PeopleCard({ title, people }) {
  // A tablet with no dialer refuses. The number is on screen either way.
  const call = (phone) => Linking.openURL(dialLink(phone)).catch(() => {});
  return (
    <Card title={title}>
      {people.length === 0 && <AppText variant="note">{NOT_PROVIDED}</AppText>}
      {people.map(({ name, relation, phone }, index) => (
        <InfoRow key={index} title={name} detail={phone ? `${relation} · ${phone}` : relation}>
          {phone && (
            <IconButton icon="call-outline" label={`Call ${name}`} onPress={() => call(phone)} />
          )}
        </InfoRow>
      ))}
    </Card>
  );
}
