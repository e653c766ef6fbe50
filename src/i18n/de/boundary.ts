import type { boundary as english } from '../en/boundary';

export const boundary: typeof english = {};
