import { strToU8 } from 'fflate';
import type { MachineSettings } from '../../src/domain/records';
import type { Sample } from '../../src/domain/sample';
import { KMH_PER_KNOT } from '../../src/receiver/positionSentences';
import { EPOCHS_PER_SECOND } from './RollerRun';
import type { SimulatedMachine } from './simulatedMachines';

const MINUTE_DECIMAL_COUNT = 7;

/** Adds `$`, the checksum and CR LF to comma-separated fields. */
export function encodeSentence(body: string): string {
  const checksum = strToU8(body).reduce((result, byte) => result ^ byte, 0);
  return `$${body}*${checksum.toString(16).toUpperCase().padStart(2, '0')}\r\n`;
}

function formatNumber(value: number | null, decimalCount: number): string {
  return value?.toFixed(decimalCount) ?? '';
}

/** The protocol abbreviates machine types, vibration modes and gears to their initial. */
function formatCode(value: string | null): string {
  return value?.[0].toUpperCase() ?? '';
}

function formatCoordinate(degrees: number, digitCount: number, hemispheres: string): string {
  const totalMinutes = Number((Math.abs(degrees) * 60).toFixed(MINUTE_DECIMAL_COUNT));
  const degreesText = String(Math.floor(totalMinutes / 60)).padStart(digitCount, '0');
  const minutesText = (totalMinutes % 60)
    .toFixed(MINUTE_DECIMAL_COUNT)
    .padStart(MINUTE_DECIMAL_COUNT + 3, '0');
  return `${degreesText}${minutesText},${hemispheres[degrees < 0 ? 1 : 0]}`;
}

function formatTime(timestampMs: number): string {
  return new Date(timestampMs).toISOString().slice(11, 22).replace(/:/g, '');
}

function formatDate(timestampMs: number): string {
  return new Date(timestampMs).toISOString().slice(2, 10).split('-').reverse().join('');
}

/** Returns `GGA`, `RMC` and `GST`. */
export function encodePositionSentences(sample: Sample): string[] {
  const time = formatTime(sample.timestampMs);
  const date = formatDate(sample.timestampMs);
  if (sample.lat === null || sample.lng === null) {
    return [
      `GNGGA,${time},,,,,0,00,99.9,,,,,,`,
      `GNRMC,${time},V,,,,,,,${date},,,N`,
      `GNGST,${time},,,,,,,`,
    ].map(encodeSentence);
  }
  const position = `${formatCoordinate(sample.lat, 2, 'NS')},${formatCoordinate(sample.lng, 3, 'EW')}`;
  const speed = formatNumber(sample.speedKmh && sample.speedKmh / KMH_PER_KNOT, 3);
  const error = formatNumber(sample.accuracyM && sample.accuracyM / Math.SQRT2, 3);
  return [
    `GNGGA,${time},${position},4,14,0.7,510.0,M,47.0,M,1.0,0001`,
    `GNRMC,${time},A,${position},${speed},${formatNumber(sample.headingDeg, 1)},${date},,,R`,
    `GNGST,${time},0.5,${error},${error},0.0,${error},${error},${error}`,
  ].map(encodeSentence);
}

export function encodeReadingSentence(sample: Sample): string {
  const fields = [
    'PRLMC',
    formatTime(sample.timestampMs),
    formatCode(sample.vibMode),
    formatCode(sample.gear),
    formatNumber(sample.speedKmh, 2),
    formatNumber(sample.stiffness, 1),
    formatNumber(sample.frequencyHz, 1),
    formatNumber(sample.amplitudeMm, 2),
    formatNumber(sample.jumpPct, 0),
    formatNumber(sample.tempC, 1),
  ];
  return encodeSentence(fields.join(','));
}

export function encodeIdentitySentence(receiverId: string, settings: MachineSettings): string {
  const fields = [
    'PRLMI',
    receiverId,
    settings.name,
    formatCode(settings.type),
    formatNumber(settings.drumWidthM, 2),
    formatNumber(settings.antennaOffsetM, 2),
    settings.stiffnessUnit,
  ];
  return encodeSentence(fields.join(','));
}

/** A roller adds its reading to each epoch, and its identity once a second from `epochIndex` 0. */
export function encodeEpoch(
  { receiverId, settings }: Pick<SimulatedMachine, 'receiverId' | 'settings'>,
  sample: Sample,
  epochIndex: number,
): Uint8Array {
  const sentences = encodePositionSentences(sample);
  if (settings.dataSource === 'roller') {
    sentences.push(encodeReadingSentence(sample));
    if (epochIndex % EPOCHS_PER_SECOND === 0) {
      sentences.unshift(encodeIdentitySentence(receiverId, settings));
    }
  }
  return strToU8(sentences.join(''));
}
