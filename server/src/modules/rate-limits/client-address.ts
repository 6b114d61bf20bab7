import type { FastifyRequest } from 'fastify';
import ipaddr from 'ipaddr.js';

/** Returns the subject of a per-address limit. One subscriber holds a whole IPv6 /64, so that counts as one address. */
export function getClientAddress({ ip }: Pick<FastifyRequest, 'ip'>): string {
  if (!ipaddr.isValid(ip)) return ip;
  const address = ipaddr.process(ip);
  return address instanceof ipaddr.IPv6 ? address.parts.slice(0, 4).join(':') : address.toString();
}
