import type { ReactElement } from 'react';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { IconPlate } from '../../../components/IconPlate';
import type { Lot } from '../../../domain/records';
import { useLocalization } from '../../../hooks/useLocalization';
import { useTheme } from '../../../theme/themes';
import { BannerOverlay } from '../banner/LiveBanner';

export function HiddenMapPanel({ lot }: { lot: Lot }): ReactElement {
  const { t } = useLocalization();
  const { tw } = useTheme();
  return (
    <Card style={tw`flex-1 items-center justify-center gap-2 overflow-hidden`}>
      <IconPlate icon="eye-slash" tone="info" size={64} />
      <AppText role="heading" variant="heading">
        {t('live.training.title')}
      </AppText>
      <AppText variant="small" color="muted" style={tw`max-w-80 text-center`}>
        {t('live.training.hiddenMessage')}
      </AppText>
      <BannerOverlay lot={lot} />
    </Card>
  );
}
