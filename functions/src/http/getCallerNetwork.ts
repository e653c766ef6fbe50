const IPV6_PREFIX_GROUP_COUNT = 4;

/**
 * Returns the IPv4 address of the caller, or at most the /64 prefix of an IPv6 address, since one
 * subscriber controls a whole prefix. Google's front end appends the peer address to
 * X-Forwarded-For; the entries before it come from the caller.
 */
export function getCallerNetwork(forwardedFor = ''): string {
  const address = forwardedFor.slice(forwardedFor.lastIndexOf(',') + 1).trim();
  const [leadingGroups] = address.split('::');
  return leadingGroups.split(':').slice(0, IPV6_PREFIX_GROUP_COUNT).join(':');
}
