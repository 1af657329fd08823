import type { Request } from 'express';
import ipaddr from 'ipaddr.js';

/** The client's IPv4 address or IPv6 /64 network. One subscriber can use any address of a /64. */
export function getClientNetwork({ ip = '' }: Pick<Request, 'ip'>): string {
  // `ip` is absent once the socket has closed, and a proxy can forward text that is not an address.
  if (!ipaddr.isValid(ip)) return ip;

  const address = ipaddr.process(ip);
  return String(address.kind() === 'ipv4' ? address : ipaddr.IPv6.networkAddressFromCIDR(`${ip}/64`));
}
