export const TEST_LOGINS = {
  empty: { email: 'empty@example.com', password: 'rollmap-dev', displayName: '' },
  recorded: {
    email: 'recorded@example.com',
    password: 'rollmap-dev',
    displayName: 'Site supervisor',
  },
};
