import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLORS, LAYOUT, RADIUS, SIZE, SPACE } from '../../constants/theme';
import { IconButton } from './ActionButton';
import { AppText } from './AppText';

/** A panel over the bottom of the screen, open for as long as it is rendered. */
export function PopupSheet({ title, onClose, footer, children }) {
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, { paddingTop: insets.top }]}>
        <Pressable aria-hidden focusable={false} onPress={onClose} style={styles.outside} />
        <View style={[styles.panel, { paddingBottom: insets.bottom }]}>
          <View style={styles.top}>
            <AppText variant="heading" style={LAYOUT.fill}>
              {title}
            </AppText>
            <IconButton icon="close" label="Close" color={COLORS.secondary} onPress={onClose} />
          </View>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.section}>
            {children}
          </ScrollView>
          {footer && <View style={styles.section}>{footer}</View>}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: COLORS.scrim },
  outside: { flex: 1, minHeight: SPACE.xl },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: SIZE.sheet,
    alignSelf: 'center',
    borderTopLeftRadius: RADIUS.pill,
    borderTopRightRadius: RADIUS.pill,
    backgroundColor: COLORS.card,
  },
  top: { ...LAYOUT.row, padding: SPACE.sm, paddingLeft: SPACE.lg },
  section: { gap: SPACE.md, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.lg },
});
