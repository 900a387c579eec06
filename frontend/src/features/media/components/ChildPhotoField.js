import { IconButton } from '../../../common/components/ActionButton';
import { Card } from '../../../common/components/Card';
import { IconBadge } from '../../../common/components/Icon';
import { InfoRow } from '../../../common/components/InfoRow';
import { FieldError } from '../../../common/components/TextField';
import { TONES } from '../../../constants/theme';
import { ChildAvatar } from './ChildAvatar';
import { PhotoSources } from './PhotoSources';

const PORTRAIT = 64;

/** @param photo what `useChildPhoto` gives */
export function ChildPhotoField({ name, photo: { draft, photo_key, remove } }) {
  const hasPhoto = Boolean(draft.uri || photo_key);
  const portrait = hasPhoto ? (
    <ChildAvatar
      child={{ name: name || 'your child', photo_key }}
      draftUri={draft.uri}
      size={PORTRAIT}
    />
  ) : (
    <IconBadge name="camera-outline" size={PORTRAIT} />
  );
  return (
    <Card>
      <InfoRow
        leading={portrait}
        title="Photo"
        detail="Optional. It helps staff know your child at the door."
      >
        {hasPhoto && (
          <IconButton
            icon="trash-outline"
            label="Remove photo"
            color={TONES.danger.text}
            onPress={remove}
          />
        )}
      </InfoRow>
      <PhotoSources onPick={draft.pick} />
      <FieldError>{draft.failure?.message}</FieldError>
    </Card>
  );
}
