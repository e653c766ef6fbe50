import { useRef, useState, type ComponentRef, type ReactElement, type ReactNode } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { useLocalization } from '../../hooks/useLocalization';
import { useTheme } from '../../theme/themes';
import { FONT_FAMILIES, MAX_FONT_SCALE, type ColorName } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { useFieldRef } from '../layout/FieldScrollView';
import { FieldFrame } from './FieldFrame';
import { useFocusOrder } from './focusOrder';

export const INPUT_STYLE = {
  fontFamily: FONT_FAMILIES.regular,
  fontSize: 16,
  includeFontPadding: false,
};

export interface TextBoxProps extends Omit<TextInputProps, 'style'> {
  label: string;
  hint?: string;
  error?: string;
  icon?: IconName;
  unit?: string;
  trailing?: ReactNode;
}

function getBorderColor(hasError: boolean, isFocused: boolean): ColorName {
  if (hasError) {
    return 'error';
  }
  return isFocused ? 'success' : 'inputOutline';
}

export function TextBox({
  label,
  hint,
  error,
  icon,
  unit,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: TextBoxProps): ReactElement {
  const { t } = useLocalization();
  const { tw, colors } = useTheme();
  const inputRef = useRef<ComponentRef<typeof TextInput>>(null);
  const [isFocused, setIsFocused] = useState(false);
  const fieldRef = useFieldRef(isFocused);
  const { multiline = false, readOnly = false } = inputProps;
  const focusNextInput = useFocusOrder(inputRef, error !== undefined, readOnly);

  return (
    <FieldFrame ref={fieldRef} label={label} hint={hint} error={error}>
      <View
        style={tw.style(
          `flex-row items-center gap-2 border pl-5 border-${getBorderColor(error !== undefined, isFocused)}`,
          multiline ? 'rounded-card' : 'rounded-full',
          readOnly ? 'border-outline bg-inset' : 'bg-card',
          trailing ? 'pr-1' : 'pr-5',
        )}>
        {icon && <Icon name={icon} size={16} color="muted" />}
        <TextInput
          ref={inputRef}
          aria-label={label}
          accessibilityHint={error ?? unit}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.placeholder}
          // The number pads of iOS have no return key.
          inputAccessoryViewButtonLabel={t('common.continue')}
          disableFullscreenUI
          {...(multiline
            ? { textAlignVertical: 'top' }
            : { enterKeyHint: 'next', submitBehavior: 'submit', onSubmitEditing: focusNextInput })}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            INPUT_STYLE,
            tw.style(
              'min-w-0 flex-1 px-0 text-text',
              multiline ? 'max-h-48 min-h-28 py-3' : 'min-h-13 py-0',
            ),
          ]}
          {...inputProps}
        />
        {unit ? (
          <AppText variant="small" color="muted">
            {unit}
          </AppText>
        ) : null}
        {trailing}
      </View>
    </FieldFrame>
  );
}
