import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { OFFLINE } from '../../../api/failures';
import { ActionButton } from '../../../common/components/ActionButton';
import { AppText } from '../../../common/components/AppText';
import { EmptyView } from '../../../common/components/EmptyView';
import { FailureNotice } from '../../../common/components/Notice';
import { ScreenFrame } from '../../../common/components/ScreenFrame';
import { useIsOnline } from '../../../common/hooks/useIsOnline';
import { COLORS, SPACE } from '../../../constants/theme';
import { useScanCodeMutation } from '../api/frontDeskApi';
import { CodeCamera } from '../components/CodeCamera';
import { HANDOVERS } from '../utils/handoverWords';

// A code counts as shown anew once the camera has not seen it for this long.
const OUT_OF_VIEW_MS = 3000;

const NOT_OURS = { message: 'That is not a booking’s code. Ask the parent to open the booking.' };

/** @param lastCode a ref that outlives the camera, as the parent may still be holding that code up */
function Scanner({ lastCode }) {
  const navigation = useNavigation();
  const [scanCode, { isLoading, error, reset }] = useScanCodeMutation();
  const [isRepeat, setIsRepeat] = useState(false);
  const seenAt = useRef(Date.now());
  const isReading = useRef(false);

  async function read(code) {
    isReading.current = true;
    const { data, error: failure } = await scanCode(code);
    isReading.current = false;
    seenAt.current = Date.now();
    if (failure?.code === OFFLINE.code) return;
    lastCode.current = code;
    if (data && navigation.isFocused()) {
      navigation.navigate('SafetyCard', { bookingId: data.booking.id, qrToken: code });
    }
  }

  function handleCode(code) {
    if (isReading.current) return;
    if (code !== lastCode.current || Date.now() - seenAt.current > OUT_OF_VIEW_MS)
      return read(code);
    seenAt.current = Date.now();
    setIsRepeat(true);
  }

  // The camera has to see the code again: a remembered one would not prove who is at the desk.
  function forgetCode() {
    lastCode.current = null;
    setIsRepeat(false);
    reset();
  }

  return (
    <CodeCamera onCode={handleCode}>
      <View style={styles.panel}>
        {error ? (
          <FailureNotice error={error.status === 400 ? NOT_OURS : error} />
        ) : (
          <AppText centered aria-live="polite">
            {isLoading ? 'Reading the code…' : 'Point the camera at the parent’s QR code.'}
          </AppText>
        )}
        {(isRepeat || error) && (
          <ActionButton title="Scan the same code again" variant="outline" onPress={forgetCode} />
        )}
      </View>
    </CodeCamera>
  );
}

export function ScanScreen() {
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const lastCode = useRef(null);
  return (
    <ScreenFrame scrolls={false}>
      {isOnline ? (
        isFocused && <Scanner lastCode={lastCode} />
      ) : (
        <EmptyView
          icon="cloud-offline-outline"
          tone="neutral"
          title={HANDOVERS['check-in'].offline}
        >
          A code cannot be checked with no connection. The camera starts again by itself.
        </EmptyView>
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACE.md, padding: SPACE.lg, backgroundColor: COLORS.card },
});
