import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Card, CardHeading } from '../../components/Card';
import { MenuButton, type MenuAction } from '../../components/overlay/MenuButton';
import { useDeleteAction } from '../../components/overlay/useDeleteAction';
import { MarkerRow } from '../../components/results/MarkerRow';
import { StateCard } from '../../components/StateCard';
import type { Lot } from '../../domain/records';
import { useLocalization } from '../../hooks/useLocalization';
import { formatReferenceValue, type SpotTestRow } from '../../report/figures/calibrationFigures';
import { formatStiffness } from '../../report/figures/limitFormatting';

function SpotTestItem({ lot, row }: { lot: Lot; row: SpotTestRow }): ReactElement {
  const { t, formatter } = useLocalization();
  const navigation = useNavigation();
  const { id, referenceValue, rollerValue, isOutdated } = row.spotTest;
  const rollerText = isOutdated
    ? t('verification.spotTests.outdated')
    : formatStiffness(rollerValue, lot, formatter);
  const name = t('verification.spotTests.name', { number: row.number });
  const editAction: MenuAction = {
    label: t('verification.spotTests.edit'),
    icon: 'pen',
    onPress: () => navigation.navigate('SpotTestForm', { lotId: lot.id, spotTestId: id }),
  };
  const deleteAction = useDeleteAction(
    'spotTests',
    { id, name },
    {
      label: t('verification.spotTests.delete'),
      message: t('verification.spotTests.deleteMessage'),
    },
  );
  return (
    <MarkerRow
      marker={{ label: String(row.number), shape: 'square' }}
      title={`${formatReferenceValue(referenceValue, lot, formatter)} · ${rollerText}`}
      subtitle={row.location}
      trailing={<MenuButton title={name} label={name} actions={[editAction, deleteAction]} />}
    />
  );
}

export function SpotTestList({ lot, rows }: { lot: Lot; rows: SpotTestRow[] }): ReactElement {
  const { t } = useLocalization();
  if (rows.length === 0) {
    return (
      <StateCard
        icon="scale-balanced"
        title={t('verification.spotTests.emptyTitle')}
        message={t('verification.spotTests.emptyMessage')}
      />
    );
  }
  return (
    <Card>
      <CardHeading
        title={t('verification.spotTests.count', { count: rows.length })}
        subtitle={
          rows.some(row => row.spotTest.isOutdated)
            ? t('verification.spotTests.outdatedHint')
            : undefined
        }
      />
      {rows.map(row => (
        <SpotTestItem key={row.spotTest.id} lot={lot} row={row} />
      ))}
    </Card>
  );
}
