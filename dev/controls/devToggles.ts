import type { SiteSimulator } from '../simulator/SiteSimulator';

export interface DevToggle {
  label: string;
  isOn(): boolean;
  setOn(isOn: boolean): void;
}

type SimulatorControls = SiteSimulator['controls'];

export function listSimulatorToggles({ controls }: SiteSimulator): DevToggle[] {
  function createToggle<K extends keyof SimulatorControls>(
    label: string,
    key: K,
    onValue: SimulatorControls[K],
    offValue: SimulatorControls[K],
  ): DevToggle {
    return {
      label,
      isOn: () => controls[key] === onValue,
      setOn(isOn) {
        controls[key] = isOn ? onValue : offValue;
      },
    };
  }
  return [
    createToggle('Speed up 5×', 'speedFactor', 5, 1),
    createToggle('Park the roller', 'isMoving', false, true),
    createToggle('Stop sending', 'isSending', false, true),
    createToggle('Lose GPS', 'positionQuality', 'none', 'rtk'),
    createToggle('Poor GPS', 'positionQuality', 'poor', 'rtk'),
  ];
}
