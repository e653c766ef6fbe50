import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState, type ReactElement, type ReactNode } from 'react';
import { useLocalization } from '../../hooks/useLocalization';
import { useLayout } from '../../theme/useLayout';
import { Button } from '../Button';
import { Screen } from '../layout/Screen';
import { AppForm, type AppFormProps } from './AppForm';
import { DiscardGuard } from './DiscardGuard';

interface FormScreenProps<V> extends Omit<AppFormProps<V>, 'children'> {
  title: string;
  subtitle?: string;
  /** Navigates away after a successful save. Defaults to going back. */
  onSaved?: () => void;
  children: ReactNode | ((values: V) => ReactNode);
}

export function FormScreen<V extends object>({
  title,
  subtitle,
  onSaved,
  children,
  ...formProps
}: FormScreenProps<V>): ReactElement {
  const { t } = useLocalization();
  const { isLandscape } = useLayout();
  const navigation = useNavigation();
  const [isSaved, setIsSaved] = useState(false);
  const leaveScreen = useEffectEvent(onSaved ?? navigation.goBack);

  // DiscardGuard must render without changes before the screen can be removed.
  useEffect(() => {
    if (isSaved) {
      leaveScreen();
    }
  }, [isSaved]);

  return (
    <AppForm {...formProps}>
      {({ values, isDirty, submitForm }) => {
        const saveButton = (
          <Button
            icon="check"
            size={isLandscape ? 'small' : 'medium'}
            label={t('common.save')}
            isBusy={isSaved}
            onPress={() => submitForm().then(setIsSaved)}
          />
        );
        // In landscape, the keyboard and a footer would leave no room for the focused field.
        const buttonSlot = isLandscape ? { headerActions: saveButton } : { footer: saveButton };
        return (
          <Screen title={title} subtitle={subtitle} {...buttonSlot}>
            {typeof children === 'function' ? children(values) : children}
            <DiscardGuard hasChanges={isDirty && !isSaved} />
          </Screen>
        );
      }}
    </AppForm>
  );
}
