/** What buyers call things. Each pattern is tried on `compact` text. Add a buyer's wording here. */

/** Words for dollars that are taken off a check, or added to it. */
export const CHARGE =
  /dry(?!bu|unit|qty|w)|disc|dsc|checkoff|chkoff|ckoff|assess|asmt|promot|levy|gst|tax|storage|stor$|stg|freight|frt|trucking|haul|fee|charge|chg|deduct|premium|prem|quality|advance|indemn|inspect|interest|applied|prior|previous|lien|loan|adjust|adj$|less|handling|commission|fund|offset|other/;
export const CREDIT = /premium|prem$|bonus|credit|allowance|plus|refund|incentive|rebate/;
export const TOTAL = /total|subttl|forward|fwd|average|avg|balance|summary|^\d+(tickets|loads)/;

export const NUMBER = '(?:number|nbr|num|no|id|#)';
const UNITS = '(?:bushels?|bush|bus?|units?|qty|quantity|tonnes?|mt)';
const DOLLARS = '(?:amount|amt|value|dollars|pay|due|proceeds)';

/** A column's headings, from the surest to the vaguest. */
export const HEADINGS = {
  ticketNo: [
    new RegExp(`(scale|weigh|your|customer)(ticket|tkt|tckt|slip)|(weigh|scale)(#|no|nbr|num)`),
    new RegExp(`ticket|tkt|tckt|tick|slip`),
    new RegExp(`^(bol|billoflading|scale|cert(ificate)?)${NUMBER}?$`),
    new RegExp(`^(load|receipt|rcpt|delivery|ref(erence)?|inbound|doc(ument)?)${NUMBER}?$`),
  ],
  contractNo: [/^(?!.*price).*(contract|cont|cntr|ctr|ctrt|agreement|appliedto|^po$|^po#)/],
  date: [/deliv|dlv|ship|unload|recei|recd|ticket|load|datein/, /^(?!.*(paid|pay|check|settle|pric)).*date/],
  quantity: [
    new RegExp(`(share|your|split|paid|pay|payable|settled?|sold|priced|applied|payee)(net)?${UNITS}`),
    new RegExp(`${UNITS}(paid|settled|sold|priced|applied|share)`),
    new RegExp(`(net|dry|final|clean|adj(usted)?)${UNITS}|${UNITS}net`),
    new RegExp(`^${UNITS}$`),
    /^net(weight|wt)?$/,
    new RegExp(`^(gross|wet|grs)${UNITS}`),
  ],
  price: [
    /(contract|gross|base|cash|unit|bid|market)price|priceper|price(bu|t)/,
    /^(?!.*(net|futures|basis|purchase|final|avg|by|date)).*price|^(bu|perbu|bid|at)$/,
    /^rate$|netprice|finalprice/,
  ],
  value: [new RegExp(`(gross|grs)${DOLLARS}|^value$|exten[ds]|^ext|purchaseprice`)],
  net: [
    new RegExp(`net${DOLLARS}|payable|payment|proceeds|${DOLLARS}(due|paid)|checkamount`),
    new RegExp(`^(${DOLLARS}|total|paid|net)$`),
  ],
  netLbs: [/^net(lbs?|pounds|weight|wt|wgt)|^(lbs|pounds|net)$/],
  moisturePct: [/^(moist|mois|mst|mo|mt|h2o)(ure)?%?$/],
} as const;

export type Role = keyof typeof HEADINGS;

/** How sure a heading is of a role, from 0 for not at all to 1. */
export function fitOf(heading: string, role: Role): number {
  const patterns: readonly RegExp[] = HEADINGS[role];
  const at = patterns.findIndex((pattern) => pattern.test(heading));
  return at < 0 ? 0 : 1 - at / (2 * patterns.length);
}

/** Any word that heads a column of loads, or labels one of a load's figures. */
export const HEADING_WORD = new RegExp(
  `^(ticket|tkt|scale|weigh|receipt|bol|load|unload|ship|date|deliv|dlv|contract|gross|tare|net|moist|mst|mo$|test|tw$|fm$|dock|damage|dmg|shrink|share|price|value|amount|amt|exten|payable|pounds|lbs|${UNITS}$)`,
);
