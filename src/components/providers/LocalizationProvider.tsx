import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppServices } from '../../hooks/useAppServices';
import { LocalizationContext } from '../../hooks/useLocalization';
import { useSetting } from '../../hooks/useSetting';
import { createFormatter } from '../../i18n/formatter';

export function LocalizationProvider({ children }: { children: ReactNode }): ReactElement {
  const { i18n, device } = useAppServices();
  const { t } = useTranslation(undefined, { i18n });
  const language = useSetting('language');
  const unitSystem = useSetting('unitSystem');
  const localization = useMemo(
    () => ({
      t,
      formatter: createFormatter({ language, unitSystem, systemLocaleTag: device.getLocaleTag() }),
    }),
    [t, language, unitSystem, device],
  );
  return <LocalizationContext value={localization}>{children}</LocalizationContext>;
}
