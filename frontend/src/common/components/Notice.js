import { StyleSheet, View } from 'react-native';
import { COLORS, LAYOUT, RADIUS, SPACE } from '../../constants/theme';
import { useTone } from '../hooks/useTone';
import { ActionButton } from './ActionButton';
import { AppText } from './AppText';
import { Icon } from './Icon';

const ICONS = { danger: 'alert-circle', warning: 'alert-circle', success: 'checkmark-circle' };

/** A tinted box that says one thing. `action` is `{title, onPress}`. */
export function Notice({
  tone,
  icon = ICONS[tone] ?? 'information-circle',
  title,
  action,
  children,
}) {
  const { text, tint } = useTone(tone);
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      style={[styles.box, { backgroundColor: tint }]}
    >
      <Icon name={icon} color={text} />
      <View style={[LAYOUT.fill, LAYOUT.tight]}>
        {title ? (
          <AppText variant="label" color={text}>
            {title}
          </AppText>
        ) : null}
        {children ? (
          <AppText variant="note" color={COLORS.body}>
            {children}
          </AppText>
        ) : null}
        {action && <ActionButton variant="plain" tone={tone} style={styles.action} {...action} />}
      </View>
    </View>
  );
}

/** A failed request in the server's own words, or nothing if there is no `error`. */
export function FailureNotice({ error, onRetry }) {
  if (!error) return null;
  return (
    <Notice tone="danger" action={onRetry && { title: 'Try again', onPress: onRetry }}>
      {error.message}
    </Notice>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: 'row', gap: SPACE.sm, padding: SPACE.md, borderRadius: RADIUS.control },
  action: { alignSelf: 'flex-start', marginVertical: -SPACE.sm },
});
