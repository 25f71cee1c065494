import type { ImportPlan } from '@grain/sheets';
import { useEffect, useRef, useState } from 'react';

import { useFarm } from '@/features/session';

import { saveBatches } from './save-batches';

export interface Saving {
  plan: ImportPlan;
  /** From 0 to 1. */
  progress: number;
  /** Set at the end. `problem` says why not everything was saved. */
  end?: { problem?: string };
}

const CARRY_ON =
  'What was saved stays saved. Import the same file again to add the rest, or undo the import.';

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
    const problem = await saveBatches(records, plan.batches, {
      signal,
      onProgress: (progress) => setSaving({ plan, progress }),
    });
    return problem && `${problem} ${CARRY_ON}`;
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
