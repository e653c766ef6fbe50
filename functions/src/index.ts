export * from './accounts/endpoints';
