import Ionicons from '@expo/vector-icons/Ionicons';
import { View } from 'react-native';
import { COLORS } from '../../constants/theme';
import { useTone } from '../hooks/useTone';

/** An Ionicon. It is decoration: the control or the text beside it carries the meaning. */
export function Icon({ name, size = 20, color = COLORS.secondary }) {
  // The box holds its place while the font loads.
  return (
    <View aria-hidden style={{ width: size, height: size, justifyContent: 'center' }}>
      <Ionicons name={name} size={size} color={color} />
    </View>
  );
}

/** An icon on a round tint. */
export function IconBadge({ name, tone, size = 40 }) {
  const { text, tint } = useTone(tone);
  const circle = { width: size, height: size, borderRadius: size / 2, backgroundColor: tint };
  return (
    <View style={[circle, { alignItems: 'center', justifyContent: 'center' }]}>
      <Icon name={name} size={size / 2} color={text} />
    </View>
  );
}
