import { existsSync } from 'node:fs';
import { localDay } from '@grain/ledger';
import { createTicketReader, hintsAfter, ReadError } from '@grain/reader';
import { MODELS_DIR, nodePlatform } from '@grain/reader/node';
import { OperatorError } from '../operator-error';
import { confirmedIn } from './confirmed';

export interface ReadOptions {
  threads?: string;
  text?: boolean;
  confirmed?: string;
}

function threadCount(typed: string | undefined): number | undefined {
  if (typed === undefined) return undefined;
  if (!/^[1-9]\d?$/.test(typed)) throw new OperatorError('--threads takes a whole number from 1 to 99.');
  return Number(typed);
}

/** Prints one line of JSON a photo, in order: its reading, or why there is none. */
export async function read(
  files: string[],
  { threads, text, confirmed }: ReadOptions,
  modelsDir: string = MODELS_DIR,
): Promise<void> {
  const saved = confirmed === undefined ? [] : confirmedIn(confirmed);
  const reader = createTicketReader(nodePlatform({ modelsDir, threads: threadCount(threads) }));
  await reader.warmUp().catch((error: ReadError) => {
    throw new OperatorError(
      `${error.message}: ${String(error.cause)}\nIn a checkout, run "npm run build -w @grain/reader".`,
    );
  });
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
