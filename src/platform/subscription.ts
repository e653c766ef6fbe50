export type Unsubscribe = () => void;

interface Emitter<T> {
  addListener(listener: (event: T) => void): Unsubscribe;
  emitEvent(event: T): void;
}

export function createEmitter<T>(): Emitter<T> {
  const listeners = new Set<(event: T) => void>();
  return {
    addListener(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    emitEvent: event => listeners.forEach(listener => listener(event)),
  };
}
