import { digitsOf } from './figures';
import { doubted, type Finding } from './finding';
import type { Page } from './page';
import { valuesOf, weightDigits } from './weight-digits';
import { each, ENDS_IN_LB, ROLES, stepOf, type Each, type Role, type Weight } from './weight-figures';

/** A weight read this surely is not overruled by the other two. */
const CLEAR = 0.97;

/** Three clear, well-named weights that do not add up are the scale house's mistake, and are left as printed. */
export function atOdds(page: Page, weights: Weight[]): Each<Finding<number>> | null {
  const top = each((role) =>
    weights.find(({ figure }) => figure.stamp === role || page.chance(figure, role) > 0.8),
  );
  const isClear = (role: Role): boolean => {
    const weight = top[role];
    return !!weight?.value && weight.figure.sure >= CLEAR && stepOf(weight.value) > 1 && weight.value > 2500;
  };
  if (!ROLES.every(isClear) || top.gross!.value === top.tare!.value! + top.net!.value!) return null;
  if (weights.some(({ value }) => value === top.gross!.value! - top.tare!.value!)) return null;
  return each((role) => doubted({ value: top[role]!.value!, confidence: 1, places: [top[role]!.figure] }));
}

/**
 * A scale's printer may strike its rows so close that the labels and one row are lost. A weight that is left
 * under the gross is then the net if it is the larger part, and otherwise the tare.
 */
export function overprinted(
  page: Page,
  weights: Weight[],
  gross: Finding<number>,
): Partial<Each<Finding<number>>> {
  const [place] = gross.places;
  const part = weights.find((weight) => {
    const { figure } = weight;
    const share = Number(weightDigits(weight)) / gross.value;
    const isInPounds = figure.unit === 'lb' || ENDS_IN_LB.test(digitsOf(figure));
    const isUnder = !!place && figure.y > place.y && Math.abs(figure.left - place.left) < 2 * place.height;
    return (
      isInPounds &&
      isUnder &&
      share > 0.2 &&
      share < 0.8 &&
      page.chance(figure, 'axle', 'otherNumber', 'running', 'earlier', 'gross') < 0.5
    );
  });
  if (!part) return {};
  const value = valuesOf(part).at(-1)!;
  const seen = doubted({ value, confidence: 1, places: [part.figure] });
  const rest = doubted({ value: gross.value - value, confidence: 1, places: [] });
  return value > rest.value ? { net: seen, tare: rest } : { net: rest, tare: seen };
}
