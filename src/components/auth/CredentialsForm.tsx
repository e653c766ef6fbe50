import { useState, type ReactElement } from 'react';
import { useAccountStore } from '../../hooks/useAccountStore';
import { useLocalization } from '../../hooks/useLocalization';
import { useSetting } from '../../hooks/useSetting';
import { CodeStep } from './CodeStep';
import type { CredentialsAction } from './credentialsAction';
import { EmailStep } from './EmailStep';

/** Asks for a password or a one-time code. While an account is signed in, its address is fixed. */
export function CredentialsForm(action: CredentialsAction): ReactElement {
  const { t } = useLocalization();
  const language = useSetting('language');
  const accountEmail = useAccountStore(state => state.account?.email);
  const sendSignInCode = useAccountStore(state => state.sendSignInCode);
  const [codeEmail, setCodeEmail] = useState('');
  const [isEnteringCode, setIsEnteringCode] = useState(false);

  function openCodeStep(email: string): void {
    setCodeEmail(email);
    setIsEnteringCode(true);
  }

  async function sendCode(email: string): Promise<void> {
    await sendSignInCode(email, language);
    openCodeStep(email);
  }

  return isEnteringCode ? (
    <CodeStep
      email={codeEmail}
      action={action}
      backLabel={t(accountEmail ? 'account.code.changeMethod' : 'account.code.changeEmail')}
      onBack={() => setIsEnteringCode(false)}
      onResend={() => sendSignInCode(codeEmail, language)}
    />
  ) : (
    <EmailStep
      initialMethod={codeEmail ? 'code' : 'password'}
      initialEmail={accountEmail ?? codeEmail}
      isEmailFixed={accountEmail !== undefined}
      action={action}
      onSendCode={sendCode}
      onEnterCode={openCodeStep}
    />
  );
}
