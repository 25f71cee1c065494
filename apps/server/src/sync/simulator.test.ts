import { COMMANDS, EARLIER_FORMATS } from '@grain/ledger';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { Simulation } from './testing/simulator/simulation';
import { createStage } from './testing/simulator/stage';

type SaveCall = Parameters<(typeof COMMANDS)['ticket.save']['run']>;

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

  it.each([
    [
      'takes a form’s defaults for a person’s changes',
      (work, { suggested, ...input }) => [work, { ...input, changes: { ...suggested, ...input.changes } }],
      'was undone by someone who did not touch it',
    ],
    [
      'does not look at what the person saw',
      (work, input) => [Object.assign(work, { changedSince: [] }), input],
      'lost, and was not flagged',
    ],
  ] satisfies [string, (...call: SaveCall) => SaveCall, string][])(
    'catches a ledger that %s',
    async (_what, spoil, failure) => {
      const save = COMMANDS['ticket.save'];
      const { run } = save;
      const spy = vi.spyOn(save, 'run').mockImplementation((...call) => run(...spoil(...call)));
      onTestFinished(() => spy.mockRestore());
      expect((await failuresOf(10)).join('\n')).toContain(failure);
    },
  );

  it('catches a server that keeps no receipts', async () => {
    expect((await failuresOf(10, { receipts: false })).join('\n')).toContain('an edit was applied twice');
  });
});
