import { object } from 'yup';
import { emailField, nameField, newPasswordField, optionalText, passwordField } from './fields.js';

const fullName = nameField('Enter your full name, so the center knows who is dropping off.');

export const signUpForm = object({
  full_name: fullName,
  email: emailField(),
  password: newPasswordField(),
  invite_code: optionalText(64),
});

export const signInForm = object({ email: emailField(), password: passwordField() });

export const profileForm = object({ full_name: fullName });

export const passwordChangeForm = object({
  current_password: passwordField(),
  new_password: newPasswordField(),
});
