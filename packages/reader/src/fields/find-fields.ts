import { DECIMALS, exact } from '@grain/ledger';
import type { FarmHints, FieldName, ReadingWarning, TicketFields } from '../reading';
import { findNetBushels } from './bushels';
import { findBuyer } from './buyer';
import { chooseAsFitted, type Choose } from './chooser';
import { Evidence } from './clues';
import { findCrop } from './crop';
import { lbsPerBushel } from './crop-names';
import { crossCheck, dockageThatExplains } from './cross-check';
import { findDate } from './date';
import { total, type Decision, type Finding } from './finding';
import { findGrade, type Weighed } from './grades';
import { FIELD_OF } from './labels';
import { allDoubted, cleanKilos, couldBeTonnes, inPounds, metricUnit } from './metric';
import type { Page } from './page';
import { findContractNo, findTicketNo } from './serials';
import type { Place } from './tokens';
import { CAUTION, TICKET_SIGNS } from './tuning';
import { Echoes, LBS_PER_KG } from './weight-figures';
import { findWeights, type Weights } from './weights';

export type Findings = { [Field in FieldName]: Finding<NonNullable<TicketFields[Field]>> | null };
type Decisions = { [Field in FieldName]: Decision<NonNullable<TicketFields[Field]>> };

export interface Ticket {
  /** With no bushels printed, `netBushels` is the scale bushels, and has no place. */
  findings: Findings;
  /** Where a field is printed that could not be read. An empty box is not one. */
  unread?: Partial<Record<FieldName, Place[]>>;
  /** Where each field may be printed, given or not. */
  suspects?: Partial<Record<FieldName, Place[]>>;
  scaleBushels: number | null;
  printedBushels: number | null;
  warnings: ReadingWarning[];
}

const NOT_SOUGHT: Decision<never> = { finding: null, suspects: [], isUnread: false };

function warningsOf({ gross, tare, net, atOdds }: Weights, unit: 'kg' | 't' | null): ReadingWarning[] {
  const warnings: ReadingWarning[] = unit ? [{ code: 'metric', unit }] : [];
  if (!atOdds || !gross || !tare || !net) return warnings;
  return [
    ...warnings,
    { code: 'weights_do_not_add_up', grossLbs: gross.value, tareLbs: tare.value, printedNetLbs: net.value },
  ];
}

/** A metric receipt prints no bushels. They follow from its weight after dockage. */
function metricBushels(
  page: Page,
  kilos: number,
  { lbsPerBu }: Weighed,
  dockagePct: number | undefined,
): Decision<number> {
  const clean = cleanKilos(page, kilos, dockagePct);
  const finding = clean && {
    ...clean,
    value: Number(((clean.value * LBS_PER_KG) / lbsPerBu).toFixed(DECIMALS.bushels)),
  };
  return { ...NOT_SOUGHT, finding };
}

/** Each field in turn, since the weights help to find the crop, and both to find the grades and bushels. */
function decideFields(
  page: Page,
  hints: FarmHints,
  choose: Choose,
): { decisions: Decisions; load: Weighed | null; warnings: ReadingWarning[] } {
  const [evidence, echoes] = [new Evidence(page), new Echoes(page)];
  const printed = findWeights(evidence, echoes, choose);
  const unit = metricUnit(page, printed);
  const weights = unit ? inPounds(printed) : couldBeTonnes(printed, echoes) ? allDoubted(printed) : printed;
  const weight = (finding: Finding<number> | null): Decision<number> => ({
    finding,
    suspects: weights.suspects,
    isUnread: false,
  });
  const netLbs = weights.net?.value;

  const buyer = findBuyer(evidence, choose, hints.buyers ?? []);
  const letterhead = buyer.finding?.places.map(({ line }) => line) ?? [];
  const crop = findCrop(evidence, choose, hints, { letterhead, netLbs, echoes });
  const lbsPerBu = crop.finding && lbsPerBushel(crop.finding.value, hints);
  const load =
    netLbs && lbsPerBu
      ? {
          crop: crop.finding!.value,
          lbsPerBu,
          netLbs,
          scaleBushels: exact.divide(netLbs, lbsPerBu, DECIMALS.bushels),
        }
      : null;

  const dockagePct = findGrade(evidence, choose, 'dockage', load);
  const dockage = dockagePct.finding?.value;
  const moisturePct = findGrade(evidence, choose, 'moisture', load, dockage);
  const graded = load &&
    moisturePct.finding && { ...load, moisturePct: moisturePct.finding.value, dockagePct: dockage ?? 0 };
  const bushels = findNetBushels(evidence, choose, load, graded);
  if (graded && bushels.finding)
    dockagePct.finding ??= dockageThatExplains(page, dockagePct.suspects, graded, bushels.finding.value);
  const netBushels =
    unit && load && !bushels.finding ? metricBushels(page, printed.net!.value, load, dockage) : bushels;

  const amounts = [weights.gross, weights.tare, weights.net, netBushels.finding].flatMap(
    (finding) => finding?.places ?? [],
  );
  const contractNo = findContractNo(evidence, choose, amounts, hints.openContractNos ?? []);
  const decisions = {
    ticketNo: findTicketNo(
      evidence,
      choose,
      [...amounts, ...(contractNo.finding?.places ?? [])],
      buyer.finding?.places[0],
    ),
    date: findDate(evidence, choose, hints.today, unit !== null),
    buyer,
    crop,
    grossLbs: weight(weights.gross),
    tareLbs: weight(weights.tare),
    netLbs: weight(weights.net),
    moisturePct,
    // A metric ticket gives kilograms a hectolitre.
    testWeight: unit ? NOT_SOUGHT : findGrade(evidence, choose, 'testWeight', load),
    dockagePct,
    foreignMaterialPct: findGrade(evidence, choose, 'foreignMaterial', load),
    netBushels,
    contractNo,
  };
  return { decisions, load, warnings: warningsOf(weights, unit) };
}

