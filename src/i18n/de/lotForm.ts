import type { lotForm as english } from '../en/lotForm';

export const lotForm: typeof english = {};
