import { useState } from 'react';
import { signUpForm } from '#rules/accountForms';
import { checkForm } from '#rules/fields';
import { LIMITS } from '#rules/limits';
import { ActionButton } from '../../../common/components/ActionButton';
import { Card } from '../../../common/components/Card';
import { FailureNotice } from '../../../common/components/Notice';
import { PasswordField } from '../../../common/components/PasswordField';
import { TextField } from '../../../common/components/TextField';
import { useRuledForm } from '../../../common/hooks/useRuledForm';
import { useSignUpMutation } from '../api/accountsApi';
import { EmailField, WelcomeFrame } from '../components/WelcomeFrame';

export function SignUpScreen({ navigation }) {
  const [signUp] = useSignUpMutation();
  const [hasInvite, setHasInvite] = useState(false);
  const form = useRuledForm({
    initialValues: { full_name: '', email: '', password: '', invite_code: '' },
    check: (values) => checkForm(signUpForm, values),
    onSubmit: signUp,
  });

  return (
    <WelcomeFrame
      footer={
        <>
          <FailureNotice error={form.failure} />
          <ActionButton title="Create account" busy={form.isSubmitting} onPress={form.submit} />
          <ActionButton
            title="Have an account? Sign in"
            variant="plain"
            onPress={() => navigation.navigate('SignIn', {}, { pop: true })}
          />
        </>
      }
    >
      <Card title="Sign up">
        <TextField
          label="Full name"
          hint="The center sees it at drop-off."
          autoComplete="name"
          autoCapitalize="words"
          {...form.field('full_name')}
        />
        <EmailField {...form.field('email')} />
        <PasswordField
          isNew
          label="Password"
          hint={`At least ${LIMITS.passwordMin} characters.`}
          onSubmitEditing={form.submit}
          {...form.field('password')}
        />
        {hasInvite && (
          <TextField
            label="Invite code"
            autoFocus
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            {...form.field('invite_code')}
          />
        )}
      </Card>
      {!hasInvite && (
        <ActionButton
          title="I have a staff invite code"
          variant="plain"
          onPress={() => setHasInvite(true)}
        />
      )}
    </WelcomeFrame>
  );
}
