import { EARLIER_FORMATS } from '@grain/ledger';
import { describe, expect, it, onTestFinished } from 'vitest';
import { Simulation } from './testing/simulator/simulation';
import { createStage } from './testing/simulator/stage';

async function failuresOf(seeds: number, options?: Parameters<typeof createStage>[0]) {
  const stage = await createStage(options);
  onTestFinished(() => stage.close());
  const failures: string[] = [];
  for (let seed = 1; seed <= seeds; seed++) {
    await new Simulation(stage, seed)
      .run()
      .catch((error: Error) => failures.push(`seed ${seed}: ${error.message}`));
  }
  return failures;
}

describe('the simulator', () => {
  it('finds nothing wrong in a quick set of seeds', async () => {
    expect(await failuresOf(40)).toEqual([]);
  });

  it.each(EARLIER_FORMATS)(
    'finds nothing wrong while a farm is upgraded from format %i',
    async (fromFormat) => {
      expect(await failuresOf(20, { fromFormat })).toEqual([]);
    },
  );

  it('catches a server that keeps no receipts', async () => {
    expect((await failuresOf(10, { receipts: false })).join('\n')).toContain('an edit was applied twice');
  });
});
