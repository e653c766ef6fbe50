import type { ReactElement } from 'react';
import { object } from 'yup';
import { AuthErrorBanner } from '../../components/auth/AuthErrorBanner';
import { Button } from '../../components/Button';
import { AppForm } from '../../components/forms/AppForm';
import { TextField } from '../../components/forms/fields';
import { Sheet } from '../../components/overlay/Sheet';
import { MAX_DISPLAY_NAME_LENGTH } from '../../domain/account';
import { createTextSchema, findViolations } from '../../domain/fieldSchemas';
import { useAccountStore } from '../../hooks/useAccountStore';
import { useAuthRequest } from '../../hooks/useAuthRequest';
import { useLocalization } from '../../hooks/useLocalization';

const formSchema = object({ displayName: createTextSchema(MAX_DISPLAY_NAME_LENGTH) });

export function DisplayNameSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useLocalization();
  const storedName = useAccountStore(state => state.account?.displayName ?? '');
  const updateDisplayName = useAccountStore(state => state.updateDisplayName);
  const { runRequest, isPending, errorReason } = useAuthRequest();
  return (
    <Sheet title={t('account.displayName.title')} onClose={onClose}>
      <AppForm
        initialValues={{ displayName: storedName }}
        validate={values => findViolations(formSchema, values)}
        onSubmit={({ displayName }) =>
          runRequest(() => updateDisplayName(displayName).then(onClose))
        }>
        {({ submitForm }) => (
          <>
            <TextField
              name="displayName"
              label={t('account.displayName.label')}
              autoComplete="name"
              autoCapitalize="words"
              enterKeyHint="done"
              onSubmitEditing={submitForm}
            />
            <AuthErrorBanner reason={errorReason} onRetry={submitForm} />
            <Button icon="check" label={t('common.save')} isBusy={isPending} onPress={submitForm} />
          </>
        )}
      </AppForm>
    </Sheet>
  );
}
