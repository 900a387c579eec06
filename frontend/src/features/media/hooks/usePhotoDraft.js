import { useEffect, useState } from 'react';
import { discardCopy } from '../utils/localFiles';
import { pickPhoto } from '../utils/pickPhoto';

/** A photo that is picked but not yet sent. Its copy goes when it is replaced or the screen closes. */
export function usePhotoDraft() {
  const [uri, setUri] = useState(null);
  const [failure, setFailure] = useState(null);
  useEffect(() => () => void (uri && discardCopy(uri)), [uri]);

  return {
    uri,
    failure,
    clear: () => setUri(null),
    /** Gives the new photo's address, if one was picked. */
    async pick(source) {
      const picked = await pickPhoto(source);
      setFailure(picked.error ?? null);
      if (picked.uri) setUri(picked.uri);
      return picked.uri;
    },
  };
}
