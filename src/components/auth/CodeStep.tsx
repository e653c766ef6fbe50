import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_LIFETIME_MIN } from '../../domain/account';
import { showToast } from '../../hooks/useAction';
import { useAppServices } from '../../hooks/useAppServices';
import { useAuthRequest } from '../../hooks/useAuthRequest';
import { useBackButton } from '../../hooks/useBackButton';
import { useLocalization } from '../../hooks/useLocalization';
import { hasAuthErrorReason } from '../../networking/auth/AuthError';
import { useTheme } from '../../theme/themes';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { AuthErrorBanner } from './AuthErrorBanner';
import { CodeInput } from './CodeInput';
import type { CredentialsAction } from './credentialsAction';
import { ResendCodeButton } from './ResendCodeButton';

interface CodeStepProps {
  email: string;
  action: CredentialsAction;
  backLabel: string;
  onBack: () => void;
  onResend: () => Promise<void>;
}

export function CodeStep({
  email,
  action,
  backLabel,
  onBack,
  onResend,
}: CodeStepProps): ReactElement {
  const { t } = useLocalization();
  const { tw } = useTheme();
  const { clock } = useAppServices();
  const { runRequest, isPending, errorReason } = useAuthRequest();
  const [code, setCode] = useState('');
  const [sentAtMs, setSentAtMs] = useState(() => clock.getMonotonicMs());
  useBackButton(onBack);

  function submitCode(submittedCode: string): Promise<void> {
    return runRequest(async () => {
      try {
        await action.onSubmit({ email, code: submittedCode });
      } catch (error) {
        if (hasAuthErrorReason(error, 'wrongCode', 'expiredCode', 'tooManyAttempts')) {
          setCode('');
        }
        throw error;
      }
    });
  }

  function changeCode(nextCode: string): void {
    setCode(nextCode);
    if (nextCode !== code && nextCode.length === SIGN_IN_CODE_LENGTH && !action.isDestructive) {
      submitCode(nextCode);
    }
  }

  function resendCode(): Promise<void> {
    return runRequest(async () => {
      setCode('');
      await onResend();
      setSentAtMs(clock.getMonotonicMs());
      showToast('success', t('account.code.resent'));
    });
  }

  const isComplete = code.length === SIGN_IN_CODE_LENGTH;
  return (
    <View style={tw`gap-3`}>
      <View accessible>
        <AppText variant="small" color="muted">
          {t('account.code.instruction')}
        </AppText>
        <AppText variant="strong">{email}</AppText>
      </View>
      <CodeInput code={code} onChange={changeCode} />
      {errorReason ? (
        <AuthErrorBanner
          reason={errorReason}
          onRetry={() => (isComplete ? submitCode(code) : resendCode())}
        />
      ) : (
        <AppText variant="caption" color="muted">
          {t('account.code.validity', { minutes: SIGN_IN_CODE_LIFETIME_MIN })}
        </AppText>
      )}
      <Button
        variant={action.isDestructive ? 'danger' : 'primary'}
        label={action.label}
        isBusy={isPending && isComplete}
        isDisabled={!isComplete}
        onPress={() => submitCode(code)}
      />
      <ResendCodeButton sentAtMs={sentAtMs} onPress={resendCode} />
      <Button variant="link" size="small" label={backLabel} onPress={onBack} />
    </View>
  );
}
