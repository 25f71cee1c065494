import type { Finding } from './finding';
import type { Page } from './page';
import type { Weights } from './weight-candidates';

const LBS_PER_KG = 2.20462262;

/** The weights' own unit decides. With none, any word of kilograms or tonnes on a ticket that never says pounds does. */
export function metricUnit(page: Page, { gross, tare, net }: Weights): 'kg' | 't' | null {
  const places = [gross, tare, net].flatMap((weight) => weight?.places ?? []);
  const units = page.figures.filter((figure) => places.includes(figure)).map((figure) => figure.unit);
  if (units.includes('kg')) return 'kg';
  if (units.includes('t')) return 't';
  if (units.includes('lb')) return null;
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
    weight && {
      ...weight,
      value: Math.round(weight.value * LBS_PER_KG),
      confidence: Math.min(weight.confidence, 0.6),
    };
  const [gross, tare, net] = [convert(weights.gross), convert(weights.tare), convert(weights.net)];
  // Rounding each on its own could leave them a pound apart.
  if (gross && tare && net && !weights.atOdds) net.value = gross.value - tare.value;
  return { ...weights, gross, tare, net };
}
