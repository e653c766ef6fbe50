import type { result as english } from '../en/result';

export const result: typeof english = {};
