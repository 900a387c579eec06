import { useState } from 'react';
import { IconButton } from './ActionButton';
import { TextField } from './TextField';

/** @param isNew whether a password manager should offer a new password */
export function PasswordField({ isNew = false, ...props }) {
  const [isShown, setIsShown] = useState(false);
  return (
    <TextField
      secureTextEntry={!isShown}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      trailing={
        <IconButton
          icon={isShown ? 'eye-off-outline' : 'eye-outline'}
          label={isShown ? 'Hide what you type' : 'Show what you type'}
          onPress={() => setIsShown(!isShown)}
        />
      }
      {...props}
    />
  );
}
