import type { Services } from '../services';

/** Only frees space: whatever has expired is already refused. */
export async function forgetExpired({ database, now }: Services): Promise<void> {
  for (const table of ['sessions', 'resets', 'throttles'] as const) {
    await database.write((tx) => tx.deleteFrom(table).where('expiresAt', '<=', now()).execute());
  }
}
