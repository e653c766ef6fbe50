export const boundary = {};
