import type { ImportPlan } from '@grain/sheets';
import { useEffect, useRef, useState } from 'react';

import { useFarm } from '@/features/session';

export interface Saving {
  plan: ImportPlan;
  /** From 0 to 1. */
  progress: number;
  /** Set at the end. `problem` says why not everything was saved. */
  end?: { problem?: string };
}

const CARRY_ON = 'What was saved stays saved. Import the same file again to add the rest.';

/** Sends a plan's commands through the device's store, like anything typed, so it works with no signal. */
export function useSaving(): {
  saving?: Saving;
  start: (plan: ImportPlan) => Promise<void>;
  stop: () => void;
  reset: () => void;
} {
  const { records } = useFarm();
  const [saving, setSaving] = useState<Saving>();
  const job = useRef<AbortController>(undefined);
  useEffect(() => () => job.current?.abort(), []);

  async function save(plan: ImportPlan, signal: AbortSignal): Promise<string | undefined> {
    const { commands } = plan;
    const onProgress = (done: number): void => setSaving({ plan, progress: done / commands.length });
    const outcomes = await records.submitAll(commands, { signal, onProgress }).catch(() => undefined);
    if (!outcomes) return `This device could not store it all. Free some space. ${CARRY_ON}`;
    if (outcomes.length < commands.length) return CARRY_ON;
    const refused = outcomes.find((outcome) => !outcome.ok);
    return refused && `The farm changed meanwhile: ${refused.refusal.message}. ${CARRY_ON}`;
  }

  return {
    saving,
    async start(plan) {
      job.current = new AbortController();
      setSaving({ plan, progress: 0 });
      setSaving({ plan, progress: 1, end: { problem: await save(plan, job.current.signal) } });
    },
    stop: () => job.current?.abort(),
    reset: () => setSaving(undefined),
  };
}
