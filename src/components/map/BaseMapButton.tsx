import type { ReactElement } from 'react';
import type { BaseMapKind } from '../../domain/settings';
import { useAppServices } from '../../hooks/useAppServices';
import { useLocalization } from '../../hooks/useLocalization';
import { useSetting } from '../../hooks/useSetting';
import { AppText } from '../AppText';
import { MapChoiceButton } from './MapChoiceButton';

export function BaseMapButton(): ReactElement {
  const { t } = useLocalization();
  const { settingsStore } = useAppServices();
  return (
    <MapChoiceButton<BaseMapKind>
      icon="map"
      title={t('map.baseMap.title')}
      choices={[
        { value: 'grid', icon: 'border-all', label: t('map.baseMap.grid') },
        { value: 'map', icon: 'map', label: t('map.baseMap.map') },
        { value: 'satellite', icon: 'earth-europe', label: t('map.baseMap.satellite') },
      ]}
      value={useSetting('baseMapKind')}
      onChange={baseMapKind => settingsStore.setState({ baseMapKind })}>
      <AppText variant="caption" color="muted">
        {t('map.baseMap.hint')}
      </AppText>
    </MapChoiceButton>
  );
}
