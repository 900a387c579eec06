import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/theme';
import { ActionButton } from './ActionButton';
import { AppText } from './AppText';
import { IconBadge } from './Icon';

/** Says why there is nothing here, and what to do next. `action` is `{title, onPress}`. */
export function EmptyView({ icon, tone, title, action, children }) {
  return (
    <View style={styles.view}>
      <IconBadge name={icon} tone={tone} size={72} />
      <AppText variant="title" centered>
        {title}
      </AppText>
      {children ? (
        <AppText variant="note" centered>
          {children}
        </AppText>
      ) : null}
      {action && <ActionButton {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  view: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.md,
    padding: SPACE.xl,
  },
});
