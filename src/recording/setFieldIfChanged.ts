import type { StoreApi } from 'zustand/vanilla';

/** Unlike `setState`, notifies no subscriber when the field already has the value. */
export function setFieldIfChanged<T, K extends keyof T>(
  store: StoreApi<T>,
  key: K,
  value: T[K],
): void {
  store.setState(state => (state[key] === value ? state : { ...state, [key]: value }));
}
