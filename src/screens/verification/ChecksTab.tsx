import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Card, CardHeading } from '../../components/Card';
import { ScrollContent } from '../../components/layout/Screen';
import { DownloadBanner } from '../../components/results/DownloadBanner';
import { StatusChip } from '../../components/StatusChip';
import type { WeakAreaResult } from '../../domain/verification/weakAreas';
import { useLocalization } from '../../hooks/useLocalization';
import { createCheckFigures, type CheckFigure } from '../../report/figures/checkFigures';
import { createNotes } from '../../report/figures/notes';
import type { LotResults } from '../../report/figures/types';
import { VerdictCard } from './VerdictCard';

interface ChecksTabProps {
  results: LotResults;
  weakAreas: WeakAreaResult | null;
}

function CheckCard({ check }: { check: CheckFigure }): ReactElement {
  const { t } = useLocalization();
  return (
    <Card>
      <CardHeading
        title={check.title}
        subtitle={check.isAdvisory ? t('verification.advisory') : undefined}
        trailing={<StatusChip label={check.status} tone={check.tone} />}
      />
      <AppText variant="small">{check.finding}</AppText>
      <AppText variant="caption" color="muted">
        {check.rule}
      </AppText>
    </Card>
  );
}

export function ChecksTab({ results, weakAreas }: ChecksTabProps): ReactElement {
  const localization = useLocalization();
  return (
    <ScrollContent>
      <DownloadBanner lotId={results.lot.id} />
      <VerdictCard results={results} />
      {createCheckFigures(results, weakAreas, localization).map(check => (
        <CheckCard key={check.id} check={check} />
      ))}
      {createNotes(results, localization).map(note => (
        <Banner key={note.id} tone={note.tone} message={note.text} />
      ))}
    </ScrollContent>
  );
}
