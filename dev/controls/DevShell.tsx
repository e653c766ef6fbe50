import { useReducer, useState, type ReactElement } from 'react';
import { Pressable, Text, View } from 'react-native';
import { App } from '../../App';
import type { Services } from '../../src/services';
import { DARK_THEME } from '../../src/theme/themes';
import type { SiteSimulator } from '../simulator/SiteSimulator';
import { listSimulatorToggles, type DevToggle } from './devToggles';

const { tw } = DARK_THEME;

interface DevShellProps {
  services: Services;
  simulator: SiteSimulator;
  toggles: DevToggle[];
}

function DevControls({ simulator, toggles }: Omit<DevShellProps, 'services'>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const [, forceRender] = useReducer((renderCount: number) => renderCount + 1, 0);

  function flipToggle(toggle: DevToggle): void {
    toggle.setOn(!toggle.isOn());
    forceRender();
  }

  return (
    <View style={tw`absolute left-0 top-1/4 flex-row items-start`}>
      {isOpen && (
        <View style={tw`rounded-br-plate bg-sheet py-1`}>
          {[...listSimulatorToggles(simulator), ...toggles].map(toggle => (
            <Pressable
              key={toggle.label}
              role="switch"
              aria-label={toggle.label}
              aria-checked={toggle.isOn()}
              onPress={() => flipToggle(toggle)}>
              <Text
                style={tw`px-3 py-2.5 text-text`}>{`${toggle.isOn() ? '●' : '○'}  ${toggle.label}`}</Text>
            </Pressable>
          ))}
          <Pressable role="button" onPress={() => simulator.dropLinks()}>
            <Text style={tw`px-3 py-2.5 text-warning`}>Drop the link</Text>
          </Pressable>
        </View>
      )}
      <Pressable
        role="button"
        aria-label="Dev controls"
        hitSlop={8}
        onPress={() => setIsOpen(!isOpen)}
        style={tw`w-3.5 rounded-r bg-sheet py-2`}>
        <Text style={tw`text-center text-[9px] text-text`}>{'D\nE\nV'}</Text>
      </Pressable>
    </View>
  );
}

/** The app with the dev controls above it. */
export function DevShell({ services, simulator, toggles }: DevShellProps): ReactElement {
  return (
    <View style={tw`flex-1`}>
      <App services={services} />
      <DevControls simulator={simulator} toggles={toggles} />
    </View>
  );
}
