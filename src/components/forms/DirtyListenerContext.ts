import { createContext } from 'react';

/** A form reports to this listener whether it has unsaved changes. */
export const DirtyListenerContext = createContext<((isDirty: boolean) => void) | null>(null);
