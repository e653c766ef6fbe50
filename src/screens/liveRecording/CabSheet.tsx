import type { ComponentProps, ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/overlay/Sheet';
import { useLocalization } from '../../hooks/useLocalization';

/** Ends with Cancel, which covers Start and Stop: a double tap on those then decides nothing. */
export function CabSheet({ children, ...sheetProps }: ComponentProps<typeof Sheet>): ReactElement {
  const { t } = useLocalization();
  return (
    <Sheet {...sheetProps}>
      {children}
      <Button variant="plain" label={t('common.cancel')} onPress={sheetProps.onClose} />
    </Sheet>
  );
}
