import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { AppText } from '../../../common/components/AppText';
import { IconBadge } from '../../../common/components/Icon';
import { ScreenFrame } from '../../../common/components/ScreenFrame';
import { TextField } from '../../../common/components/TextField';
import { LAYOUT, SPACE } from '../../../constants/theme';

/** What Sign up and Sign in share. */
export function WelcomeFrame({ footer, children }) {
  return (
    <SafeAreaView edges={['top']} style={LAYOUT.fill}>
      <ScreenFrame footer={footer}>
        <View style={styles.brand}>
          <IconBadge name="happy" size={72} />
          <AppText variant="display" centered>
            Drop Childcare
          </AppText>
          <AppText variant="note" centered>
            Licensed daycare by the hour or the day. No membership.
          </AppText>
        </View>
        {children}
      </ScreenFrame>
    </SafeAreaView>
  );
}

export function EmailField(props) {
  return (
    <TextField
      label="E-mail"
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  brand: { alignItems: 'center', gap: SPACE.sm, paddingVertical: SPACE.xl },
});
