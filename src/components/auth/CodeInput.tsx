import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CodeField, type RenderCellOptions } from 'react-native-confirmation-code-field';
import { SIGN_IN_CODE_LENGTH } from '../../domain/account';
import { useLocalization } from '../../hooks/useLocalization';
import { useTheme } from '../../theme/themes';
import { AppText } from '../AppText';

interface CodeInputProps {
  code: string;
  onChange: (code: string) => void;
}

function CodeCell({ symbol, isFocused }: RenderCellOptions): ReactElement {
  const { tw } = useTheme();
  return (
    <View
      aria-hidden
      style={tw.style(
        'h-15 flex-1 items-center justify-center rounded-block bg-card',
        isFocused ? 'border-2 border-success' : 'border border-inputOutline',
      )}>
      <AppText variant="title">{symbol}</AppText>
    </View>
  );
}

export function CodeInput({ code, onChange }: CodeInputProps): ReactElement {
  const { t } = useLocalization();
  const { tw } = useTheme();
  return (
    <CodeField
      aria-label={t('account.code.label')}
      autoFocus
      cellCount={SIGN_IN_CODE_LENGTH}
      inputMode="numeric"
      // The default limit would truncate pasted text before its spaces are removed.
      maxLength={undefined}
      value={code}
      onChangeText={text => onChange(text.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH))}
      renderCell={cell => <CodeCell key={cell.index} {...cell} />}
      rootStyle={tw`gap-2`}
    />
  );
}
