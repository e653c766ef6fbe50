import type { ReactElement } from 'react';
import { useField } from 'react-final-form';
import { View } from 'react-native';
import { useLocalization } from '../../hooks/useLocalization';
import { useTheme } from '../../theme/themes';
import { Button } from '../Button';
import { Tabs } from '../Tabs';

/** The three code methods send the same request and differ only in their hint. */
export type SignInMethod = 'password' | 'code' | 'recoveryCode' | 'registrationCode';

interface MethodFieldProps {
  onChange: () => void;
}

function useMethodField(onChange: () => void): [SignInMethod, (method: SignInMethod) => void] {
  const { input } = useField<SignInMethod>('method');

  function selectMethod(method: SignInMethod): void {
    input.onChange(method);
    onChange();
  }

  return [input.value, selectMethod];
}

export function MethodTabs({ onChange }: MethodFieldProps): ReactElement {
  const { t } = useLocalization();
  const [method, selectMethod] = useMethodField(onChange);
  return (
    <Tabs<SignInMethod>
      choices={[
        { value: 'password', label: t('account.signIn.passwordMethod') },
        { value: 'code', label: t('account.signIn.codeMethod') },
      ]}
      value={method === 'password' ? 'password' : 'code'}
      onChange={selectMethod}
    />
  );
}

export function MethodLinks({
  canRegister,
  onChange,
}: MethodFieldProps & { canRegister: boolean }): ReactElement {
  const { t } = useLocalization();
  const { tw } = useTheme();
  const [, selectMethod] = useMethodField(onChange);
  return (
    <View style={tw`-mt-2 gap-1`}>
      <Button
        variant="link"
        size="small"
        label={t('account.signIn.forgotPassword')}
        onPress={() => selectMethod('recoveryCode')}
      />
      {canRegister && (
        <Button
          variant="secondary"
          icon="user-plus"
          label={t('account.signIn.createAccount')}
          onPress={() => selectMethod('registrationCode')}
        />
      )}
    </View>
  );
}
