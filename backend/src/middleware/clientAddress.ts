import type { IncomingMessage } from 'node:http';
import ipaddr from 'ipaddr.js';
import proxyAddress from 'proxy-addr';

/** Whether to trust the X-Forwarded-For entry added by `address`, `hopIndex` hops away. */
export type ProxyTrust = (address: string, hopIndex: number) => boolean;

/** Parses a proxy count, or comma-separated addresses and subnets. Throws on anything else. */
export function parseProxyTrust(setting: string): ProxyTrust {
  if (/^\d+$/.test(setting)) return (_address, hopIndex) => hopIndex < Number(setting);
  return proxyAddress.compile(setting.split(',').map((entry) => entry.trim()));
}

/** The client's IPv4 address or IPv6 /64 prefix: one subscriber can use any address in a /64. */
export function getClientAddress(request: IncomingMessage, trustProxy?: ProxyTrust): string {
  const addressText = proxyAddress(request, trustProxy ?? []);
  if (!ipaddr.IPv6.isValid(addressText)) return addressText;
  const address = ipaddr.IPv6.parse(addressText);
  if (address.isIPv4MappedAddress()) return address.toIPv4Address().toString();
  return ipaddr.IPv6.networkAddressFromCIDR(`${addressText}/64`).toString();
}
