import type { Backend } from './networking/backend';
import type { PlatformServices } from './platform/platformServices';

/** Everything that an entry point passes to `App`. */
export interface Services extends PlatformServices {
  /** Null in a build without Firebase configuration. */
  backend: Backend | null;
}
