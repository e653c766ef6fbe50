import { useEffect } from 'react';
import { useForm } from 'react-final-form';
import { showToast } from '../../hooks/useAction';
import { useLocalization } from '../../hooks/useLocalization';

interface FieldRestorerProps {
  /** The stored values by field path. Empty while no locked field differs from its record. */
  storedValues: object;
}

/** Sync can lock a field while the form holds another value for it. This reverts the field. */
export function FieldRestorer({ storedValues }: FieldRestorerProps): null {
  const { t } = useLocalization();
  const form = useForm();

  useEffect(() => {
    const entries = Object.entries(storedValues);
    if (entries.length > 0) {
      form.batch(() => entries.forEach(([path, value]) => form.change(path, value)));
      showToast('error', t('lotForm.fieldsRestored'));
    }
  }, [storedValues, form, t]);

  return null;
}
