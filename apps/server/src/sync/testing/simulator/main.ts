/** `npm run simulate -- SEEDS [FIRST]`. With one seed, it prints the whole story. Every fourth seed starts on the release before. */
import { FORMAT } from '@grain/ledger';
import { Simulation } from './simulation';
import { createStage } from './stage';

const [count = 200, first = 1] = process.argv.slice(2).map(Number);
const [sameRelease, upgrading] = [await createStage(), await createStage({ fromFormat: FORMAT - 1 })];
const started = performance.now();
let failed = 0;

for (let seed = first; seed < first + count; seed++) {
  const simulation = new Simulation(seed % 4 === 0 ? upgrading : sameRelease, seed);
  const failure = await simulation.run().catch((error: Error) => error);
  if (count === 1) console.log(simulation.story.join('\n'), '\n', failure ?? '');
  if (failure)
    console.log(`seed ${seed} failed (npm run simulate -- 1 ${seed}): ${failure.message.slice(0, 400)}`);
  if (failure) failed++;
  if (seed % 500 === 0) console.log(`seed ${seed}`);
}

await Promise.all([sameRelease.close(), upgrading.close()]);
console.log(
  `${count - failed} of ${count} seeds passed in ${Math.round((performance.now() - started) / 1000)} s`,
);
process.exitCode = failed > 0 ? 1 : 0;
