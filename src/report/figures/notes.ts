import { isSessionExcluded } from '../../domain/isSessionExcluded';
import { isTemperatureApplicable } from '../../domain/lotRules';
import type { Session } from '../../domain/records';
import { verifyLot } from '../../domain/verification/verifyLot';
import type { Localization } from '../../i18n/localization';
import type { LotResults } from './types';

/** With a worse median accuracy, pass counts are indicative. */
const MAX_RELIABLE_ACCURACY_M = 0.5;

interface NoteRule {
  tone: 'warning' | 'info';
  isApplicable(results: LotResults): boolean;
}

function listIncludedSessions({ sessions, exclusions }: LotResults): Session[] {
  return sessions.filter(session => !isSessionExcluded(session, exclusions));
}

const NOTE_RULES = {
  unfinishedSession: {
    tone: 'warning',
    isApplicable: results =>
      listIncludedSessions(results).some(({ state }) => state !== 'completed'),
  },
  damagedData: {
    tone: 'warning',
    isApplicable: ({ summary }) => summary.sessions.some(session => session.damagedBlockCount > 0),
  },
  ignoredStiffness: {
    tone: 'warning',
    isApplicable: ({ summary }) => summary.sessions.some(session => session.isStiffnessIgnored),
  },
  stiffnessNotMeasured: {
    tone: 'warning',
    isApplicable: ({ lot, summary }) =>
      lot.targetStiffness !== null && summary.coveredCellCount > 0 && summary.stiffness === null,
  },
  temperatureNotMeasured: {
    tone: 'warning',
    isApplicable: ({ lot, summary }) =>
      lot.targetTempMin !== null && summary.coveredCellCount > 0 && summary.tempC === null,
  },
  indicativePasses: {
    tone: 'warning',
    // Lane lots count passes without positions.
    isApplicable: ({ lot, summary }) =>
      lot.mode === 'area' && (summary.medianAccuracyM ?? 0) > MAX_RELIABLE_ACCURACY_M,
  },
  unknownAccuracy: {
    tone: 'warning',
    isApplicable: ({ lot, summary }) =>
      lot.mode === 'area' && summary.coveredCellCount > 0 && summary.medianAccuracyM === null,
  },
  wideLanes: {
    tone: 'warning',
    isApplicable: results =>
      listIncludedSessions(results).some(
        session => session.machineSettings.drumWidthM < (results.lot.laneWidthM ?? 0),
      ),
  },
  outdatedSpotTests: {
    tone: 'warning',
    isApplicable: ({ spotTests }) => spotTests.some(spotTest => spotTest.isOutdated),
  },
  stiffnessExcluded: {
    tone: 'info',
    isApplicable: ({ lot }) => lot.targetStiffness === null,
  },
  temperatureExcluded: {
    tone: 'info',
    isApplicable: ({ lot, layerKind }) =>
      lot.targetTempMin === null && isTemperatureApplicable(layerKind, lot.machineType),
  },
  sessionExcluded: {
    tone: 'info',
    isApplicable: results => listIncludedSessions(results).length < results.sessions.length,
  },
  uncalibrated: {
    tone: 'info',
    isApplicable: results =>
      results.summary.stiffness !== null && !verifyLot(results).calibration?.isUsable,
  },
} satisfies Record<string, NoteRule>;

type NoteId = keyof typeof NOTE_RULES;

/** A caveat that a reader needs to interpret the figures. */
export interface Note {
  id: NoteId;
  tone: NoteRule['tone'];
  text: string;
}

export function createNotes(results: LotResults, { t, formatter }: Localization): Note[] {
  const values = {
    unit: results.lot.stiffnessUnit,
    accuracy: formatter.formatAccuracy(results.summary.medianAccuracyM),
  };
  return (Object.keys(NOTE_RULES) as NoteId[])
    .filter(id => NOTE_RULES[id].isApplicable(results))
    .map(id => ({ id, tone: NOTE_RULES[id].tone, text: t(`result.notes.${id}`, values) }));
}
