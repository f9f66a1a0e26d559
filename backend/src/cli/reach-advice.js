import { networkInterfaces } from 'node:os';

const LOOPBACK = /^(127\.|::1$)/;

export const EVERY_INTERFACE = ['0.0.0.0', '::'];

/** Whether phones can reach a server that is bound to `address`, and what to set if not. */
export function reachAdvice({ publicUrl, trustProxy }, { address, port }) {
  const isLocalOnly = LOOPBACK.test(address);
  if (isLocalOnly && !publicUrl) {
    return (
      'Phones cannot reach this server: it listens on this computer only. ' +
      'Set HOST=0.0.0.0, or put an HTTPS proxy in front and set LANETEND_PUBLIC_URL.'
    );
  }
  if (publicUrl) {
    const needsProxy = isLocalOnly || publicUrl.startsWith('https:');
    if (!needsProxy || trustProxy) return `Phones sign in at ${publicUrl}`;
    return (
      `Phones can reach ${publicUrl} only through a proxy. ` +
      'Name it in LANETEND_TRUST_PROXY, or else set HOST=0.0.0.0 and use an http:// address.'
    );
  }

  const own = Object.values(networkInterfaces())
    .flat()
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .filter((each) => EVERY_INTERFACE.includes(address) || each.address === address)
    .map((each) => `http://${each.address}:${port}`);
  return (
    `Phones on this network sign in at ${own.join(' or ') || 'this computer’s address'}. ` +
    'Without HTTPS, passwords travel in the clear and a browser has no camera or offline start.'
  );
}
