import { newId } from '@/features/session';
import type { PickedPhoto } from '@/platform/photo';

import { type Scanner, whyNotKept } from './scanner';

export interface GloveboxProgress {
  total: number;
  drafts: { id: string; wasRead: boolean }[];
  refused: { name: string; why: string }[];
}

/** Makes a Draft of each photo in turn. Stopping keeps the Drafts made so far, and adds no more. */
export async function emptyGlovebox(
  scanner: Scanner,
  photos: PickedPhoto[],
  signal: AbortSignal,
  onProgress: (progress: GloveboxProgress) => void,
): Promise<void> {
  let progress: GloveboxProgress = { total: photos.length, drafts: [], refused: [] };
  for (const [at, photo] of photos.entries()) {
    if (signal.aborted) return;
    const id = newId();
    try {
      await scanner.keep(id, photo);
      const wasRead = await scanner.read(id, { signal });
      progress = { ...progress, drafts: [...progress.drafts, { id, wasRead }] };
    } catch (error) {
      const name = photo.name ?? `Photo ${at + 1}`;
      progress = { ...progress, refused: [...progress.refused, { name, why: whyNotKept(error) }] };
    }
    onProgress(progress);
  }
}
