import type { LatLng } from '../domain/geometry/types';
import type { MachineType } from '../domain/records';
import type { MachineReading } from './measurement';

interface TimedSentence {
  /** Milliseconds since midnight UTC. */
  timeOfDayMs: number | null;
}

export interface GgaSentence extends TimedSentence {
  type: 'GGA';
  /** Null without a satellite fix. */
  position: LatLng | null;
  /** Estimated from the fix quality and the HDOP. */
  accuracyM: number | null;
}

export interface RmcSentence extends TimedSentence {
  type: 'RMC';
  /** Null without a satellite fix. */
  position: LatLng | null;
  speedKmh: number | null;
  headingDeg: number | null;
  /** Unix time of midnight UTC. */
  dateMs: number | null;
}

export interface GstSentence extends TimedSentence {
  type: 'GST';
  accuracyM: number | null;
}

export interface ReadingSentence extends TimedSentence {
  type: 'PRLMC';
  reading: MachineReading;
}

/** Null means that the receiver does not report the value. */
export interface MachineIdentity {
  receiverId: string | null;
  name: string | null;
  type: MachineType | null;
  drumWidthM: number | null;
  antennaOffsetM: number | null;
  stiffnessUnit: string | null;
}

export interface IdentitySentence {
  type: 'PRLMI';
  identity: MachineIdentity;
}

export type PositionSentence = GgaSentence | RmcSentence | GstSentence;

/** An `ignored` sentence has a valid checksum, so it shows that the link works. */
export type Sentence = PositionSentence | ReadingSentence | IdentitySentence | { type: 'ignored' };
