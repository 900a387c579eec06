import { View } from 'react-native';
import { AppText } from '../../../common/components/AppText';
import { Card } from '../../../common/components/Card';
import { COLORS, TONES } from '../../../constants/theme';
import { NOT_PROVIDED } from './PeopleCard';

const FIELDS = {
  allergies: 'Allergies',
  medications: 'Medications',
  conditions: 'Conditions',
  doctor: 'Doctor',
};

/** What the parent wrote. An empty field is unknown, which is not the same as none. */
export function HealthCard({ child, hasAllergies }) {
  return (
    <Card title="Health">
      {Object.entries(FIELDS).map(([field, label]) => {
        const isAlert = field === 'allergies' && hasAllergies;
        const color = isAlert ? TONES.danger.text : !child[field] && COLORS.secondary;
        return (
          <View key={field}>
            <AppText variant="label">{label}</AppText>
            <AppText variant={isAlert ? 'strong' : 'body'} color={color}>
              {child[field] || NOT_PROVIDED}
            </AppText>
          </View>
        );
      })}
    </Card>
  );
}
