import type { Command } from '@grain/ledger';

import { request, useCommand, useFarm } from '@/features/session';
import type { StatusTarget } from '@/ui';

/** Runs a check's command with the photo of its sheet, which is kept only if the check is. Answers whether it was. */
export function useSaveCheck(): (
  command: Command,
  photo: Uint8Array | null,
  form: StatusTarget,
) => Promise<boolean> {
  const { photos } = useFarm();
  const run = useCommand();
  return async (command, photo, form) => {
    const sheet = { kind: 'settlement', id: command.input.id } as const;
    if (photo && !(await request(() => photos.save(sheet, photo)))) return false;
    const { ok } = await run(command, form);
    if (!ok && photo) await photos.discard(sheet);
    return ok;
  };
}
