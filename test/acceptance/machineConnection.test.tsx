import { screen } from '@testing-library/react-native';
import { openMachineConnection } from '../support/connectionActions';
import { pressControl } from '../support/renderApp';

test.each(['denied', 'blocked'])(
  'acceptance 11: a %s Bluetooth permission shows an explanation and a link to the settings',
  async bluetooth => {
    const { app } = await openMachineConnection({ permissions: { bluetooth } });

    expect(screen.getByText(/uses Bluetooth to find your roller/)).toBeOnTheScreen();
    await pressControl('Open settings');

    expect(app.services.permissionClient.openedSettingsPages).toEqual(['app']);
  },
);
