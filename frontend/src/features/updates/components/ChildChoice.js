import { View } from 'react-native';
import { ActionButton } from '../../../common/components/ActionButton';
import { Card } from '../../../common/components/Card';
import { ChoiceRow } from '../../../common/components/ChoiceRow';
import { InfoRow } from '../../../common/components/InfoRow';
import { LAYOUT } from '../../../constants/theme';

// Two children can share a name.
const named = (stay) => ({
  title: stay.child_name,
  detail: `${stay.room_name} · ${stay.parent_name}`,
});

/** The children to choose from, which fold into one line once there is a `chosen` one. */
export function ChildChoice({ stays, chosen, onChange }) {
  if (chosen) {
    return (
      <Card>
        <InfoRow icon="happy-outline" {...named(chosen)}>
          <ActionButton
            title="Change"
            aria-label="Change the child"
            variant="plain"
            onPress={() => onChange(null)}
          />
        </InfoRow>
      </Card>
    );
  }
  return (
    <Card title="Which child?">
      <View role="radiogroup" aria-label="Child" style={LAYOUT.stack}>
        {stays.map((stay) => (
          <ChoiceRow
            key={stay.id}
            role="radio"
            checked={false}
            onPress={() => onChange(stay.id)}
            {...named(stay)}
          />
        ))}
      </View>
    </Card>
  );
}
