import { useSelector } from 'react-redux';
import { profileForm } from '#rules/accountForms';
import { checkForm } from '#rules/fields';
import { ActionButton } from '../../../common/components/ActionButton';
import { Card } from '../../../common/components/Card';
import { DiscardGuard } from '../../../common/components/DiscardGuard';
import { FailureNotice } from '../../../common/components/Notice';
import { ScreenFrame } from '../../../common/components/ScreenFrame';
import { TextField } from '../../../common/components/TextField';
import { useRuledForm } from '../../../common/hooks/useRuledForm';
import { selectProfile } from '../../../redux/sessionSlice';
import { useRenameMutation } from '../../accounts/api/accountsApi';

const HINTS = {
  parent: 'Centers see this name at drop-off and pickup.',
  staff: 'Parents see this name on your updates and messages.',
};

export function RenameScreen() {
  const { role, full_name } = useSelector(selectProfile);
  const [rename, { isSuccess }] = useRenameMutation();
  const form = useRuledForm({
    initialValues: { full_name },
    check: (values) => checkForm(profileForm, values),
    onSubmit: rename,
  });

  return (
    <ScreenFrame
      footer={
        <>
          <FailureNotice error={form.failure} />
          <ActionButton title="Save" busy={form.isSubmitting} onPress={form.submit} />
        </>
      }
    >
      <DiscardGuard hasChanges={form.isDirty} isSaved={isSuccess} />
      <Card>
        <TextField
          label="Full name"
          hint={HINTS[role]}
          autoComplete="name"
          autoCapitalize="words"
          onSubmitEditing={form.submit}
          {...form.field('full_name')}
        />
      </Card>
    </ScreenFrame>
  );
}
