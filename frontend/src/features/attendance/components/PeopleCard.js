import { IconButton } from '../../../common/components/ActionButton';
import { AppText } from '../../../common/components/AppText';
import { Card } from '../../../common/components/Card';
import { InfoRow } from '../../../common/components/InfoRow';
import { dial } from '../../../common/utils/dialing';

export const NOT_PROVIDED = 'Not provided';

/** A titled list of `{name, relation, phone}`, each with a call button if there is a phone. */
export function PeopleCard({ title, people }) {
  return (
    <Card title={title}>
      {people.length === 0 && <AppText variant="note">{NOT_PROVIDED}</AppText>}
      {people.map(({ name, relation, phone }, index) => (
        <InfoRow key={index} title={name} detail={phone ? `${relation} · ${phone}` : relation}>
          {phone && (
            <IconButton icon="call-outline" label={`Call ${name}`} onPress={() => dial(phone)} />
          )}
        </InfoRow>
      ))}
    </Card>
  );
}
