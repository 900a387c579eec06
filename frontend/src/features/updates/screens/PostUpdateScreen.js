import { useEffect } from 'react';
import { View } from 'react-native';
import { UPDATE_TYPES } from '#rules/careForms';
import { ActionButton } from '../../../common/components/ActionButton';
import { Card } from '../../../common/components/Card';
import { useLoadedRows } from '../../../common/components/CardList';
import { Chip } from '../../../common/components/Chip';
import { DiscardGuard } from '../../../common/components/DiscardGuard';
import { EmptyView } from '../../../common/components/EmptyView';
import { FailureNotice, Notice } from '../../../common/components/Notice';
import { ScreenFrame, WaitingScreen } from '../../../common/components/ScreenFrame';
import { FieldError, TextField } from '../../../common/components/TextField';
import { useIsOnline } from '../../../common/hooks/useIsOnline';
import { LAYOUT } from '../../../constants/theme';
import { useTodayInfiniteQuery } from '../../attendance/api/frontDeskApi';
import { PhotoSources } from '../../media/components/PhotoSources';
import { PhotoView } from '../../media/components/PhotoView';
import { ChildChoice } from '../components/ChildChoice';
import { useUpdateForm } from '../hooks/useUpdateForm';
import { UPDATE_KINDS } from '../updateKinds';

/** Every one of Today's bookings, however many pages they take. */
function useAllOfToday() {
  const query = useTodayInfiniteQuery();
  const { hasNextPage, isFetching, isError, fetchNextPage } = query;
  useEffect(() => {
    if (hasNextPage && !isFetching && !isError) fetchNextPage();
  }, [hasNextPage, isFetching, isError, fetchNextPage]);
  return { query, stays: useLoadedRows(query.data) };
}

function PhotoField({ stay, photo, error }) {
  if (!stay.photo_consent) {
    return (
      <Notice tone="warning">The parent has not agreed to photos of {stay.child_name}.</Notice>
    );
  }
  return (
    <>
      <PhotoSources onPick={photo.pick} />
      <FieldError>{photo.failure?.message ?? error}</FieldError>
      {photo.uri && <PhotoView source={{ uri: photo.uri }} label="The photo to post" />}
    </>
  );
}

function UpdateFields({ form, stay, photo }) {
  const { type } = form.values;
  return (
    <Card title="What happened?">
      <View role="radiogroup" aria-label="Type of update" style={LAYOUT.wrap}>
        {UPDATE_TYPES.map((each) => (
          <Chip
            key={each}
            role="radio"
            label={UPDATE_KINDS[each].label}
            icon={UPDATE_KINDS[each].icon}
            selected={each === type}
            onPress={() => form.set('type', each)}
          />
        ))}
      </View>
      <FieldError>{form.errors.type}</FieldError>
      {type === 'photo' && <PhotoField stay={stay} photo={photo} error={form.errors.photo} />}
      <TextField
        multiline
        readOnly={form.isSubmitting}
        label={type === 'note' ? 'Your note' : 'Details (optional)'}
        {...form.field('text')}
      />
    </Card>
  );
}

export function PostUpdateScreen({ route }) {
  const isOnline = useIsOnline();
  const { query, stays } = useAllOfToday();
  const { form, photo, posted } = useUpdateForm(route.params.bookingId);
  if (!stays) return <WaitingScreen query={query} />;

  const { bookingId, type, text } = form.values;
  const chosen = stays.find((stay) => stay.id === bookingId);
  const present = stays.filter((stay) => stay.present);
  const isRefused = type === 'photo' && !chosen?.photo_consent;

  const footer = chosen && (
    <>
      {posted && (
        <Notice
          tone="success"
          title={`${UPDATE_KINDS[posted.type].label} posted for ${chosen.child_name}.`}
        />
      )}
      <FailureNotice error={form.failure} />
      <ActionButton
        title="Post"
        disabled={!isOnline || isRefused}
        busy={form.isSubmitting}
        onPress={form.submit}
      />
    </>
  );

  return (
    <ScreenFrame footer={footer}>
      {chosen || present.length > 0 ? (
        <ChildChoice stays={present} chosen={chosen} onChange={(id) => form.set('bookingId', id)} />
      ) : (
        <EmptyView icon="happy-outline" title="No child is here">
          Check a child in, then post about their day.
        </EmptyView>
      )}
      {chosen && <UpdateFields form={form} stay={chosen} photo={photo} />}
      <DiscardGuard hasChanges={Boolean(text || photo.uri)} />
    </ScreenFrame>
  );
}
