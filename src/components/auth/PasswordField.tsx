import { useState, type ReactElement } from 'react';
import { useLocalization } from '../../hooks/useLocalization';
import { IconButton } from '../Button';
import { TextField } from '../forms/fields';

interface PasswordFieldProps {
  label: string;
  hint?: string;
  autoComplete: 'current-password' | 'new-password';
  onSubmitEditing?: () => void;
}

export function PasswordField(fieldProps: PasswordFieldProps): ReactElement {
  const { t } = useLocalization();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      name="password"
      icon="lock"
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="done"
      trailing={
        <IconButton
          icon={isVisible ? 'eye-slash' : 'eye'}
          label={t(isVisible ? 'account.signIn.hidePassword' : 'account.signIn.showPassword')}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...fieldProps}
    />
  );
}
