import ipaddr from 'ipaddr.js';

/** The address that limits are counted by. One IPv6 subscriber has a whole /64 to choose from. */
export function subscriberAddress(ip: string): string {
  if (!ipaddr.isValid(ip)) return 'unknown';
  const address = ipaddr.process(ip);
  return String(
    address.kind() === 'ipv6' ? ipaddr.IPv6.networkAddressFromCIDR(`${ip}/64`) : address,
  );
}
