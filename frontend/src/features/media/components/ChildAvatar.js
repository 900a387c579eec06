import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../common/components/AppText';
import { useTone } from '../../../common/hooks/useTone';
import { PhotoView } from './PhotoView';
import { PrivatePhoto } from './PrivatePhoto';

/**
 * A child's photo in a circle, or else their initial.
 *
 * @param draftUri a photo on the phone to show in place of the stored one
 */
export function ChildAvatar({ child: { name, photo_key }, size = 40, draftUri }) {
  const { text, tint } = useTone();
  const circle = { width: size, height: size, borderRadius: size / 2 };
  const label = `Photo of ${name}`;
  if (draftUri) return <PhotoView source={{ uri: draftUri }} label={label} style={circle} />;

  const initial = (
    <View aria-hidden style={[circle, styles.initial, { backgroundColor: tint }]}>
      <AppText
        variant="strong"
        color={text}
        allowFontScaling={false}
        style={{ fontSize: size * 0.45 }}
      >
        {[...name.trim()][0]?.toUpperCase()}
      </AppText>
    </View>
  );
  return photo_key ? (
    <PrivatePhoto mediaKey={photo_key} label={label} style={circle} fallback={initial} />
  ) : (
    initial
  );
}

const styles = StyleSheet.create({ initial: { alignItems: 'center', justifyContent: 'center' } });
