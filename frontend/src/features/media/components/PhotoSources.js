import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../../common/components/ActionButton';
import { LAYOUT } from '../../../constants/theme';

/** The two ways to a photo. `onPick` is given camera or library. */
export function PhotoSources({ onPick, disabled }) {
  const shared = { variant: 'outline', disabled, style: styles.button };
  return (
    <View style={LAYOUT.wrap}>
      <ActionButton title="Take photo" onPress={() => onPick('camera')} {...shared} />
      <ActionButton title="Choose photo" onPress={() => onPick('library')} {...shared} />
    </View>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
