/** Takes a first look at each field's place, and says how far that place can be trusted. */
import type { FieldName } from '../reading';
import { Clue } from './clue';
import { isUsual } from './figures';
import { hasOtherLabel } from './labels';
import { isAgreed, isProven, type Spot } from './locate';
import type { Paper } from './paper';
import { isFigureField } from './units';

/**
 * `unproven`: it rests on one saved ticket, which may have been saved wrong. `disputed`: another saved ticket's place
 * says something else. `changed`: the paper is not as it was.
 */
export type PlaceDoubt = 'unproven' | 'disputed' | 'changed';

/** Too long to be the same as another figure by chance, so a second place for one is a repeat. */
const LONG: FieldName[] = ['ticketNo', 'date', 'grossLbs', 'tareLbs', 'netLbs', 'contractNo'];
/** Neither a sum nor its look says which field one of these is. */
const LABELLED: FieldName[] = [
  'ticketNo',
  'tareLbs',
  'moisturePct',
  'dockagePct',
  'foreignMaterialPct',
  'contractNo',
];

/** A dry load's gross bushels are the same as its net, and so is a first load's total to date. The net is the least. */
function leastOf(first: Clue, others: Clue[]): Clue {
  const figure = ({ readings }: Clue): number => Number(readings[0] ?? Infinity);
  const whole = others.filter((clue) => figure(clue) > figure(first) / 2);
  return [first, ...whole].sort((a, b) => figure(a) - figure(b))[0]!;
}

export async function gather(
  paper: Paper,
  field: FieldName,
  spots: readonly Spot[],
): Promise<{ clue: Clue; doubt?: PlaceDoubt }> {
  const [first, ...others] = spots as [Spot, ...Spot[]];
  const isRepeat = (spot: Spot): boolean =>
    spot.lessons.every(({ overlay }) => first.lessons.some((lesson) => lesson.overlay === overlay));
  const ties = others.filter((spot) => spot.lessons.length === first.lessons.length);
  const trustsRepeats = field !== 'netBushels' && (LONG.includes(field) || isAgreed(first));
  const rivals = ties.filter((spot) => !(trustsRepeats && isRepeat(spot))).map((spot) => new Clue(spot));
  const all = [new Clue(first, LONG.includes(field) ? ties.filter(isRepeat) : []), ...rivals];
  for (const each of all) await each.look(paper);

  // A place that holds no such value on this ticket is no rival.
  const filled = all.filter((each) =>
    isFigureField(field) ? isUsual(field, each) : each.readings.length > 0,
  );
  const clue = filled[0] ?? all[0]!;
  const differing = filled.filter(({ readings }) => readings[0] !== clue.readings[0]);
  if (field === 'netBushels' && differing.length > 0 && differing.every(({ spot }) => isRepeat(spot))) {
    return { clue: leastOf(clue, differing) };
  }
  if (LABELLED.includes(field) && clue.hasInk && (await hasOtherLabel(paper, clue)))
    return { clue, doubt: 'changed' };
  if (differing.length > 0) return { clue, doubt: 'disputed' };
  return isProven(clue.spot) ? { clue } : { clue, doubt: 'unproven' };
}
