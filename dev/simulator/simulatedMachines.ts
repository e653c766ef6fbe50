import { DEFAULT_DRUM_WIDTH_M, DEFAULT_STIFFNESS_UNIT } from '../../src/domain/lotRules';
import type { MachineSettings, MachineType } from '../../src/domain/records';
import type { Advertisement } from '../../src/platform/bluetoothClient';
import { ROLLER_NAME_PREFIXES } from '../../src/receiver/advertisedName';

export interface SimulatedMachine {
  receiverId: string;
  advertisement: Advertisement;
  settings: MachineSettings;
  speedKmh: number;
  frequencyHz: number;
  amplitudeMm: number;
}

export const SIMULATED_ROLLERS: Record<MachineType, SimulatedMachine> = {
  tandem: {
    receiverId: 'SIM-T-0001',
    advertisement: {
      peripheralId: 'simulated-tandem',
      name: `${ROLLER_NAME_PREFIXES.tandem}Tandem 1`,
      rssiDbm: -52,
    },
    settings: {
      name: 'Tandem 1',
      type: 'tandem',
      dataSource: 'roller',
      drumWidthM: 1.68,
      antennaOffsetM: 1.2,
      stiffnessUnit: DEFAULT_STIFFNESS_UNIT,
    },
    speedKmh: 4.8,
    frequencyHz: 45,
    amplitudeMm: 0.6,
  },
  compactor: {
    receiverId: 'SIM-C-0001',
    advertisement: {
      peripheralId: 'simulated-compactor',
      name: `${ROLLER_NAME_PREFIXES.compactor}Compactor 1`,
      rssiDbm: -68,
    },
    settings: {
      name: 'Compactor 1',
      type: 'compactor',
      dataSource: 'roller',
      drumWidthM: 2.13,
      antennaOffsetM: 1.6,
      stiffnessUnit: DEFAULT_STIFFNESS_UNIT,
    },
    speedKmh: 3.8,
    frequencyHz: 30,
    amplitudeMm: 1.8,
  },
};

/** It sends positions only. Its layout equals the defaults of the machine settings form. */
export const SIMULATED_GNSS_RECEIVER: SimulatedMachine = {
  ...SIMULATED_ROLLERS.compactor,
  advertisement: { peripheralId: 'simulated-gnss-receiver', name: 'GNSS receiver', rssiDbm: -79 },
  settings: {
    name: 'GNSS receiver',
    type: 'compactor',
    dataSource: 'gnssReceiver',
    drumWidthM: DEFAULT_DRUM_WIDTH_M,
    antennaOffsetM: 0,
    stiffnessUnit: null,
  },
};
