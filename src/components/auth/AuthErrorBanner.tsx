import type { ReactElement } from 'react';
import { useLocalization } from '../../hooks/useLocalization';
import type { AuthErrorReason } from '../../networking/auth/AuthError';
import { Banner } from '../Banner';

interface AuthErrorBannerProps {
  reason: AuthErrorReason | null;
  /** Offered only for a temporary failure. */
  onRetry: () => unknown;
}

export function AuthErrorBanner({ reason, onRetry }: AuthErrorBannerProps): ReactElement | null {
  const { t } = useLocalization();
  const isTemporary = reason === 'unreachable' || reason === 'unexpected';
  return (
    reason && (
      <Banner
        tone="error"
        message={t(`account.errors.${reason}`)}
        action={isTemporary ? { label: t('common.retry'), onPress: onRetry } : undefined}
      />
    )
  );
}
