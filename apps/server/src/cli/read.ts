import { existsSync } from 'node:fs';
import { localDay } from '@grain/ledger';
import { hintsAfter, ReadError } from '@grain/reader';
import { confirmedIn } from './confirmed';
import { openReader } from '../papers/open-reader';

export interface ReadOptions {
  threads?: string;
  text?: boolean;
  confirmed?: string;
}

/** Prints one line of JSON a photo, in order: its reading, or why there is none. */
export async function read(
  files: string[],
  { threads, text, confirmed }: ReadOptions,
  modelsDir?: string,
): Promise<void> {
  const saved = confirmed === undefined ? [] : confirmedIn(confirmed);
  const reader = await openReader(threads, modelsDir);
  const learn: typeof reader.learn = (photo, ...rest) =>
    reader.learn(photo, ...rest).catch((error: ReadError) => {
      console.error(`Nothing was learned from ${String(photo)}: ${error.message}`);
      return null;
    });
  const hints = await hintsAfter({ learn }, saved, localDay(new Date()));
  for (const file of files) {
    const started = performance.now();
    try {
      const reading = await reader.read(file, { allText: text, hints });
      console.log(JSON.stringify({ file, ...reading, ms: Math.round(performance.now() - started) }));
    } catch (error) {
      if (!(error instanceof ReadError)) throw error;
      console.log(
        JSON.stringify({ file, error: existsSync(file) ? error.message : 'There is no such file' }),
      );
    }
  }
}
