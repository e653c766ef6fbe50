import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { CardHeading } from '../../components/Card';
import { MenuButton, type MenuAction } from '../../components/overlay/MenuButton';
import { useDeleteAction } from '../../components/overlay/useDeleteAction';
import type { Layer } from '../../domain/records';
import { useLocalization } from '../../hooks/useLocalization';
import { useTheme } from '../../theme/themes';

// The card of a layer consists of separate list items, so that its lots are virtualized.

export function LayerCardHeader({ layer }: { layer: Layer }): ReactElement {
  const { t, formatter } = useLocalization();
  const { tw } = useTheme();
  const navigation = useNavigation();
  const editAction: MenuAction = {
    label: t('projects.layer.edit'),
    icon: 'pen',
    onPress: () =>
      navigation.navigate('LayerForm', { projectId: layer.projectId, layerId: layer.id }),
  };
  const deleteAction = useDeleteAction('layers', layer, {
    label: t('projects.layer.delete'),
    message: t('projects.layer.deleteMessage'),
  });
  const material = layer.material || t(`common.layerKind.${layer.kind}`);

  return (
    <View style={tw`rounded-t-card border border-b-0 border-outline bg-card pb-3 pl-4 pr-1 pt-4`}>
      <CardHeading
        icon={layer.kind === 'asphalt' ? 'road' : 'mound'}
        title={layer.name}
        subtitle={`${material} · ${formatter.formatSetting(layer.thicknessCm, 'thickness')}`}
        trailing={
          <MenuButton
            title={layer.name}
            label={t('projects.actionsFor', { name: layer.name })}
            actions={[editAction, deleteAction]}
          />
        }
      />
    </View>
  );
}

export function LayerCardFooter({ layer }: { layer: Layer }): ReactElement {
  const { t } = useLocalization();
  const { tw } = useTheme();
  const navigation = useNavigation();
  return (
    <View style={tw`mb-3 rounded-b-card border border-t-0 border-outline bg-card px-4 pb-4`}>
      <Button
        variant="tinted"
        size="small"
        icon="plus"
        label={t('projects.detail.addLot')}
        aria-label={t('projects.detail.addLotTo', { name: layer.name })}
        onPress={() => navigation.navigate('LotForm', { layerId: layer.id })}
      />
    </View>
  );
}
