import { StackActions, useNavigation } from '@react-navigation/native';
import type { MenuAction } from '../../components/overlay/MenuButton';
import { useDeleteAction } from '../../components/overlay/useDeleteAction';
import type { Lot } from '../../domain/records';
import { useLocalization } from '../../hooks/useLocalization';

export function useLotMenuActions(lot: Lot): MenuAction[] {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const deleteAction = useDeleteAction('lots', lot, {
    label: t('lotForm.delete'),
    message: t('lotForm.deleteMessage'),
    onDeleted: () =>
      navigation.dispatch(StackActions.popTo('ProjectDetail', { projectId: lot.projectId })),
  });
  return [
    {
      label: t('lotForm.edit'),
      icon: 'pen',
      onPress: () => navigation.navigate('LotForm', { layerId: lot.layerId, lotId: lot.id }),
    },
    deleteAction,
  ];
}
