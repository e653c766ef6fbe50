import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import type { Lot } from '../../domain/records';
import { useLocalization } from '../../hooks/useLocalization';
import { useConnectionState } from '../../hooks/useRecorder';
import { findMachineNotice } from './connectionModel';

/** Tells the driver when the connected machine does not suit the lot. */
export function MachineBanner({ lot }: { lot: Lot }): ReactElement | null {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const machine = useConnectionState(state => state.machine);
  const notice = machine && findMachineNotice(lot, machine);

  if (notice === null) {
    return null;
  }
  const editAction = {
    label: t('connection.notice.editTargets'),
    onPress: () => navigation.navigate('LotForm', { layerId: lot.layerId, lotId: lot.id }),
  };
  return (
    <Banner
      tone="warning"
      message={t(`connection.notice.${notice}.title`)}
      detail={t(`connection.notice.${notice}.detail`)}
      action={notice === 'stiffnessUnit' ? undefined : editAction}
    />
  );
}
