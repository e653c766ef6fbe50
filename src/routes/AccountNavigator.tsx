import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { AccountScreen } from '../screens/account/AccountScreen';
import { ColorThresholdsScreen } from '../screens/colorThresholds/ColorThresholdsScreen';
import { ConflictScreen } from '../screens/conflict/ConflictScreen';
import { ExportScreen } from '../screens/export/ExportScreen';
import { LayerFormScreen } from '../screens/layerForm/LayerFormScreen';
import { LiveRecordingScreen } from '../screens/liveRecording/LiveRecordingScreen';
import { LotFormScreen } from '../screens/lotForm/LotFormScreen';
import { LotResultScreen } from '../screens/lotResult/LotResultScreen';
import { MachineConnectionScreen } from '../screens/machineConnection/MachineConnectionScreen';
import { MachineSettingsScreen } from '../screens/machineSettings/MachineSettingsScreen';
import { ProjectDetailScreen } from '../screens/projectDetail/ProjectDetailScreen';
import { ProjectFormScreen } from '../screens/projectForm/ProjectFormScreen';
import { ProjectListScreen } from '../screens/projectList/ProjectListScreen';
import { ReplayScreen } from '../screens/replay/ReplayScreen';
import { ReportScreen } from '../screens/report/ReportScreen';
import { SessionsScreen } from '../screens/sessions/SessionsScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { ReauthenticateScreen } from '../screens/signIn/ReauthenticateScreen';
import { SpotTestFormScreen } from '../screens/spotTestForm/SpotTestFormScreen';
import { SyncStatusScreen } from '../screens/syncStatus/SyncStatusScreen';
import { TrainingScreen } from '../screens/training/TrainingScreen';
import { VerificationScreen } from '../screens/verification/VerificationScreen';
import { VerificationRulesScreen } from '../screens/verificationRules/VerificationRulesScreen';
import { renderAccountScreenLayout } from './ScreenLayout';
import type { RouteParameters } from './types';

const Stack = createNativeStackNavigator<RouteParameters>();

const SCREEN_OPTIONS = {
  headerShown: false,
  // iOS 26 would otherwise treat a pan on a map or slider as the back gesture.
  fullScreenGestureEnabled: false,
};

export function AccountNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS} screenLayout={renderAccountScreenLayout}>
      <Stack.Screen name="ProjectList" component={ProjectListScreen} />
      <Stack.Screen name="ProjectForm" component={ProjectFormScreen} />
      <Stack.Screen name="ProjectDetail" component={ProjectDetailScreen} />
      <Stack.Screen name="LayerForm" component={LayerFormScreen} />
      <Stack.Screen name="Account" component={AccountScreen} />
      <Stack.Screen name="Reauthenticate" component={ReauthenticateScreen} />
      <Stack.Screen name="LotForm" component={LotFormScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="ColorThresholds" component={ColorThresholdsScreen} />
      <Stack.Screen name="LiveRecording" component={LiveRecordingScreen} />
      <Stack.Screen name="MachineConnection" component={MachineConnectionScreen} />
      <Stack.Screen name="MachineSettings" component={MachineSettingsScreen} />
      <Stack.Screen name="LotResult" component={LotResultScreen} />
      <Stack.Screen name="Verification" component={VerificationScreen} />
      <Stack.Screen name="VerificationRules" component={VerificationRulesScreen} />
      <Stack.Screen name="Sessions" component={SessionsScreen} />
      <Stack.Screen name="Replay" component={ReplayScreen} />
      <Stack.Screen name="Training" component={TrainingScreen} />
      <Stack.Screen name="SpotTestForm" component={SpotTestFormScreen} />
      <Stack.Screen name="SyncStatus" component={SyncStatusScreen} />
      <Stack.Screen name="Conflict" component={ConflictScreen} />
      <Stack.Screen name="Report" component={ReportScreen} />
      <Stack.Screen name="Export" component={ExportScreen} />
    </Stack.Navigator>
  );
}
