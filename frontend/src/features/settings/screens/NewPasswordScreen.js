import { passwordChangeForm } from '#rules/accountForms';
import { checkForm } from '#rules/fields';
import { LIMITS } from '#rules/limits';
import { ActionButton } from '../../../common/components/ActionButton';
import { Card } from '../../../common/components/Card';
import { DiscardGuard } from '../../../common/components/DiscardGuard';
import { EmptyView } from '../../../common/components/EmptyView';
import { FailureNotice } from '../../../common/components/Notice';
import { PasswordField } from '../../../common/components/PasswordField';
import { ScreenFrame } from '../../../common/components/ScreenFrame';
import { useRuledForm } from '../../../common/hooks/useRuledForm';
import { useChangePasswordMutation } from '../../accounts/api/accountsApi';

export function NewPasswordScreen({ navigation }) {
  const [changePassword, { isSuccess }] = useChangePasswordMutation();
  const form = useRuledForm({
    initialValues: { current_password: '', new_password: '' },
    check: (values) => checkForm(passwordChangeForm, values),
    onSubmit: changePassword,
  });

  if (isSuccess) {
    return (
      <ScreenFrame footer={<ActionButton title="Done" onPress={navigation.goBack} />}>
        <EmptyView icon="checkmark" tone="success" title="Password changed">
          You are still signed in here, and signed out everywhere else.
        </EmptyView>
      </ScreenFrame>
    );
  }

  return (
    <ScreenFrame
      footer={
        <>
          <FailureNotice error={form.failure} />
          <ActionButton title="Save password" busy={form.isSubmitting} onPress={form.submit} />
        </>
      }
    >
      <DiscardGuard hasChanges={form.isDirty} />
      <Card>
        <PasswordField label="Current password" {...form.field('current_password')} />
        <PasswordField
          label="New password"
          isNew
          hint={`At least ${LIMITS.passwordMin} characters.`}
          onSubmitEditing={form.submit}
          {...form.field('new_password')}
        />
      </Card>
    </ScreenFrame>
  );
}
