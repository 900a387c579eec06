import { useSelector } from 'react-redux';
import { signInForm } from '#rules/accountForms';
import { checkForm } from '#rules/fields';
import { ActionButton } from '../../../common/components/ActionButton';
import { Card } from '../../../common/components/Card';
import { FailureNotice, Notice } from '../../../common/components/Notice';
import { PasswordField } from '../../../common/components/PasswordField';
import { useRuledForm } from '../../../common/hooks/useRuledForm';
import { selectFarewell } from '../../../redux/sessionSlice';
import { useSignInMutation } from '../api/accountsApi';
import { EmailField, WelcomeFrame } from '../components/WelcomeFrame';

export function SignInScreen({ navigation }) {
  const farewell = useSelector(selectFarewell);
  const [signIn] = useSignInMutation();
  const form = useRuledForm({
    initialValues: { email: '', password: '' },
    check: (values) => checkForm(signInForm, values),
    onSubmit: signIn,
  });

  return (
    <WelcomeFrame
      footer={
        <>
          <FailureNotice error={form.failure} />
          <ActionButton title="Sign in" busy={form.isSubmitting} onPress={form.submit} />
          <ActionButton
            title="New here? Sign up"
            variant="plain"
            onPress={() => navigation.navigate('SignUp', {}, { pop: true })}
          />
        </>
      }
    >
      {farewell && <Notice>{farewell}</Notice>}
      <Card title="Welcome back">
        <EmailField {...form.field('email')} />
        <PasswordField label="Password" onSubmitEditing={form.submit} {...form.field('password')} />
      </Card>
    </WelcomeFrame>
  );
}
