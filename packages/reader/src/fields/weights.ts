import { bestOf, doubted, type Finding } from './finding';
import { mendDigits } from './mend-digits';
import type { Page } from './page';
import type { Figure } from './tokens';
import {
  candidates,
  each,
  labelled,
  onStep,
  ROLES,
  stacked,
  type Each,
  type NetCheck,
  type Role,
  type Weight,
  type Weights,
} from './weight-candidates';
import { repair } from './weight-repair';

/** A weight read this surely is not overruled by the other two. */
const CLEAR = 0.97;

function precedes(first: Figure, second: Figure): boolean {
  const rows = (second.y - first.y) / first.height;
  return Math.abs(rows) < 0.6 || (Math.abs(rows) < 2 && Math.abs(second.left - first.left) > 5 * first.height)
    ? first.left < second.left
    : rows > 0;
}

/** Three figures that subtract exactly need no labels, though labels say which of the smaller two is the tare. */
function addingUp(weights: Weight[], checksNet: NetCheck): Weights | null {
  const trios: Each<Weight>[] = [];
  for (const gross of weights) {
    for (const tare of weights) {
      const nets = weights.filter(
        (net) => net !== tare && net.value && tare.value && net.value + tare.value === gross.value,
      );
      trios.push(...nets.map((net) => ({ gross, tare, net })));
    }
  }
  const inBoth = trios.some(({ gross }) => gross.figure.unit === 'lb');
  const named = ({ tare, net }: Each<Weight>): number =>
    tare.chances.tare + net.chances.net + Number(checksNet(net.value!));
  const worth = (trio: Each<Weight>): number =>
    named(trio) +
    trio.gross.chances.gross +
    0.3 * Number(precedes(trio.tare.figure, trio.net.figure)) +
    ROLES.reduce(
      (sum, role) =>
        sum +
        0.3 * onStep(trio[role].value!) +
        0.3 * Number(trio[role].figure.unit === 'lb') -
        1.2 * Number(inBoth && trio[role].figure.unit === 'kg') -
        0.5 * trio[role].foreign,
      0,
    ) -
    (trio.gross.value! < 5000 ? 2 : 0.5);
  const best = bestOf(trios, worth);
  if (!best) return null;
  const lead = named(best) - named({ ...best, tare: best.net, net: best.tare });
  // One misread digit breaks the sum. It takes two to fool it.
  const [, second] = ROLES.map((role) => best[role].figure.sure).sort((a, b) => a - b) as [
    number,
    number,
    number,
  ];
  const confidence = checksNet(best.net.value!) && second > 0.6 ? 0.99 : 0.6 + 0.39 * second;
  const finding = (role: Role): Finding<number> => ({
    value: best[role].value!,
    confidence: role === 'gross' || lead > 0.5 ? confidence : Math.min(confidence, 0.7),
    places: [best[role].figure],
  });
  return { ...each(finding), atOdds: false };
}

export function findWeights(page: Page, checksNet: NetCheck): Weights {
  const weights = candidates(page);
  const exact = addingUp(weights, checksNet);
  if (exact && ROLES.every((role) => onStep(exact[role]!.value) > 0 || exact[role]!.confidence > 0.97))
    return exact;

  const named = labelled(weights);
  const read = ROLES.some((role) => named[role]) ? named : (stacked(weights) ?? named);
  const asRead = (most: number): Each<Finding<number> | null> =>
    each((role) => {
      const { value, figure, chances } = read[role] ?? {};
      if (!value || !figure || !chances) return null;
      const confidence =
        role === 'net' && checksNet(value)
          ? 0.98
          : chances[role] * figure.sure ** 2 * (onStep(value) > 0 ? 1 : 0.7);
      return { value, confidence: Math.min(most, confidence), places: [figure] };
    });
  const isClear = (weight: Weight | null): boolean =>
    !!weight?.value && weight.figure.sure >= CLEAR && onStep(weight.value) > 0;
  if (ROLES.every((role) => isClear(read[role]))) return { ...asRead(0.5), atOdds: true };

  const [best, next] = ROLES.flatMap((role) => repair(read, role, page, checksNet) ?? []).sort(
    (a, b) => b.worth - a.worth,
  );
  const trio = ROLES.map((role) => read[role]?.figure);
  const mended =
    trio.every((figure) => figure !== undefined) && best && !best.restoresDigit
      ? mendDigits(trio, checksNet)
      : null;
  if (mended) {
    const finding = (role: Role): Finding<number> => ({
      ...mended[ROLES.indexOf(role)]!,
      places: [read[role]!.figure],
    });
    const hedged = (role: Role): Finding<number> =>
      read === named ? finding(role) : doubted(finding(role), 0.7);
    return { ...each(hedged), atOdds: false };
  }
  if (exact) return exact;

  if (!best) return { ...asRead(page.has('gross', 'tare', 'weighing') ? 0.7 : 0.98), atOdds: false };
  if (!next || best.worth - next.worth > 0.7) return best.weights;
  const hedge = (role: Role): Finding<number> => {
    const finding = best.weights[role]!;
    return finding.value === next.weights[role]!.value
      ? finding
      : { ...finding, confidence: Math.min(0.6, finding.confidence) };
  };
  return { ...each(hedge), atOdds: false };
}
