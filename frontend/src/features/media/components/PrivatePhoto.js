import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../common/components/AppText';
import { Icon } from '../../../common/components/Icon';
import { Tappable } from '../../../common/components/Tappable';
import { SPACE } from '../../../constants/theme';
import { usePhotoLinkQuery } from '../api/mediaApi';
import { photoFrame, PhotoView } from './PhotoView';

// A link is renewed when it fails. Renewing it sooner would only load the photo again.
const KEEP_LINK = { refetchOnMountOrArgChange: false, refetchOnFocus: false };

function LinkedPhoto({ mediaKey, label, style, fallback }) {
  const { data: uri, error, isFetching, refetch } = usePhotoLinkQuery(mediaKey, KEEP_LINK);
  const wasRenewed = useRef(false);
  const [loads, setLoads] = useState(0);
  const [failedUri, setFailedUri] = useState(null);

  async function renew() {
    wasRenewed.current = true;
    await refetch();
    setFailedUri(null);
    setLoads((count) => count + 1);
  }

  const hasFailed = uri ? uri === failedUri : Boolean(error);
  if (uri && !hasFailed) {
    return (
      <PhotoView
        key={loads}
        source={{ uri, cacheKey: mediaKey }}
        label={label}
        style={style}
        onLoad={() => (wasRenewed.current = false)}
        onError={() => (wasRenewed.current ? setFailedUri(uri) : renew())}
      />
    );
  }
  if (fallback) return fallback;
  if (!hasFailed || isFetching) return <View style={photoFrame(style)} />;
  return (
    <Tappable onPress={renew} style={[photoFrame(style), styles.failed]}>
      <Icon name="refresh" size={24} />
      <AppText variant="note" centered>
        The photo did not load. Try again
      </AppText>
    </Tappable>
  );
}

/**
 * A stored photo, through a link that expires. A link that fails is renewed once.
 *
 * @param fallback what to draw until there is a photo, in place of a grey box and a retry
 */
export function PrivatePhoto(props) {
  // A list recycles its rows, and must not show one child's photo in another's place.
  return <LinkedPhoto key={props.mediaKey} {...props} />;
}

const styles = StyleSheet.create({
  failed: { alignItems: 'center', gap: SPACE.xs, padding: SPACE.sm },
});
