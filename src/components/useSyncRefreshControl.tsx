import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useAccountServices } from '../hooks/useAccountServices';
import { useAction } from '../hooks/useAction';
import { useTheme } from '../theme/themes';

/** The `refreshControl` of a list whose pull-to-refresh gesture starts a sync. */
export function useSyncRefreshControl(): ReactElement<RefreshControlProps> {
  const { colors } = useTheme();
  const { syncService } = useAccountServices();
  const { runAction, isPending } = useAction(() => syncService.syncNow());
  return (
    <RefreshControl
      refreshing={isPending}
      onRefresh={runAction}
      tintColor={colors.success}
      colors={[colors.success]}
      progressBackgroundColor={colors.card}
    />
  );
}
