import { calculateBoundaryArea } from '../../domain/geometry/validateBoundary';
import type {
  AnyRecord,
  Layer,
  Lot,
  Machine,
  Project,
  SpotTest,
  TrainingRun,
  VerificationRules,
} from '../../domain/records';
import type { Quantity } from '../../domain/units';
import { appendUnit, MISSING_VALUE } from '../../i18n/formatter';
import type { Localization } from '../../i18n/localization';
import { formatLocation } from '../../report/figures/formatLocation';
import type { RecordRepository } from '../../storage/records/recordRepository';

export interface DescriptionContext extends Localization {
  repository: RecordRepository;
}

interface FieldDescription {
  fieldName: string;
  label: string;
  /** Two values can differ although their rounded texts are equal. */
  value: unknown;
  text: string;
  quantity?: Quantity;
}

/** Without `text`, the value is formatted by its type. */
interface FieldFormat {
  label: string;
  text?: string;
  isPercentage?: boolean;
  quantity?: Quantity;
}

type FieldFormats<T> = Partial<Record<keyof T, FieldFormat>>;

function getProjectFormats({ t }: Localization): FieldFormats<Project> {
  return {
    name: { label: t('projects.form.name') },
    site: { label: t('projects.form.site') },
    client: { label: t('projects.form.client') },
    notes: { label: t('projects.form.notes') },
    archived: { label: t('projects.archivedLabel') },
  };
}

function getLayerFormats(layer: Layer, { t }: Localization): FieldFormats<Layer> {
  return {
    name: { label: t('projects.layer.name') },
    kind: { label: t('projects.layer.kind'), text: t(`common.layerKind.${layer.kind}`) },
    material: { label: t('projects.layer.material') },
    thicknessCm: { label: t('projects.layer.thickness'), quantity: 'thickness' },
    order: { label: t('projects.layer.order') },
  };
}

function getRuleFormats(
  rules: VerificationRules,
  { t }: Localization,
): FieldFormats<VerificationRules> {
  return {
    gainLimitPct: { label: t('verification.rules.gainLimit'), isPercentage: true },
    looseningLimitPct: { label: t('verification.rules.looseningLimit'), isPercentage: true },
    minWeakAreaM2: { label: t('verification.rules.minWeakArea'), quantity: 'area' },
    minSpotTestCount: { label: t('verification.rules.minSpotTestCount') },
    minCorrelationCoefficient: { label: t('verification.rules.minCorrelation') },
    standardDeviationFactor: { label: t('verification.rules.deviationFactor') },
    referenceKind: {
      label: t('verification.rules.referenceKind'),
      text: t(`verification.referenceKind.${rules.referenceKind}`),
    },
    requiredReferenceValue: { label: t('verification.calibration.requiredValue') },
  };
}

function formatBoundary({ boundary }: Lot, { t, formatter }: Localization): string {
  if (boundary === null) {
    return MISSING_VALUE;
  }
  const area = formatter.formatQuantity('area', calculateBoundaryArea(boundary));
  return t('sync.field.boundaryValue', { cornerCount: boundary.length, area });
}

function getLotFormats(lot: Lot, context: DescriptionContext): FieldFormats<Lot> {
  const { t, repository } = context;
  const layer = repository.getRecord('layers', lot.layerId);
  return {
    name: { label: t('lotForm.name') },
    layerId: { label: t('lotForm.layer'), text: layer?.name ?? t('sync.conflict.deleted') },
    machineType: {
      label: t('lotForm.machineType'),
      text: t(`common.machineType.${lot.machineType}`),
    },
    mode: { label: t('lotForm.mode'), text: t(`common.recordingMode.${lot.mode}`) },
    boundary: { label: t('sync.field.boundary'), text: formatBoundary(lot, context) },
    laneCount: { label: t('lotForm.laneCount') },
    laneWidthM: { label: t('lotForm.laneWidth'), quantity: 'width' },
    laneLengthM: { label: t('lotForm.laneLength'), quantity: 'distance' },
    targetStiffness: { label: t('lotForm.targetStiffness') },
    stiffnessUnit: { label: t('lotForm.stiffnessUnit') },
    targetTempMin: { label: t('lotForm.targetTempMin'), quantity: 'temperature' },
    targetTempMax: { label: t('lotForm.targetTempMax'), quantity: 'temperature' },
    targetPasses: { label: t('lotForm.targetPasses') },
    requiredCompliancePct: { label: t('lotForm.requiredCompliance'), isPercentage: true },
    isTraining: { label: t('lotForm.training') },
    trainerNote: { label: t('training.commentsLabel') },
  };
}

