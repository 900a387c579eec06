import { useState } from 'react';
import { useSelector } from 'react-redux';
import { CENTER_PHOTOS } from '#rules/careForms';
import { ActionButton } from '../../../common/components/ActionButton';
import { AppText } from '../../../common/components/AppText';
import { Card } from '../../../common/components/Card';
import { ConfirmDialog } from '../../../common/components/ConfirmDialog';
import { EmptyView } from '../../../common/components/EmptyView';
import { FailureNotice, Notice } from '../../../common/components/Notice';
import { ScreenFrame, WaitingScreen } from '../../../common/components/ScreenFrame';
import { useIsOnline } from '../../../common/hooks/useIsOnline';
import { selectProfile } from '../../../redux/sessionSlice';
import {
  useCenterPhotosQuery,
  useRemovePhotoMutation,
  useUploadPhotoMutation,
} from '../api/mediaApi';
import { PhotoSources } from '../components/PhotoSources';
import { PrivatePhoto } from '../components/PrivatePhoto';
import { usePhotoDraft } from '../hooks/usePhotoDraft';

export function CenterGalleryScreen() {
  const { center_id } = useSelector(selectProfile);
  const isOnline = useIsOnline();
  const query = useCenterPhotosQuery(center_id);
  const [uploadPhoto, upload] = useUploadPhotoMutation();
  const [removePhoto] = useRemovePhotoMutation();
  const [keyToRemove, setKeyToRemove] = useState(null);
  const draft = usePhotoDraft();
  const photos = query.data;
  if (!photos) return <WaitingScreen query={query} />;

  async function send(uri) {
    if (uri && !(await uploadPhoto({ owner: { center_id }, uri })).error) draft.clear();
  }

  const footer =
    photos.length < CENTER_PHOTOS ? (
      <>
        {upload.isSuccess && photos.at(-1)?.key === upload.data.key && !draft.failure && (
          <Notice tone="success" title="Photo added." />
        )}
        <FailureNotice error={draft.failure} />
        <FailureNotice error={upload.error} onRetry={() => send(draft.uri)} />
        <PhotoSources
          disabled={!isOnline || upload.isLoading}
          onPick={async (source) => send(await draft.pick(source))}
        />
      </>
    ) : (
      <AppText variant="note" centered>
        A center can have {CENTER_PHOTOS} photos. Remove one to add another.
      </AppText>
    );

  return (
    <ScreenFrame footer={footer}>
      <Notice>
        Every parent can see these. Show your rooms and outdoor space, with no children.
      </Notice>
      {photos.length === 0 && (
        <EmptyView icon="images-outline" title="No photos yet">
          Add one below, and it shows on your center’s page.
        </EmptyView>
      )}
      {photos.map(({ key }, index) => (
        <Card key={key}>
          <PrivatePhoto mediaKey={key} label={`Center photo ${index + 1}`} />
          <ActionButton
            title="Remove"
            aria-label={`Remove photo ${index + 1}`}
            variant="plain"
            tone="danger"
            onPress={() => setKeyToRemove(key)}
          />
        </Card>
      ))}
      {keyToRemove && (
        <ConfirmDialog
          title="Remove this photo?"
          message="It will no longer show on your center’s page."
          confirmTitle="Remove photo"
          keepTitle="Keep it"
          onConfirm={() => removePhoto(keyToRemove)}
          onClose={() => setKeyToRemove(null)}
        />
      )}
    </ScreenFrame>
  );
}
