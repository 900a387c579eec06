import { View } from 'react-native';
import { LAYOUT } from '../../constants/theme';
import { AppText } from './AppText';
import { Icon, IconBadge } from './Icon';
import { Tappable } from './Tappable';

/**
 * A line of a card: an icon badge or any `leading` element, a title, a detail, and `children` at
 * the end. With `onPress` it is a button, and ends in a chevron if it has no children.
 */
export function InfoRow({ icon, tone, leading, title, detail, children, ...props }) {
  const Box = props.onPress ? Tappable : View;
  return (
    <Box style={LAYOUT.row} {...props}>
      {icon ? <IconBadge name={icon} tone={tone} /> : leading}
      <View style={LAYOUT.fill}>
        <AppText variant="strong">{title}</AppText>
        {detail ? <AppText variant="note">{detail}</AppText> : null}
      </View>
      {children ?? (props.onPress && <Icon name="chevron-forward" />)}
    </Box>
  );
}