function getMachineFormats({ type }: Machine, { t }: Localization): FieldFormats<Machine> {
  return {
    name: { label: t('connection.settings.name') },
    type: { label: t('connection.settings.type'), text: t(`common.machineType.${type}`) },
    drumWidthM: { label: t('common.machine.drumWidth'), quantity: 'width' },
    antennaOffsetM: { label: t('common.machine.antennaOffset'), quantity: 'width' },
    stiffnessUnit: { label: t('common.machine.stiffnessUnit') },
  };
}

function getSpotTestFormats(
  { location }: SpotTest,
  localization: Localization,
): FieldFormats<SpotTest> {
  const { t } = localization;
  return {
    location: { label: t('sync.field.location'), text: formatLocation(location, localization) },
    referenceValue: { label: t('sync.field.referenceValue') },
    rollerValue: { label: t('verification.spotTests.rollerValue') },
  };
}

function getTrainingRunFormats(
  { softSpotLocations }: TrainingRun,
  { t, formatter }: Localization,
): FieldFormats<TrainingRun> {
  return {
    softSpotLocations: {
      label: t('sync.field.softSpots'),
      text: formatter.formatNumber(softSpotLocations.length),
    },
    estimatedPassCount: { label: t('sync.field.estimatedPasses') },
    isEstimatedReady: { label: t('sync.field.estimatedReady') },
  };
}

function formatValue(
  value: unknown,
  { quantity, isPercentage }: FieldFormat,
  { t, formatter }: Localization,
): string {
  if (typeof value === 'boolean') {
    return t(value ? 'sync.field.yes' : 'sync.field.no');
  }
  if (typeof value === 'number') {
    const text = formatter.formatSetting(value, quantity);
    return isPercentage ? appendUnit(text, '%') : text;
  }
  return typeof value === 'string' && value !== '' ? value : MISSING_VALUE;
}

/** The fields that a user edits. Empty for the records that sync merges by itself. */
export function describeFields(record: AnyRecord, context: DescriptionContext): FieldDescription[] {
  function applyFormats<T extends object>(values: T, formats: FieldFormats<T>): FieldDescription[] {
    return (Object.entries(formats) as [keyof T & string, FieldFormat][]).map(
      ([fieldName, format]) => {
        const value = values[fieldName];
        return {
          ...format,
          fieldName,
          value,
          text: format.text ?? formatValue(value, format, context),
        };
      },
    );
  }

  if ('ownerId' in record) {
    return applyFormats(record, getProjectFormats(context));
  }
  if ('thicknessCm' in record) {
    return applyFormats(record, getLayerFormats(record, context));
  }
  if ('verificationRules' in record) {
    const rules = record.verificationRules;
    return [
      ...applyFormats(record, getLotFormats(record, context)),
      ...applyFormats(rules, getRuleFormats(rules, context)),
    ];
  }
  if ('drumWidthM' in record) {
    return applyFormats(record, getMachineFormats(record, context));
  }
  if ('rollerValue' in record) {
    return applyFormats(record, getSpotTestFormats(record, context));
  }
  if ('softSpotLocations' in record) {
    return applyFormats(record, getTrainingRunFormats(record, context));
  }
  return 'reason' in record
    ? applyFormats(record, { reason: { label: context.t('result.sessions.reason') } })
    : [];
}
