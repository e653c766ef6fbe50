import { useRef, useState } from 'react';
import Toast from 'react-native-toast-message';
import { useLocalization } from './useLocalization';

interface Action<A extends unknown[]> {
  runAction(...args: A): Promise<void>;
  isPending: boolean;
}

export function showToast(tone: 'success' | 'error', message: string): void {
  Toast.show({ type: tone, text1: message });
}

/** Ignores calls while the promise of `handler` is pending, and shows a failure as a toast. */
export function useAction<A extends unknown[]>(handler: (...args: A) => unknown): Action<A> {
  const { t } = useLocalization();
  const isPendingRef = useRef(false);
  const [isPending, setIsPending] = useState(false);

  function updatePending(value: boolean): void {
    isPendingRef.current = value;
    setIsPending(value);
  }

  async function runAction(...args: A): Promise<void> {
    if (isPendingRef.current) {
      return;
    }
    try {
      const result = handler(...args);
      if (result instanceof Promise) {
        updatePending(true);
        await result.finally(() => updatePending(false));
      }
    } catch (error) {
      console.error(error);
      showToast('error', t('common.actionFailed'));
    }
  }

  return { runAction, isPending };
}
