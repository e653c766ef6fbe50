import { getCallerNetwork } from './getCallerNetwork';

test.each([
  ['returns an IPv4 address unchanged', '203.0.113.7', '203.0.113.7'],
  ['ignores the entries that the caller supplied', '198.51.100.1, 203.0.113.7', '203.0.113.7'],
  ['reduces an IPv6 address to its /64 prefix', '2001:db8:1:2:3:4:5:6', '2001:db8:1:2'],
  ['takes no interface group from a compressed address', '2001:db8::5:6', '2001:db8'],
  ['groups callers without the header', undefined, ''],
])('%s', (_title, forwardedFor, expectedNetwork) => {
  expect(getCallerNetwork(forwardedFor)).toBe(expectedNetwork);
});
