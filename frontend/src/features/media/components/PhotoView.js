import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { COLORS, RADIUS, SIZE } from '../../../constants/theme';

const LANDSCAPE = 4 / 3;
const TALLEST = 3 / 4;

/** A photo that stays out of the disk cache. With no `height` in its style it takes its own shape. */
export function PhotoView({ source, label, style, onLoad, ...props }) {
  const [shape, setShape] = useState(LANDSCAPE);

  function handleLoad({ source: { width, height } }) {
    setShape(Math.max(width / height, TALLEST));
    onLoad?.();
  }

  return (
    <Image
      accessible
      accessibilityLabel={label}
      source={source}
      cachePolicy="memory"
      contentFit="cover"
      onLoad={handleLoad}
      style={photoFrame(style, shape)}
      {...props}
    />
  );
}

/** The style of a photo, and of whatever holds its place. */
export function photoFrame(style, aspectRatio = LANDSCAPE) {
  const frame = StyleSheet.flatten([styles.frame, style]);
  return frame.height ? frame : { ...frame, aspectRatio };
}

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    maxWidth: SIZE.sheet,
    borderRadius: RADIUS.control,
    backgroundColor: COLORS.muted,
  },
});
