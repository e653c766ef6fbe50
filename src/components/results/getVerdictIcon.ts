import type { Verdict } from '../../domain/records';
import type { IconName } from '../Icon';

const VERDICT_ICONS: Record<Verdict, IconName> = { met: 'check', notMet: 'xmark' };

export function getVerdictIcon(verdict: Verdict | null): IconName {
  return verdict === null ? 'minus' : VERDICT_ICONS[verdict];
}
