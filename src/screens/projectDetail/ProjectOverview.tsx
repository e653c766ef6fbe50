import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { HeroCard } from '../../components/HeroCard';
import { StatusChip } from '../../components/StatusChip';
import { ValueRow } from '../../components/ValueRow';
import type { Project } from '../../domain/records';
import { useAccountServices } from '../../hooks/useAccountServices';
import { useForegroundStore } from '../../hooks/useForegroundStore';
import { useLocalization } from '../../hooks/useLocalization';
import { useTheme } from '../../theme/themes';
import type { LayerSection } from './projectDetailModel';

interface ProjectOverviewProps {
  project: Project;
  sections: LayerSection[];
}

export function ProjectOverview({ project, sections }: ProjectOverviewProps): ReactElement {
  const { t, formatter } = useLocalization();
  const { tw } = useTheme();
  const { progressStore } = useAccountServices().storage.compactionService;
  const lotItems = sections.flatMap(section => section.data);
  const rolledAreaM2 = useForegroundStore(progressStore, progress =>
    lotItems.reduce((sum, { lot }) => sum + (progress[lot.id]?.coveredAreaM2 ?? 0), 0),
  );
  const reportCount = lotItems.reduce((sum, item) => sum + item.reportCount, 0);

  return (
    <View style={tw`gap-3 pb-3`}>
      <HeroCard
        label={t('projects.detail.areaRolled')}
        value={formatter.formatValue('area', rolledAreaM2)}
        unit={formatter.getUnit('area').symbol}
        badge={
          project.archived && <StatusChip tone="neutral" label={t('projects.archivedLabel')} />
        }
        secondaryValues={[
          { label: t('projects.detail.layers'), value: formatter.formatNumber(sections.length) },
          { label: t('projects.detail.lots'), value: formatter.formatNumber(lotItems.length) },
          { label: t('projects.detail.reports'), value: formatter.formatNumber(reportCount) },
        ]}
      />
      {(project.client !== '' || project.notes !== '') && (
        <Card style={tw`gap-2`}>
          {project.client !== '' && (
            <ValueRow label={t('projects.form.client')} value={project.client} />
          )}
          {project.notes !== '' && (
            <AppText variant="caption" color="muted" numberOfLines={6}>
              {project.notes}
            </AppText>
          )}
        </Card>
      )}
    </View>
  );
}
