import type { ApiClient } from './apiClient';
import type { AuthClient } from './auth/authClient';
import type { ReportStore } from './reports/reportStore';

export interface Backend {
  authClient: AuthClient;
  apiClient: ApiClient;
  reportStore: ReportStore;
}
