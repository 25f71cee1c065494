import { FORMAT, splitUnknown, stepsFrom, upgradeCommand, type Outcome } from '@grain/ledger';
import { targetOf, type Push, type PushedCommand, type Receipt } from '@grain/sync';
import type { Caller } from '../farms/membership';
import { writeFarm, type FarmWrite } from '../farms/write-farm';
import type { Services } from '../services';
import { parseCursor, startOf } from './cursor';
import { mustUpdate } from './formats';
import { readReceipts, saveReceipts } from './receipts';
import { mayYetFit, RESEND_WINDOW_MS, withoutLaterWrites } from './resend';
import { type CopyPlace, withSeenFromHistory } from './seen';

/** Ends a transaction that has nothing to save, so that it spends no version and wakes nobody. */
class NothingToSave extends Error {
  constructor(readonly receipts: Receipt[]) {
    super();
  }
}

const FAILED = {
  code: 'failed',
  message:
    'The server could not save this change. Try it again, and if that fails tell whoever runs the server',
};

function refusalOf(outcome: Outcome): Receipt['refusal'] {
  return outcome.ok ? null : { code: outcome.refusal.code, message: outcome.refusal.message };
}

function unknownField(path: string): Receipt['refusal'] {
  const field = JSON.stringify(path.slice(0, 100));
  return {
    code: 'invalid',
    message: `The server does not know the field ${field}, so it saved none of this change`,
  };
}

async function run(
  write: FarmWrite,
  sent: PushedCommand,
  { epoch, mayWait, copy }: { epoch: number; mayWait: boolean; copy: CopyPlace },
): Promise<Receipt['refusal'] | 'waits'> {
  const { format = 1, today, firstVersion } = sent;
  const pushed = {
    ...sent,
    ...upgradeCommand(sent, today ?? write.today, stepsFrom(format)),
  } as PushedCommand;
  const [unknown] = splitUnknown(pushed).unknown;
  if (unknown !== undefined) return unknownField(unknown);
  // A resent command is older than the copy that its device has now.
  const place = firstVersion === undefined ? copy : { ...copy, version: undefined };
  const seen = await withSeenFromHistory(write, pushed, place);
  const command = await withoutLaterWrites(write, { ...pushed, ...seen } as PushedCommand, epoch);
  if (!command) return null;
  // Not only resent commands: work that was queued before the restore may name the same lost records.
  if (mayWait) {
    const outcome = await write.run(command, { arrival: 'resent', today, firstVersion });
    if (outcome.ok) return null;
    if (await mayYetFit(write, command, outcome.refusal)) return 'waits';
  }
  return refusalOf(await write.run(command, { arrival: 'pushed', today, firstVersion }));
}

/** Runs a device's commands as one version. Each gets a receipt in the same transaction, so a repeat only reads it. */
export async function push(
  services: Services,
  caller: Caller,
  { commands, ...claim }: Push,
): Promise<Receipt[]> {
  for (const { format = 1 } of commands) if (format > FORMAT) throw mustUpdate('server');
  const bugOnly = (err: unknown): Receipt['refusal'] => {
    // A fault of the database fails the whole push. A bug that one command trips must not block those behind it forever.
    if (!(err instanceof TypeError || err instanceof RangeError)) throw err;
    services.log.error({ err }, 'a pushed command failed');
    return FAILED;
  };

  return writeFarm(services, caller, async (write) => {
    const { epoch, restored } = await startOf(write.tx, write.farmId, write.member, claim);
    // The device has older commands to resend first, and does not know it yet.
    if (restored) throw new NothingToSave([]);
    const mayWait = services.now() - epoch < RESEND_WINDOW_MS;

    const receipts = await readReceipts(write, commands);
    const ownVersions = [...receipts.values()].map(({ version }) => version);
    const copy = { version: parseCursor(claim.cursor ?? '')?.version, ownVersions };
    await write.expect(commands);
    const added: Receipt[] = [];
    const held = new Set<string | undefined>();
    for (const command of commands) {
      if (receipts.has(command.id) || held.has(targetOf(command))) continue;
      const refusal = await run(write, command, { epoch, mayWait, copy }).catch(bugOnly);
      if (refusal === 'waits') {
        held.add(targetOf(command));
      } else {
        const receipt = { id: command.id, version: write.version, refusal };
        receipts.set(command.id, receipt);
        added.push(receipt);
      }
    }
    if (added.length === 0) throw new NothingToSave([...receipts.values()]);
    await saveReceipts(write, added);
    return [...receipts.values()];
  }).catch((error: unknown) => {
    if (error instanceof NothingToSave) return error.receipts;
    throw error;
  });
}
