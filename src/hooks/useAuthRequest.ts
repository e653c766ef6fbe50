import { useState } from 'react';
import { AuthError, type AuthErrorReason } from '../networking/auth/AuthError';
import { useAction } from './useAction';

interface AuthRequest {
  /** Ignored while another request is pending. */
  runRequest(sendRequest: () => Promise<void>): Promise<void>;
  isPending: boolean;
  errorReason: AuthErrorReason | null;
  clearError(): void;
}

/** Keeps the reason of an `AuthError` for inline display. */
export function useAuthRequest(): AuthRequest {
  const [errorReason, setErrorReason] = useState<AuthErrorReason | null>(null);
  const { runAction, isPending } = useAction(async (sendRequest: () => Promise<void>) => {
    setErrorReason(null);
    try {
      await sendRequest();
    } catch (error) {
      if (!(error instanceof AuthError)) {
        throw error;
      }
      setErrorReason(error.reason);
    }
  });
  return { runRequest: runAction, isPending, errorReason, clearError: () => setErrorReason(null) };
}
