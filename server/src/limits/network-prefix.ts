import ipaddr from 'ipaddr.js';

/** Returns an IPv4 address whole, and the /64 prefix of an IPv6 one: a subscriber controls a /64. */
export function getNetworkPrefix(ip: string): string {
  if (!ipaddr.IPv6.isValid(ip)) return ip;
  const address = ipaddr.IPv6.parse(ip);
  return address.isIPv4MappedAddress()
    ? address.toIPv4Address().toString()
    : ipaddr.IPv6.networkAddressFromCIDR(`${ip}/64`).toString();
}
