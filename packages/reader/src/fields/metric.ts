import { asWeight } from './figures';
import { doubted, type Finding } from './finding';
import type { Page } from './page';
import type { Figure } from './tokens';
import { each, LBS_PER_KG, type Echoes } from './weight-figures';
import type { Weights } from './weights';

/** More than the heaviest Canadian train of trailers. */
const MOST_KG = 70_000;

/** The weights' own unit decides. With none, any word of kilograms or tonnes on a ticket that never says pounds does. */
export function metricUnit(page: Page, { gross, tare, net }: Weights): 'kg' | 't' | null {
  const places = [gross, tare, net].flatMap((weight) => weight?.places ?? []);
  const units = page.figures.filter((figure) => places.includes(figure)).map((figure) => figure.unit);
  if (units.includes('kg')) return 'kg';
  if (units.includes('t')) return 't';
  if (units.includes('lb') || (gross?.value ?? 0) > MOST_KG) return null;
  const weight = gross ?? net;
  const isAlsoPrinted = (value: number): boolean =>
    page.figures.some((figure) => Math.abs((asWeight(figure)?.value ?? NaN) - value) < 25);
  if (weight && isAlsoPrinted(weight.value / LBS_PER_KG)) return null;
  if (weight && isAlsoPrinted(weight.value * LBS_PER_KG)) return 'kg';
  const says = (pattern: RegExp, near: boolean): boolean =>
    page.tokens.some((token) => {
      const beside = places.some((place) => Math.abs(place.y - token.y) < 2.5 * place.height);
      return (
        (beside || !near) &&
        pattern.test(token.type === 'figure' ? (token.unit ?? '').toUpperCase() : token.text)
      );
    });
  for (const near of [true, false]) {
    if (says(/(^|[^A-Z]|WT|WEIGHT|GROSS|TARE|NET)KGS?\b|KILO/, near)) return 'kg';
    if (says(/TONNE|METRIC|^T$/, near) && says(/TONNE|METRIC/, false)) return 't';
    if (says(/LBS?$|POUNDS/, near)) return null;
  }
  return null;
}

/** Converted weights are always highlighted, since they are not the figures that the person sees on the paper. */
export function inPounds(weights: Weights): Weights {
  const convert = (weight: Finding<number> | null): Finding<number> | null =>
    weight && doubted({ ...weight, value: Math.round(weight.value * LBS_PER_KG) });
  const [gross, tare, net] = [convert(weights.gross), convert(weights.tare), convert(weights.net)];
  // Rounding each on its own could leave them a pound apart.
  if (gross && tare && net && !weights.atOdds) net.value = gross.value - tare.value;
  return { ...weights, gross, tare, net };
}

/** Tonnes are printed to 10 kg at the coarsest. */
const ROUNDING_KG = 10;

/** What a Canadian receipt calls net: the kilograms unloaded less dockage, which are what is paid for. */
export function cleanKilos(
  page: Page,
  unloaded: number,
  dockagePct: number | undefined,
): Finding<number> | null {
  const weights = page.figures.flatMap((figure) => {
    const isTonnes = /^\d\d?\.\d{2,3}$/.test(figure.text);
    const value = isTonnes
      ? Math.round(1000 * Number(figure.text))
      : (asWeight(figure)?.value ?? Number(figure.text));
    return value < unloaded ? [{ figure, value }] : [];
  });
  const byPercent = dockagePct ? unloaded * (1 - dockagePct / 100) : undefined;
  const printed = weights.find(
    ({ value }) =>
      value > 0.75 * unloaded &&
      (Math.abs(value - (byPercent ?? 0)) <= ROUNDING_KG ||
        weights.some((lost) => lost.value + value === unloaded)),
  );
  const value = printed?.value ?? byPercent;
  return value ? doubted({ value, confidence: 1, places: printed ? [printed.figure] : [] }) : null;
}

/** 41.250 with no unit in sight is pounds with a misread comma, or tonnes. Only bushels or tons beside it can say. */
export function couldBeTonnes({ gross, tare, net }: Weights, echoes: Echoes): boolean {
  const figures = [gross, tare, net].flatMap((weight) => weight?.places ?? []) as Figure[];
  const isEchoed = !!net && (echoes.isNearBushels(net.value) || echoes.inTons(net.value));
  return (
    !isEchoed &&
    (gross?.value ?? 0) < MOST_KG &&
    figures.every(({ text, unit }) => !unit && /^\d\d?\.\d{3}$/.test(text))
  );
}

export function allDoubted(weights: Weights): Weights {
  return { ...weights, ...each((role) => weights[role] && doubted(weights[role])) };
}
