export * from './accounts/endpoints';
export * from './sync/endpoints';
