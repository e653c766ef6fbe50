export const lotForm = {};
