import { type Bin, type Command, type Movement, parseNumber } from '@grain/ledger';

export interface MoveValues {
  type: Movement['type'];
  adjustment: 'add' | 'remove' | 'measured' | 'empty';
  bushels: string;
  measuredBu: string;
  crop: string;
  toBinId: string;
  fieldId: string;
  cropYear: string;
  date: string;
  note: string;
}

/** What the person is doing, with Adjust told apart into its four ways. */
export type Action = Exclude<MoveValues['type'], 'adjust'> | MoveValues['adjustment'];

export function actionOf({ type, adjustment }: MoveValues): Action {
  return type === 'adjust' ? adjustment : type;
}

/** Grain that is already in the bin needs no naming. */
export function asksForCrop(action: Action, bin: Bin): boolean {
  return action === 'in' || (bin.currentBu === 0 && (action === 'add' || action === 'measured'));
}

/** Add and Remove give the sign, so a typed minus must not turn one into the other: the ledger refuses the zero. */
function signed(typed: string, sign: 1 | -1): string | number {
  const bushels = parseNumber(typed);
  return bushels === null || Number.isNaN(bushels) ? typed : sign * Math.max(0, bushels);
}

/** Only what the form shows for this action is sent. */
export function moveCommand(id: string, bin: Bin, values: MoveValues): Command<'bin.move'> {
  const { type, bushels, measuredBu, toBinId, fieldId, cropYear, date, note } = values;
  const action = actionOf(values);
  const particulars = {
    in: { bushels, fieldId, cropYear },
    out: { bushels },
    transfer: { bushels, toBinId },
    add: { bushels: signed(bushels, 1) },
    remove: { bushels: signed(bushels, -1) },
    measured: { measuredBu },
    empty: { measuredBu: 0 },
  }[action];
  // The crop is always named: by the time this reaches the server, the bin may hold another.
  const crop = asksForCrop(action, bin) ? values.crop : bin.crop;
  return { name: 'bin.move', input: { id, binId: bin.id, type, crop, date, note, ...particulars } };
}
