import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { LIMITS } from '#rules/limits';
import { ActionButton } from '../../../common/components/ActionButton';
import { AppText } from '../../../common/components/AppText';
import { Card } from '../../../common/components/Card';
import { ConfirmDialog } from '../../../common/components/ConfirmDialog';
import { DiscardGuard } from '../../../common/components/DiscardGuard';
import { FailureNotice } from '../../../common/components/Notice';
import { ScreenFrame, WaitingScreen } from '../../../common/components/ScreenFrame';
import { TextField } from '../../../common/components/TextField';
import { useRuledForm } from '../../../common/hooks/useRuledForm';
import { maskDate } from '../../../common/utils/masks';
import { choiceChanged } from '../../centers/redux/searchSlice';
import { ChildPhotoField } from '../../media/components/ChildPhotoField';
import { useChildPhoto } from '../../media/hooks/useChildPhoto';
import { useChildrenQuery, useDeleteChildMutation, useSaveChildMutation } from '../api/childrenApi';
import { checkDraft, draftOf } from '../childDraft';
import { PeopleFields } from '../components/PeopleFields';

function ChildForm({ child, sibling }) {
  const dispatch = useDispatch();
  const [saveChild] = useSaveChildMutation();
  const [deleteChild, deletion] = useDeleteChildMutation();
  const [initialValues] = useState(() => draftOf(child, sibling));
  const [isSaved, setIsSaved] = useState(false);
  const [isDeleting, setIsDeleting] = useState(false);
  // A new child whose photo failed is already stored, and must not be added twice.
  const [id, setId] = useState(child?.id);
  const photo = useChildPhoto(child);
  const form = useRuledForm({ initialValues, check: checkDraft, onSubmit: save });

  async function save(values) {
    const saved = await saveChild({ ...values, id });
    if (saved.error) return saved;
    if (!child) dispatch(choiceChanged({ child_ids: [saved.data.id] }));
    setId(saved.data.id);
    const photoSaved = await photo.save(saved.data.id);
    if (photoSaved.error) return photoSaved;
    setIsSaved(true);
  }

  return (
    <ScreenFrame
      footer={
        <>
          <FailureNotice error={form.failure} />
          <ActionButton
            title="Save child"
            busy={form.isSubmitting || isSaved}
            onPress={form.submit}
          />
        </>
      }
    >
      <Card>
        <TextField
          label="Child’s name"
          autoCapitalize="words"
          autoComplete="off"
          {...form.field('name')}
        />
        <TextField
          label="Birth date"
          placeholder="MM/DD/YYYY"
          hint="It decides the room and the price."
          inputMode="numeric"
          autoComplete="off"
          {...form.field('birth_date')}
          onChangeText={(text) => form.set('birth_date', maskDate(text))}
        />
      </Card>
      <PeopleFields
        form={form}
        path="emergency_contacts"
        kind="Emergency contact"
        min={LIMITS.contactsMin}
        max={LIMITS.contactsMax}
      />
      <Card title="Health">
        <AppText variant="note">Optional. Staff see this only on the day of care.</AppText>
        <TextField label="Allergies" multiline {...form.field('allergies')} />
        <TextField label="Medications" multiline {...form.field('medications')} />
        <TextField label="Conditions" multiline {...form.field('conditions')} />
        <TextField
          label="Doctor"
          placeholder="Name and phone"
          autoComplete="off"
          {...form.field('doctor')}
        />
      </Card>
      <ChildPhotoField name={form.values.name} photo={photo} />
      {child && (
        <ActionButton
          title="Delete child"
          tone="danger"
          variant="plain"
          onPress={() => setIsDeleting(true)}
        />
      )}
      {isDeleting && child && (
        <ConfirmDialog
          title={`Delete ${child.name}?`}
          message="Their profile, enrollments, photos and care updates are removed for good."
          confirmTitle="Delete for good"
          keepTitle="Keep"
          onConfirm={() => deleteChild(child.id)}
          onClose={() => setIsDeleting(false)}
        />
      )}
      <DiscardGuard
        hasChanges={form.isDirty || photo.isDirty}
        isSaved={isSaved || deletion.isSuccess}
      />
    </ScreenFrame>
  );
}

/** Adds a child, or with `childId`, edits one. */
export function ChildFormScreen({ route }) {
  const query = useChildrenQuery();
  if (!query.data) return <WaitingScreen query={query} />;
  const child = query.data.find(({ id }) => id === route.params?.childId);
  return <ChildForm child={child} sibling={query.data.at(-1)} />;
}