/** Where a field that was not given is printed all the same: a likely figure, or a garbled one by its label. */
function unreadAt(
  page: Page,
  field: FieldName,
  { isUnread, suspects }: Decision<unknown>,
  taken: Place[],
): Place[] | undefined {
  const garbled = page.pairs
    .filter(
      ({ label, value, chance }) =>
        FIELD_OF[label.kind] === field && chance > 0.5 && value.sure < 0.9 && !taken.includes(value),
    )
    .map(({ value }) => value);
  // Missed bushels would be paid as if nothing were shrunk, so any sign of them counts.
  const isMissed =
    field === 'netBushels' &&
    (page.has('netBushels') ||
      page.figures.some((figure) => page.chance(figure, 'grossBushels', 'shrink') > 0.5));
  return isUnread || isMissed || garbled.length > 0 ? [...suspects, ...garbled] : undefined;
}

/** A power for every confidence. Where many digits are unclear, the clear-looking ones are wrong more often too. */
function cautionFor(page: Page): number {
  const unclear = page.figures.filter(
    (figure) => figure.sure < CAUTION.unclear && figure.text.length > 2,
  ).length;
  return Math.min(
    CAUTION.most,
    CAUTION.least + (CAUTION.perShare * unclear) / Math.max(1, page.figures.length),
  );
}

export function findFields(page: Page, hints: FarmHints, choose: Choose = chooseAsFitted): Ticket {
  const { decisions, load, warnings } = decideFields(page, hints, choose);
  const entries = Object.entries(decisions) as [FieldName, Decision<unknown>][];
  const findings = Object.fromEntries(entries.map(([field, { finding }]) => [field, finding])) as Findings;
  const taken = entries.flatMap(([, { finding }]) => finding?.places ?? []);
  const unread = entries.flatMap(([field, decision]) => {
    const places = decision.finding ? undefined : unreadAt(page, field, decision, taken);
    return places ? [[field, places] as const] : [];
  });
  if (load) {
    Object.assign(findings, crossCheck(page, findings, load.scaleBushels));
    const confidence = Math.min(findings.netLbs!.confidence, findings.crop!.confidence);
    findings.netBushels ??= { value: load.scaleBushels, confidence, places: [] };
  }
  const caution = cautionFor(page);
  for (const finding of Object.values(findings)) if (finding) finding.confidence **= caution;
  return {
    findings,
    unread: Object.fromEntries(unread),
    suspects: Object.fromEntries(entries.map(([field, { suspects }]) => [field, suspects])),
    scaleBushels: load?.scaleBushels ?? null,
    printedBushels: decisions.netBushels.finding?.value ?? null,
    warnings,
  };
}

/**
 * A shop's receipt has a name, a number and a date too, and a contract has a crop and a moisture. A scale ticket has
 * a weight, or else bushels or two grades with its crop. Part of one is worth more than none.
 */
export function isScaleTicket({ findings, printedBushels }: Ticket): boolean {
  const { grossLbs, tareLbs, netLbs, crop, moisturePct, testWeight, netBushels, ticketNo, contractNo } =
    findings;
  const belief = (signs: (Finding<unknown> | null)[]): number =>
    total(signs, (sign) => (sign?.places.length ? sign.confidence : 0));
  const [weights, grain] = [
    belief([grossLbs, tareLbs, netLbs]),
    belief([crop, moisturePct, testWeight, printedBushels === null ? null : netBushels]),
  ];
  if (
    weights >= TICKET_SIGNS.weights ||
    (weights >= TICKET_SIGNS.faintWeights && grain >= TICKET_SIGNS.faintGrain)
  )
    return true;
  return grain >= TICKET_SIGNS.grain && (contractNo === null || belief([ticketNo]) >= 0.5);
}
