import { DECIMALS, exact } from '@grain/ledger';
import type { FarmHints, FieldName, ReadingWarning, TicketFields } from '../reading';
import { agree, findNetBushels, printedBushels } from './bushels';
import { findBuyer } from './buyer';
import { findCrop, lbsPerBushel } from './crop';
import { findDate } from './date';
import { doubted, type Finding } from './finding';
import { findGrade } from './grades';
import { inPounds, metricUnit } from './metric';
import type { Page } from './page';
import { findContractNo, findTicketNo } from './serials';
import { crossCheck, usualNetBushels } from './shrink';
import { findWeights } from './weights';

export type Findings = { [Field in FieldName]: Finding<NonNullable<TicketFields[Field]>> | null };

export interface Ticket {
  findings: Findings;
  scaleBushels: number | null;
  printedBushels: number | null;
  warnings: ReadingWarning[];
}

const COMMON_LBS_PER_BU = [56, 60];

/** With no bushels printed, a load's bushels are its scale bushels, unless there is a sign that some were missed. */
function scaleAsNet(page: Page, scale: number, { netLbs, crop }: Findings): Finding<number> {
  const finding = { value: scale, confidence: Math.min(netLbs!.confidence, crop!.confidence), places: [] };
  return page.has('netBushels', 'shrink', 'grossBushels', 'bushels') ? doubted(finding) : finding;
}

/** A power for every confidence. Where many digits are unclear, the clear-looking ones are wrong more often too. */
function cautionFor(page: Page): number {
  const unclear = page.figures.filter((figure) => figure.sure < 0.75 && figure.text.length > 2).length;
  return 1.25 + Math.min(1.5, (4 * unclear) / Math.max(1, page.figures.length));
}

export function findFields(page: Page, hints: FarmHints): Ticket {
  const bushels = printedBushels(page).filter(({ figure }) => /[.,]\d\d$/.test(figure.text));
  const figuredAt = (net: number, lbsPerBu: number | null): boolean =>
    !!lbsPerBu && bushels.some(({ value }) => agree(value, net / lbsPerBu));
  const printed = findWeights(page, (net) => COMMON_LBS_PER_BU.some((lbs) => figuredAt(net, lbs)));
  const unit = metricUnit(page, printed);
  const { gross, tare, net, atOdds } = unit ? inPounds(printed) : printed;

  const buyer = findBuyer(page, hints.buyers ?? []);
  const crop = findCrop(page, buyer?.places.map((place) => place.line) ?? [], hints, (name) => {
    if (net && figuredAt(net.value, lbsPerBushel(name, hints))) return true;
    return net && COMMON_LBS_PER_BU.some((lbs) => figuredAt(net.value, lbs)) ? false : null;
  });
  const lbsPerBu = crop && lbsPerBushel(crop.value, hints);
  const scale = net && lbsPerBu ? exact.divide(net.value, lbsPerBu, DECIMALS.bushels) : null;
  const [moisturePct, dockagePct] = [findGrade(page, 'moisture'), findGrade(page, 'dockage')];
  const expected =
    scale && crop && moisturePct
      ? usualNetBushels(crop.value, scale, moisturePct.value, dockagePct?.value ?? 0)
      : [];
  const netBushels = findNetBushels(page, scale, expected);
  const amounts = [gross, tare, net, netBushels].flatMap((finding) => finding?.places ?? []);
  const contractNo = findContractNo(page, amounts, hints.openContractNos ?? []);

  const findings: Findings = {
    ticketNo: findTicketNo(page, [...amounts, ...(contractNo?.places ?? [])]),
    date: findDate(page, hints.today, unit !== null),
    buyer,
    crop,
    grossLbs: gross,
    tareLbs: tare,
    netLbs: net,
    moisturePct,
    // A metric ticket gives kilograms a hectolitre.
    testWeight: unit ? null : findGrade(page, 'testWeight'),
    dockagePct,
    foreignMaterialPct: findGrade(page, 'foreignMaterial'),
    netBushels,
    contractNo,
  };
  if (scale) {
    Object.assign(findings, crossCheck(findings, scale));
    findings.netBushels ??= scaleAsNet(page, scale, findings);
  }
  // Bushels are printed to two decimals. With one, a thin last digit may have been lost.
  if (
    findings.netBushels &&
    page.figures.some((figure) => netBushels?.places.includes(figure) && /\.\d$/.test(figure.text))
  ) {
    findings.netBushels = doubted(findings.netBushels, 0.75);
  }
  const caution = cautionFor(page);
  for (const finding of Object.values(findings)) if (finding) finding.confidence **= caution;
  const warnings: ReadingWarning[] = unit ? [{ code: 'metric', unit }] : [];
  if (atOdds && gross && tare && net) {
    warnings.push({
      code: 'weights_do_not_add_up',
      grossLbs: gross.value,
      tareLbs: tare.value,
      printedNetLbs: net.value,
    });
  }
  return { findings, scaleBushels: scale, printedBushels: netBushels?.value ?? null, warnings };
}

/** A shop's receipt has a name, a number and a date too. A scale ticket has weights, or two other signs of grain. */
export function isScaleTicket({ findings, printedBushels: bushels }: Ticket): boolean {
  const { grossLbs, tareLbs, netLbs, crop, moisturePct, testWeight } = findings;
  const signs = [
    grossLbs,
    tareLbs,
    netLbs,
    crop,
    moisturePct,
    testWeight,
    bushels === null ? null : findings.netBushels,
  ];
  const seen = signs.filter((sign) => sign !== null).filter(({ places }) => places.length > 0);
  return seen.length >= 4 || seen.reduce((sum, { confidence }) => sum + confidence, 0) >= 1.5;
}
