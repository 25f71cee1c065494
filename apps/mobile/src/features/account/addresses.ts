import { inviteCodeOf } from '@grain/ledger';

/** The origin of a server address as a person types it, or undefined if it is none. HTTPS unless it says otherwise. */
export function readServerAddress(typed: string): string | undefined {
  const text = typed.trim();
  const match = /^(https?:\/\/)?([\w.-]+(?::\d{1,5})?)(?:[/?#]\S*)?$/i.exec(text);
  return match ? `${match[1] ?? 'https://'}${match[2]}`.toLowerCase() : undefined;
}

export function hostOf(serverUrl: string): string {
  return serverUrl.replace(/^https:\/\//, '');
}

export type AddressLimit = 'thisDevice' | 'noHttps' | 'ownNetwork';

const THIS_DEVICE = /^((.+\.)?localhost|127(\.\d+){3}|0\.0\.0\.0|\[::1?\])$/;
const PRIVATE_NUMBER = /^(10\.\d+|192\.168|169\.254|172\.(1[6-9]|2\d|3[01]))\.\d+\.\d+$/;
const PRIVATE_NAME = /^[\w-]+$|\.(local|lan|internal|home\.arpa)$/;

/** What keeps a server's address from serving a phone on the road, if anything does. */
export function limitOf(serverUrl: string): AddressLimit | undefined {
  const { protocol, hostname } = new URL(serverUrl);
  if (THIS_DEVICE.test(hostname)) return 'thisDevice';
  if (protocol !== 'https:') return 'noHttps';
  return PRIVATE_NUMBER.test(hostname) || PRIVATE_NAME.test(hostname) ? 'ownNetwork' : undefined;
}

export function resetLink(serverUrl: string, token: string): string {
  return `${serverUrl}/reset?token=${token}`;
}

/** Opens the web app. Its origin is the server's address, which the phone app takes from it. */
export function inviteLink(serverUrl: string, code: string): string {
  return `${serverUrl}/join?code=${code}`;
}

/** Hands an invite from the browser to the phone app. */
export function appInviteLink(serverUrl: string, code: string): string {
  return `grain-tickets://join?code=${encodeURIComponent(code)}&server=${encodeURIComponent(serverUrl)}`;
}

/** Takes a code as typed, or a pasted link, or the whole message around one. */
export function readInvite(typed: string): { code: string; server?: string } {
  const link = /(https?:\/\/[^\s/]+)\/join\?code=(\w+)/i.exec(typed);
  return link?.[1] && link[2]
    ? { code: link[2], server: readServerAddress(link[1]) }
    : { code: inviteCodeOf(typed) };
}
