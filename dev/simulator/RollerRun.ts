import type { Point } from '../../src/domain/geometry/types';
import { RADIANS_PER_DEGREE } from '../../src/domain/geometry/localProjection';
import type { Lot } from '../../src/domain/records';
import { KMH_PER_METRE_PER_MS, type Sample } from '../../src/domain/sample';
import { getSitePosition } from '../fixtures/recordFixtures';
import { createGroundModel, type GroundModel } from './groundModel';
import { createLotFrame, type LotFrame } from './lotFrame';
import { createNoiseGenerator, type GenerateNoise } from './noiseGenerator';
import {
  getDrumPose,
  getPassCount,
  getVibrationMode,
  planPasses,
  type DrumPose,
  type PlannedPass,
} from './rollingPlan';
import type { SimulatedMachine } from './simulatedMachines';
import { listStrips } from './strips';

export const EPOCH_INTERVAL_MS = 100;
export const EPOCHS_PER_SECOND = 1000 / EPOCH_INTERVAL_MS;
export const DEFAULT_SEED = 1;

const ACCELERATION_M_PER_S2 = 0.8;
const CREEP_SPEED_KMH = 0.3;
/** The exciter switches off automatically below this speed. */
const MIN_EXCITER_SPEED_KMH = 1.5;
const RTK_ACCURACY_M = 0.02;
/** The drum starts to jump at this multiple of the target stiffness. */
const JUMP_STIFFNESS_RATIO = 1.2;

type PositionValues = Pick<Sample, 'lat' | 'lng' | 'accuracyM' | 'laneIndex' | 'laneDistanceM'>;
type SensorValues = Pick<
  Sample,
  'vibMode' | 'stiffness' | 'frequencyHz' | 'amplitudeMm' | 'jumpPct' | 'tempC'
>;

/** A machine that rolls a lot from its edge to the last planned pass, and then stands still. */
export class RollerRun {
  private readonly generateNoise: GenerateNoise;
  private readonly frame: LotFrame;
  private readonly ground: GroundModel;
  private readonly passes: PlannedPass[];
  private passIndex = 0;
  private passDistanceM = 0;
  private lastStiffness = 0;

  constructor(
    private readonly lot: Lot,
    private readonly machine: SimulatedMachine,
    seed: number,
  ) {
    this.generateNoise = createNoiseGenerator(seed);
    this.frame = createLotFrame(lot);
    this.ground = createGroundModel(lot, this.frame, this.generateNoise);
    this.passes = planPasses(lot, listStrips(lot, this.frame, machine.settings.drumWidthM));
  }

  isFinished(): boolean {
    return this.passIndex === this.passes.length - 1 && this.getRemainingDistanceM() <= 0;
  }

  /** Advances the machine by one epoch, unless `isMoving` is false. */
  generateSample(timestampMs: number, isMoving = true): Sample {
    const speedKmh = isMoving && !this.isFinished() ? this.advanceMachine() : 0;
    const pass = this.passes[this.passIndex];
    const pose = getDrumPose(pass, this.passDistanceM);
    const isForward = pass.endY > pass.startY;
    const courseDeg = this.frame.bearingDeg + pose.frontAngleDeg + (isForward ? 360 : 180);
    return {
      timestampMs,
      isSegmentStart: false,
      speedKmh,
      gear: isForward ? 'forward' : 'reverse',
      headingDeg: (courseDeg + 0.2 * this.generateNoise()) % 360,
      ...this.measurePosition(pose),
      ...this.readSensors(pose.point, pass.passNumber, speedKmh),
    };
  }

  private getRemainingDistanceM(): number {
    const { startY, endY } = this.passes[this.passIndex];
    return Math.abs(endY - startY) - this.passDistanceM;
  }

  /** Returns the speed. The machine enters its first pass at working speed. */
  private advanceMachine(): number {
    if (this.getRemainingDistanceM() <= 0) {
      this.passIndex++;
      this.passDistanceM = 0;
    }
    const startDistanceM = this.passIndex === 0 ? Infinity : this.passDistanceM;
    const remainingDistanceM = this.getRemainingDistanceM();
    const reversalDistanceM = Math.min(startDistanceM, remainingDistanceM);
    const speedKmh = Math.min(
      this.addNoise(this.machine.speedKmh, 0.02),
      Math.max(CREEP_SPEED_KMH, 3.6 * Math.sqrt(2 * ACCELERATION_M_PER_S2 * reversalDistanceM)),
    );
    this.passDistanceM += (speedKmh * EPOCH_INTERVAL_MS) / KMH_PER_METRE_PER_MS;
    return speedKmh;
  }

  private measurePosition({ point, frontAngleDeg }: DrumPose): PositionValues {
    const { antennaOffsetM } = this.machine.settings;
    const angleRad = frontAngleDeg * RADIANS_PER_DEGREE;
    const antenna = {
      x:
        point.x - antennaOffsetM * Math.sin(angleRad) + (RTK_ACCURACY_M / 2) * this.generateNoise(),
      y:
        point.y - antennaOffsetM * Math.cos(angleRad) + (RTK_ACCURACY_M / 2) * this.generateNoise(),
    };
    return {
      // A lane lot has no coordinates, so its antenna moves around the origin of the fixtures.
      ...getSitePosition(antenna.x, antenna.y),
      accuracyM: RTK_ACCURACY_M,
      laneIndex: null,
      laneDistanceM: null,
      ...this.frame.getLocation(this.lot.mode === 'lane' ? point : antenna),
    };
  }

  /** Like real rollers, it reports 0 while the exciter is off and a stale value in static mode. */
  private readSensors(point: Point, passNumber: number, speedKmh: number): SensorValues {
    const { ground, machine } = this;
    const passCount = getPassCount(this.lot);
    const progressRatio = (passNumber - 1) / (passCount - 2);
    const vibMode = getVibrationMode(passNumber, passCount);
    const isExciterOn = vibMode !== 'static' && speedKmh >= MIN_EXCITER_SPEED_KMH;
    if (isExciterOn) {
      this.lastStiffness = this.addNoise(ground.getStiffness(point, progressRatio), 0.025);
    }
    const excessRatio = this.lastStiffness / ground.targetStiffness - JUMP_STIFFNESS_RATIO;
    const hasThermometer = machine.settings.type === 'tandem';
    return {
      vibMode,
      stiffness: isExciterOn || vibMode === 'static' ? this.lastStiffness : 0,
      frequencyHz: isExciterOn ? this.addNoise(machine.frequencyHz, 0.015) : 0,
      amplitudeMm: isExciterOn ? this.addNoise(machine.amplitudeMm, 0.03) : 0,
      jumpPct: isExciterOn && vibMode === 'vibration' ? Math.max(0, 100 * excessRatio) : 0,
      tempC: hasThermometer ? this.addNoise(ground.getTempC(point, progressRatio), 0.003) : null,
    };
  }

  private addNoise(value: number, relativeAmplitude: number): number {
    return value * (1 + relativeAmplitude * this.generateNoise());
  }
}
