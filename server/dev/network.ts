import { networkInterfaces } from 'node:os';

export const LOOPBACK_ADDRESS = '127.0.0.1';
export const ALL_INTERFACES_ADDRESS = '0.0.0.0';

/** Interfaces of containers, virtual machines and VPNs, which a phone cannot reach. */
const VIRTUAL_INTERFACE_PATTERN = /^(docker|br-|bridge|veth|virbr|vbox|vm|utun|tun|wg|tailscale)/i;

/** Returns the IPv4 address on the local network, or the loopback address when there is none. */
export function findLanAddress(): string {
  const lanInterface = Object.entries(networkInterfaces())
    .filter(([name]) => !VIRTUAL_INTERFACE_PATTERN.test(name))
    .flatMap(([, addresses]) => addresses ?? [])
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  return lanInterface?.address ?? LOOPBACK_ADDRESS;
}
