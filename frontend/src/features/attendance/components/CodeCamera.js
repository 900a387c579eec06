import { CameraView, useCameraPermissions } from 'expo-camera';
import { useEffect, useState } from 'react';
import { AppState, Linking, StyleSheet, View } from 'react-native';
import { EmptyView } from '../../../common/components/EmptyView';
import { Spinner } from '../../../common/components/QueryState';
import { COLORS, LAYOUT, SPACE } from '../../../constants/theme';
import { prepareQrDecoder } from '../utils/qrDecoder';

const QR_ONLY = { barcodeTypes: ['qr'] };
const WITHOUT_CAMERA = 'You can still check a child in or out from Today.';

function Viewfinder() {
  return (
    <View style={styles.overlay}>
      <View style={styles.dimmed} />
      <View style={styles.middle}>
        <View style={styles.dimmed} />
        <View style={styles.window}>
          {CORNERS.map((corner, index) => (
            <View key={index} style={[styles.corner, corner]} />
          ))}
        </View>
        <View style={styles.dimmed} />
      </View>
      <View style={styles.dimmed} />
    </View>
  );
}

function LiveCamera({ onCode }) {
  const [state, setState] = useState('starting');
  useEffect(() => {
    if (state !== 'starting') return;
    prepareQrDecoder().then(
      () => setState('ready'),
      () => setState('failed'),
    );
  }, [state]);

  if (state === 'starting') return <Spinner />;
  if (state === 'failed') {
    return (
      <EmptyView
        icon="camera-outline"
        tone="warning"
        title="The camera did not start"
        action={{ title: 'Try again', onPress: () => setState('starting') }}
      >
        Close any other app that is using it. {WITHOUT_CAMERA}
      </EmptyView>
    );
  }
  return (
    <View style={styles.camera}>
      <CameraView
        style={LAYOUT.fill}
        barcodeScannerSettings={QR_ONLY}
        onBarcodeScanned={({ data }) => onCode(data)}
        onMountError={() => setState('failed')}
      />
      <Viewfinder />
    </View>
  );
}

/**
 * The camera, which calls `onCode(text)` again and again while a QR code is in view. In a browser
 * it keeps the `onCode` that it started with.
 */
export function CodeCamera({ onCode, children }) {
  const [permission, request, recheck] = useCameraPermissions({ request: true });
  // They may come back from Settings with the camera allowed.
  useEffect(() => {
    const listener = AppState.addEventListener(
      'change',
      (state) => state === 'active' && recheck(),
    );
    return () => listener.remove();
  }, [recheck]);

  if (!permission) return <Spinner />;
  if (!permission.granted) {
    const action = permission.canAskAgain
      ? { title: 'Allow camera', onPress: request }
      : { title: 'Open Settings', onPress: () => Linking.openSettings() };
    return (
      <EmptyView icon="camera-outline" title="Camera access is off" action={action}>
        Allow the camera in this device’s or browser’s settings to scan a parent’s code.{' '}
        {WITHOUT_CAMERA}
      </EmptyView>
    );
  }
  return (
    <>
      <LiveCamera onCode={onCode} />
      {children}
    </>
  );
}

const WINDOW = 240;
const EDGE = SPACE.xs;

const CORNERS = [
  { top: 0, left: 0, borderTopWidth: EDGE, borderLeftWidth: EDGE },
  { top: 0, right: 0, borderTopWidth: EDGE, borderRightWidth: EDGE },
  { bottom: 0, left: 0, borderBottomWidth: EDGE, borderLeftWidth: EDGE },
  { bottom: 0, right: 0, borderBottomWidth: EDGE, borderRightWidth: EDGE },
];

const styles = StyleSheet.create({
  camera: { flex: 1, overflow: 'hidden', backgroundColor: COLORS.title },
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  dimmed: { flex: 1, backgroundColor: COLORS.scrim },
  middle: { flexDirection: 'row' },
  window: { width: WINDOW, height: WINDOW },
  corner: {
    position: 'absolute',
    width: WINDOW / 6,
    height: WINDOW / 6,
    borderColor: COLORS.onFill,
  },
});
