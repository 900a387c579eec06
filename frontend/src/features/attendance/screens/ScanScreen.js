import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { OFFLINE } from '../../../api/failures';
import { ActionButton } from '../../../common/components/ActionButton';
import { AppText } from '../../../common/components/AppText';
import { FailureNotice } from '../../../common/components/Notice';
import { ScreenFrame } from '../../../common/components/ScreenFrame';
import { useIsOnline } from '../../../common/hooks/useIsOnline';
import { COLORS, SPACE } from '../../../constants/theme';
import { useScanCodeMutation } from '../api/frontDeskApi';
import { CodeCamera } from '../components/CodeCamera';
import { atTheDesk } from '../utils/handoverWords';

// A code counts as shown anew once the camera has not seen it for this long.
const OUT_OF_VIEW_MS = 3000;

const NOT_OURS = { message: 'That is not a booking’s code. Ask the parent to open the booking.' };

export function ScanScreen({ navigation }) {
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const [scanCode, { isLoading }] = useScanCodeMutation();
  const [failure, setFailure] = useState(null);
  const [isRepeat, setIsRepeat] = useState(false);
  const last = useRef({ code: null, seenAt: 0, isBeingRead: false }).current;

  useFocusEffect(
    useCallback(() => {
      // The parent may still be holding up the code whose card has just closed.
      last.seenAt = Date.now();
      setFailure(null);
      setIsRepeat(false);
    }, [last]),
  );

  async function read(code) {
    Object.assign(last, { code, isBeingRead: true });
    const { error, data } = await scanCode(code);
    Object.assign(last, { seenAt: Date.now(), isBeingRead: false });
    setFailure(error?.status === 400 ? NOT_OURS : error);
    if (data && navigation.isFocused()) {
      navigation.navigate('SafetyCard', { bookingId: data.booking.id, qrToken: code });
    }
  }

  function handleCode(code) {
    if (last.isBeingRead) return;
    if (code !== last.code || Date.now() - last.seenAt > OUT_OF_VIEW_MS) return read(code);
    last.seenAt = Date.now();
    setIsRepeat(true);
  }

  const shownFailure = isOnline ? failure?.code !== OFFLINE.code && failure : OFFLINE;
  return (
    <ScreenFrame scrolls={false}>
      {isFocused && (
        <CodeCamera onCode={handleCode}>
          <View style={styles.panel}>
            {shownFailure ? (
              <FailureNotice error={atTheDesk(shownFailure)} />
            ) : (
              <AppText centered aria-live="polite">
                {isLoading ? 'Reading the code…' : 'Point the camera at the parent’s QR code.'}
              </AppText>
            )}
            {isOnline && (isRepeat || failure) && (
              <ActionButton
                title="Scan the same code again"
                variant="outline"
                onPress={() => read(last.code)}
              />
            )}
          </View>
        </CodeCamera>
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACE.md, padding: SPACE.lg, backgroundColor: COLORS.card },
});
