import type { Phone } from './home-screen';

export function phoneToInstallOn(): Phone | undefined {
  const { userAgent, maxTouchPoints } = navigator;
  if (matchMedia('(display-mode: standalone)').matches) return undefined;
  if (userAgent.includes('Android')) return 'android';
  // An iPad calls itself a Mac.
  return /iPhone|Macintosh/.test(userAgent) && maxTouchPoints > 0 ? 'iphone' : undefined;
}
