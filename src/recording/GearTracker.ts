import { createLocalProjection, RADIANS_PER_DEGREE } from '../domain/geometry/localProjection';
import type { LatLng } from '../domain/geometry/types';
import { MIN_MOVING_SPEED_KMH, type Gear } from '../domain/sample';
import type { Fix } from '../receiver/measurement';

/** A turning radius of 0.64 m, below that of any roller. */
const MAX_TURN_DEG_PER_M = 90;
/** The direction of a shorter displacement is position noise. */
const MIN_STEP_M = 0.25;

/** Returns the equivalent angle in -180..180. */
function wrapAngleDeg(angleDeg: number): number {
  return angleDeg - 360 * Math.round(angleDeg / 360);
}

/**
 * Infers the gear by comparing the direction of travel with the bearing of the machine's front.
 * That bearing can only turn with the distance travelled: it follows a U-turn, but neither a
 * reversal nor the course noise of a slow machine. The first movement counts as forward.
 */
export class GearTracker {
  private gear: Gear = 'forward';
  private frontBearingDeg: number | null = null;
  private stepStart: LatLng | null = null;

  getGear(): Gear {
    return this.gear;
  }

  /** A `reportedGear` calibrates the tracker for later fixes without machine data. */
  addFix(fix: Fix, speedKmh: number | null, reportedGear: Gear | null): void {
    if (reportedGear !== null) {
      this.gear = reportedGear;
    }
    if (speedKmh === null || speedKmh < MIN_MOVING_SPEED_KMH) {
      this.stepStart = fix;
      return;
    }
    const { x, y } = createLocalProjection((this.stepStart ??= fix)).projectPosition(fix);
    const stepM = Math.hypot(x, y);
    if (fix.headingDeg !== null || stepM >= MIN_STEP_M) {
      const courseDeg = fix.headingDeg ?? Math.atan2(x, y) / RADIANS_PER_DEGREE;
      this.addCourse(courseDeg, stepM, reportedGear !== null);
      this.stepStart = fix;
    }
  }

  flipDirection(): void {
    this.gear = this.gear === 'forward' ? 'reverse' : 'forward';
    if (this.frontBearingDeg !== null) {
      this.frontBearingDeg += 180;
    }
  }

  private addCourse(courseDeg: number, stepM: number, isGearKnown: boolean): void {
    if (this.frontBearingDeg === null || isGearKnown) {
      this.frontBearingDeg = this.getFrontBearingDeg(courseDeg);
      return;
    }
    this.gear =
      Math.abs(wrapAngleDeg(courseDeg - this.frontBearingDeg)) <= 90 ? 'forward' : 'reverse';
    const turnDeg = wrapAngleDeg(this.getFrontBearingDeg(courseDeg) - this.frontBearingDeg);
    const maxTurnDeg = stepM * MAX_TURN_DEG_PER_M;
    this.frontBearingDeg += Math.sign(turnDeg) * Math.min(Math.abs(turnDeg), maxTurnDeg);
  }

  private getFrontBearingDeg(courseDeg: number): number {
    return this.gear === 'forward' ? courseDeg : courseDeg + 180;
  }
}
