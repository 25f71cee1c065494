import { useEffect, useRef, useState } from 'react';

import { newId } from '@/features/session';
import type { PickedPhoto } from '@/platform/photo';

import { whyNotKept } from './scanner';
import { useScanner } from './use-scanner';

interface Capture {
  /** The photo in hand. It has a `ticketId` once it is stored. */
  working?: { uri?: string; ticketId?: string };
  /** The shutter has been pressed, and the camera must stay on. */
  isTaking: boolean;
  problem?: string;
  setProblem: (problem: string | undefined) => void;
  start: (take: () => Promise<PickedPhoto>) => Promise<void>;
  /** Goes on without waiting. The read still finishes, and fills what nobody typed. */
  finish: () => void;
}

/** One photo's way from the shutter or the library to its ticket: a new one, unless `forTicket` names it. */
export function useCapture(forTicket: string | undefined, onDone: (ticketId: string) => void): Capture {
  const scanner = useScanner();
  const [working, setWorking] = useState<Capture['working']>();
  const [isTaking, setIsTaking] = useState(false);
  const [problem, setProblem] = useState<string>();
  /** The ticket that this screen waits for, while it does. */
  const awaited = useRef<string>(undefined);
  useEffect(() => () => (awaited.current = undefined), []);

  function finish(): void {
    const id = awaited.current;
    awaited.current = undefined;
    if (id) onDone(id);
  }

  async function start(take: () => Promise<PickedPhoto>): Promise<void> {
    if (awaited.current) return;
    const ticketId = (awaited.current = forTicket ?? newId());
    setProblem(undefined);
    setIsTaking(true);
    try {
      const picked = await take().catch(() => undefined);
      if (!picked) return setProblem('The camera did not take the photo. Try again.');
      setWorking({});
      await scanner.keep(ticketId, picked, { readAhead: true });
      setWorking({ uri: picked.uri, ticketId });
      await scanner.read(ticketId, { onFilled: finish });
      finish();
    } catch (error) {
      setWorking(undefined);
      setProblem(whyNotKept(error));
    } finally {
      setIsTaking(false);
      awaited.current = undefined;
    }
  }

  return { working, isTaking, problem, setProblem, start, finish };
}
