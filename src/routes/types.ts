import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { CollectionName } from '../domain/records';

export type RouteParameters = {
  SignIn: undefined;
  ProjectList: undefined;
  ProjectForm: { projectId?: string };
  ProjectDetail: { projectId: string };
  LayerForm: { projectId: string; layerId?: string };
  LotForm: { layerId: string; lotId?: string };
  MachineConnection: { lotId: string };
  MachineSettings: { lotId: string };
  LiveRecording: { lotId: string };
  LotResult: { lotId: string };
  Verification: { lotId: string };
  Sessions: { lotId: string };
  Replay: { lotId: string };
  Report: { lotId: string };
  Export: { lotId: string };
  VerificationRules: { lotId: string };
  Training: { lotId: string };
  SpotTestForm: { lotId: string; spotTestId?: string };
  Settings: undefined;
  ColorThresholds: undefined;
  Account: undefined;
  Reauthenticate: undefined;
  SyncStatus: undefined;
  Conflict: { collection: CollectionName; id: string };
};

export type RouteName = keyof RouteParameters;
export type RouteProps<N extends RouteName> = NativeStackScreenProps<RouteParameters, N>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RouteParameters {}
  }
}
