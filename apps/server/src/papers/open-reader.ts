import type { BundledReader, ReadError } from '@grain/reader';
import { createTicketReader } from '@grain/reader/bundled';
import { type NodePhoto, nodePlatform } from '@grain/reader/node';
import { OperatorError } from '../operator-error';

export type NodeReader = BundledReader<NodePhoto>;

function threadCount(typed: string | undefined): number | undefined {
  if (typed === undefined) return undefined;
  if (!/^[1-9]\d?$/.test(typed)) throw new OperatorError('--threads takes a whole number from 1 to 99.');
  return Number(typed);
}

export async function openReader(threads: string | undefined, modelsDir?: string): Promise<NodeReader> {
  const reader = createTicketReader(nodePlatform({ modelsDir, threads: threadCount(threads) }));
  await reader.warmUp().catch((error: ReadError) => {
    throw new OperatorError(
      `${error.message}: ${String(error.cause)}\nIn a checkout, run "npm run build -w @grain/reader".`,
    );
  });
  return reader;
}
