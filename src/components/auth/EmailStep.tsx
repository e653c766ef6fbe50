import type { ReactElement } from 'react';
import { View } from 'react-native';
import { emailSchema, normalizeEmail } from '../../domain/account';
import { REQUIRED } from '../../domain/fieldSchemas';
import { useAuthRequest } from '../../hooks/useAuthRequest';
import { useLocalization } from '../../hooks/useLocalization';
import { hasAuthErrorReason } from '../../networking/auth/AuthError';
import { useTheme } from '../../theme/themes';
import { Button } from '../Button';
import { AppForm, type FormControls, type FormErrors } from '../forms/AppForm';
import { TextField } from '../forms/fields';
import { AuthErrorBanner } from './AuthErrorBanner';
import type { CredentialsAction } from './credentialsAction';
import { MethodLinks, MethodTabs, type SignInMethod } from './methodFields';
import { PasswordField } from './PasswordField';

interface EmailValues {
  method: SignInMethod;
  email: string;
  password: string;
}

interface EmailStepProps {
  initialMethod: SignInMethod;
  initialEmail: string;
  isEmailFixed: boolean;
  action: CredentialsAction;
  onSendCode: (email: string) => Promise<void>;
  onEnterCode: (email: string) => void;
}

export function EmailStep({
  initialMethod,
  initialEmail,
  isEmailFixed,
  action,
  onSendCode,
  onEnterCode,
}: EmailStepProps): ReactElement {
  const { t } = useLocalization();
  const { tw } = useTheme();
  const { runRequest, isPending, errorReason, clearError } = useAuthRequest();

  function validateValues({ method, email, password }: EmailValues): FormErrors {
    return {
      email: emailSchema.isValidSync(email) ? undefined : t('account.signIn.invalidEmail'),
      password: method === 'password' && password === '' ? REQUIRED : undefined,
    };
  }

  async function submitPassword(email: string, password: string): Promise<void> {
    try {
      await action.onSubmit({ email, password });
    } catch (error) {
      if (!hasAuthErrorReason(error, 'unverifiedEmail')) {
        throw error;
      }
      await onSendCode(email);
    }
  }

  function submitValues(values: EmailValues): Promise<void> {
    const email = normalizeEmail(values.email);
    return runRequest(() =>
      values.method === 'password' ? submitPassword(email, values.password) : onSendCode(email),
    );
  }

  function renderFields({ values, submitForm }: FormControls<EmailValues>): ReactElement {
    const { method } = values;
    const usesPassword = method === 'password';
    const email = normalizeEmail(values.email);
    return (
      <View style={tw`gap-3`}>
        <MethodTabs onChange={clearError} />
        <TextField
          name="email"
          icon="envelope"
          label={t('account.signIn.email')}
          hint={usesPassword ? undefined : t(`account.signIn.methodHint.${method}`)}
          readOnly={isEmailFixed}
          inputMode="email"
          autoComplete="email"
          textContentType="username"
          autoCapitalize="none"
          autoCorrect={false}
          {...(!usesPassword && { enterKeyHint: 'send', onSubmitEditing: submitForm })}
        />
        {usesPassword && (
          <PasswordField
            label={t('account.signIn.password')}
            autoComplete="current-password"
            {...(!action.isDestructive && { onSubmitEditing: submitForm })}
          />
        )}
        <AuthErrorBanner reason={errorReason} onRetry={submitForm} />
        <Button
          variant={usesPassword && action.isDestructive ? 'danger' : 'primary'}
          label={usesPassword ? action.label : t('account.signIn.sendCode')}
          isBusy={isPending}
          onPress={submitForm}
          style={tw`mt-1`}
        />
        {usesPassword && <MethodLinks canRegister={!isEmailFixed} onChange={clearError} />}
        {!usesPassword && emailSchema.isValidSync(email) && (
          <Button
            variant="link"
            size="small"
            label={t('account.signIn.enterExistingCode')}
            onPress={() => onEnterCode(email)}
          />
        )}
      </View>
    );
  }

  return (
    <AppForm<EmailValues>
      initialValues={{ method: initialMethod, email: initialEmail, password: '' }}
      validate={validateValues}
      onSubmit={submitValues}>
      {renderFields}
    </AppForm>
  );
}
