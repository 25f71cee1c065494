import type { FieldName } from '../reading';

/** Every first word with every second, as `GROSS WT`. A lone `-` stands for no word. */
function phrases(firsts: string, seconds = '-'): string[] {
  const words = (list: string): string[] => list.split(',').map((phrase) => phrase.replace(/[^A-Z]/g, ''));
  return words(firsts).flatMap((first) => words(seconds).map((second) => first + second));
}

const NUMBER = '-, NO, NUM, NUMBER, NBR, ID';
const WEIGHT = '-, WT, WGT, WGHT, WEIGHT, LB, LBS, POUNDS, WT LB, WT LBS, WEIGHT LB, WEIGHT LBS';
const BUSHELS = 'BU, BUS, BUSH, BUSHEL, BUSHELS, UNITS, QTY, QUANTITY';
const PERCENT = '-, PCT, PERCENT';

/** What tickets call things, with spaces and marks left out. */
export const LABELS = {
  ticketNo: [
    ...phrases(
      'TICKET, TKT, TCKT, TICK, CERT, CERTIFICATE, RECEIPT, SERIAL, SLIP, WEIGH SLIP, SCALE SLIP',
      NUMBER,
    ),
    ...phrases(
      'SCALE TICKET, WEIGH TICKET, WEIGHT TICKET, GRAIN TICKET, INBOUND TICKET, SCALE TKT, WEIGH, DOCUMENT, DOC, TRANSACTION, TRANS, CONTROL, LOAD TICKET, DELIVERY TICKET, PURCHASE TICKET, GRAIN RECEIPT, SCALE RECEIPT, WEIGHT CERTIFICATE, RECORD, TXN, VOUCHER, DOCKET, WEIGHMENT, DELIVERY, INBOUND, RECEIVING, UNLOAD',
      NUMBER.slice(2),
    ),
    ...phrases('DOCUMENT, TRANSACTION'),
  ],
  /** The ticket's title, which often has the number beside it. */
  title: phrases(
    '-, GRAIN, INBOUND, OUTBOUND, OFFICIAL, CERTIFIED, INBOUND GRAIN, TRUCK, UNIFORM, PRIMARY, PUBLIC',
    'SCALE TICKET, WEIGH TICKET, WEIGHT TICKET, GRAIN TICKET, RECEIVING TICKET, DELIVERY TICKET, INBOUND TICKET, OUTBOUND TICKET, LOAD TICKET, PURCHASE TICKET, GRAIN RECEIPT, SCALE RECEIPT, DELIVERY RECEIPT, ELEVATOR RECEIPT, WEIGHT CERTIFICATE, CERTIFICATE OF WEIGHT, RECEIVING REPORT, SCALE RECORD, LOAD RECORD, LOAD SLIP, DELIVERY SLIP, WEIGHMASTER CERTIFICATE',
  ),
  /** A bare "No.", as before a serial number. */
  number: phrases('NO, NUMBER, NBR, NR'),
  date: [
    ...phrases(
      '-, TICKET, TKT, DELIVERY, DLVY, DEL, SCALE, WEIGH, LOAD, RECEIVED, SHIP, TRANS',
      'DATE, DATE TIME',
    ),
    ...phrases('DATE', 'IN, OUT, TIME IN, TIME OUT, DELIVERED, RECEIVED, WEIGHED, OF DELIVERY'),
    ...phrases('DATED, DELIVERED, DELIVERED ON, WEIGHED ON, RECEIVED, WEIGHED, ARRIVED'),
  ],
  otherDate: phrases(
    'DUE, PRINT, PRINTED, PRINTED ON, REPRINTED, EXPIRES, EXP, EXPIRATION, CONTRACT DATE, REV, REVISED, CALIBRATED, TESTED, PAYMENT DATE, SCALE TESTED, PRICE BY, THRU, UNTIL, FREE UNTIL, STORAGE STARTS, DELIVERY PERIOD, VALID, CAL, PAID ON',
    '-, DATE',
  ),
  contractNo: [
    ...phrases(
      'CONTRACT, CONTR, CNTRCT, CNTR, CTR, CONT, PURCHASE CONTRACT, PURCH CONTRACT, SALES CONTRACT, CNT, CTRCT, CTRT, CNTRT, APPLY TO CONTRACT, APPLIED TO CONTRACT, AGREEMENT',
      NUMBER,
    ),
    ...phrases(
      'APPLY TO, APPLIED TO, CONTRACT REF, APPLICATION, DISPOSITION, PURCHASE NO, PURCH NO, PURCHASE NUMBER',
    ),
  ],
  gross: [
    ...phrases('GROSS, GRS, GR, LOADED, FULL', WEIGHT),
    ...phrases('HEAVY, BRUT, BRUTO, LBS GROSS, LB GROSS, G, GVW'),
  ],
  tare: [
    ...phrases('TARE, EMPTY, TR', WEIGHT),
    ...phrases(
      'LIGHT, TARA, LBS TARE, LB TARE, T, VEHICLE WEIGHT, TRUCK WEIGHT, STORED TARE, KEYED TARE, MANUAL TARE',
    ),
  ],
  /** Gross or tare, according to which way the grain went. */
  weighing: [
    ...phrases('WEIGH, WEIGHT, WT, SCALE', 'IN, OUT'),
    ...phrases('INBOUND, OUTBOUND', WEIGHT),
    ...phrases('IN, OUT, FIRST, SECOND, ST, ND', 'WT, WEIGHT, WEIGH'),
    ...phrases('RECALLED, IN, OUT'),
  ],
  net: [
    ...phrases('NET, NT', WEIGHT),
    ...phrases(
      'LBS NET, LB NET, UNLOAD WEIGHT, GRAIN WEIGHT, LOAD WT, LOAD WEIGHT, CARGO WT, PAYLOAD, N, NETO',
    ),
    ...phrases(
      'SCALE LBS, SCALE NET, WEIGHT OF GRAIN UNLOADED, UNLOADED, GROSS GRAIN, PRODUCT WT, NET SCALE WEIGHT, WET LBS, WET WEIGHT',
    ),
  ],
  /** The net after deductions. */
  payWeight: phrases(
    'PAY, PAID, DRY, CLEAN, ADJ, ADJUSTED, SETTLED, ADJ NET, FINAL, ACCOUNTABLE',
    WEIGHT.slice(2),
  ).concat(phrases('ADJ NET')),
  lostWeight: phrases('DOCK, DOCKAGE, SHRINK, MOISTURE, FM, DEDUCT', WEIGHT.slice(2)),
  axle: phrases('-, STEER, DRIVE, TRAILER, FRONT, REAR', 'AXLE, AXLES').concat(
    phrases('STEER, DRIVE, PLATFORM, TANDEM'),
  ),
  tons: phrases('-, NET, TOTAL, GROSS, TARE', 'TONS, TON, CWT').concat(phrases('TN')),
  grossBushels: phrases('GROSS, GRS, GR, WET, SCALE', BUSHELS).concat(
    phrases('WET, BU GROSS, BUSHELS GROSS'),
  ),
  shrink: phrases(
    'SHRINK, SHRINKAGE, SHRK, MOISTURE SHRINK, MOISTURE DEDUCTION, FM DEDUCTION, TOTAL SHRINK, LESS SHRINK, DEDUCTIONS, DEDUCTION, DEDUCT, LESS DOCK, LESS DOCKAGE, LESS MOISTURE',
    `-, ${BUSHELS}`,
  ).concat(phrases('DOCK, DOCKAGE, DISCOUNT, FM, MOISTURE', BUSHELS)),
  netBushels: [
    ...phrases(
      'NET, DRY, PAY, PAID, PAYABLE, SETTLED, SETTLEMENT, ADJ, ADJUSTED, FINAL, NET DRY, SHRUNK, CLEAN, NET PAY, SETTLE, PRICED, STANDARD',
      BUSHELS,
    ),
    ...phrases('BU NET, BUSHELS NET, DRY, BUSHELS THIS LOAD, BU THIS LOAD'),
  ],
  bushels: phrases('-, TOTAL', 'BU, BUSHELS, UNITS, QUANTITY, QTY'),
  moisture: phrases(
    'MOISTURE, MOIST, MOIS, MSTR, MST, MOI, MO, MT, MC, M, HZO, MSTRE, HUMIDITE, HUMEDAD, MOISTURE CONTENT',
    PERCENT,
  ),
  testWeight: phrases(
    'TEST WEIGHT, TEST WT, TEST WGT, TST WT, TEST, TWT, TW, T WEIGHT, BU WT, BUSHEL WEIGHT, WT PER BU, WT BU, WEIGHT PER BU, WEIGHT PER BUSHEL, DENSITY, TSTWT',
    '-, LB, LBS, LB BU, LBS BU',
  ).concat(phrases('LB BU, LBS BU, LBS PER BU, LB TEST, LBS TEST')),
  dockage: phrases('DOCKAGE, DOCK, DKG, DK, DOCKG, DKGE, DCKG, DCK, TOTAL DOCKAGE', PERCENT),
  foreignMaterial: phrases(
    'FM, BCFM, BNFM, FOREIGN, FOREIGN MAT, FOREIGN MATE, FOREIGN MATL, FOREIGN MATTER, FOREIGN MATERIAL, BROKEN CORN FOREIGN MAT, BROKEN CORN FOREIGN MATERIAL, BROKEN CORN FM',
    PERCENT,
  ),
  /** Known so that their figures are not taken for another's. DKT is damaged kernels, total. */
  otherGrade: phrases(
    'DAMAGE, DAMAGED, TOTAL DAMAGE, DAMAGED KERNELS, DM, DMG, DAM, DKT, TD, HD, HT, HEAT, HEAT DAMAGE, SP, SPL, SPLITS, PROTEIN, PROT, PRO, OIL, STARCH, SHBN, SBK, SHRUNKEN, SHRUNKEN BROKEN, DEFECTS, DEF, VOM, VOMITOXIN, DON, AFLATOXIN, TEMP, FALLING NUMBER, FN, GRADE, STONES, TEMPERATURE, INSECT DAMAGE, INSECTS, IDK, SOUR, ODOR, ERGOT, GREEN, OTHER COLORS, SBOC, FUMONISIN, PLUMP, THINS, SPROUT, TANNIN, STRESS CRACKS, DHV',
    PERCENT,
  ),
  otherNumber: [
    ...phrases(
      'LOAD, TRUCK, TRAILER, VEHICLE, ACCOUNT, ACCT, PIT, BIN, SCALE, LICENSE, LIC, PLATE, ORDER, PO, BOL, REF, REFERENCE, LOT, SEAL, SAMPLE, FORM, CARD, SEQ, BATCH, WAREHOUSE LICENSE, PERMIT',
      NUMBER,
    ),
    ...phrases(
      'CUSTOMER, CUST, VENDOR, PRODUCER, PATRON, DRIVER, FARM, MEMBER, GROWER, CARRIER, LOCATION',
      NUMBER.slice(2),
    ),
    ...phrases(
      'PHONE, PH, TEL, FAX, BOX, PO BOX, CROP YEAR, PAGE, ID, SN, RFID, TAG, LANE, TRK, NAME ID, TRACT, FACILITY, BRANCH, STATION, SCALE SERIAL, SERIAL SCALE, BILL OF LADING, RELEASE, CHECK NO, TELEPHONE',
    ),
  ],
  time: phrases('TIME', '-, IN, OUT'),
  money: phrases(
    'MOISTURE, MOIST, TEST WT, TEST WEIGHT, TW, FM, DAMAGE, DOCKAGE',
    'DISC, DISCOUNT, CHARGE',
  ).concat(
    phrases(
      'PRICE, AMOUNT, NET AMOUNT, GROSS AMOUNT, NET PRICE, UNIT PRICE, PRICE PER BU, PRICE PER BUSHEL, CASH BID, BID, RATE, CHARGE, CHARGES, DRYING, CHECKOFF, FREIGHT, DISC, DISCOUNT, DISCOUNTS, DISC BU, DISC S BU, PREMIUM, FEE, TAX, CASH, CHANGE, SUBTOTAL, GROSS TOTAL, NET TOTAL',
    ),
  ),
  /** What a grade may be, as against what it was found to be. */
  limit: phrases(
    'LIMIT, LIMITS, MAX, MAXIMUM, MIN, MINIMUM, MIN MAX, BASE, BASIS, STANDARD, STD, SPEC, ALLOWED, ALLOW, ALLOWANCE, TARGET, TOLERANCE, PAR, AVG, AVERAGE',
  ).concat(phrases('BASE, MAX, MIN, STANDARD, AVG, AVERAGE', 'MOISTURE, MOIST, TEST WT, TEST WEIGHT, TW')),
  found: phrases('RESULT, RESULTS, FOUND, ACTUAL, VALUE, READING, MEASURED, THIS LOAD, FACTOR, GRADE FACTOR'),
  /** Sums over many loads. */
  running: [
    ...phrases(
      '-, BU, BUSHELS, LOADS, LBS, NET BU, TOTAL, DELIVERED',
      'TO DATE, YTD, TODAY, REMAINING, LEFT, OPEN, DELIVERED',
    ).filter((words) => words !== 'DELIVERED'),
    ...phrases('CONTRACT, CNTR', 'BALANCE, BAL, BU, BUSHELS, QTY, REMAINING, TOTAL'),
    ...phrases('YTD, SEASON, DAY, DAILY, RUNNING, ACCUM', '-, BU, BUSHELS, TOTAL'),
    ...phrases(
      'TOTAL, TOTALS, BALANCE, BAL, CONTRACTED, LOADS, UNDELIVERED, FILLED, UNFILLED, APPLIED, TOTAL LBS, TOTAL BU TODAY',
    ),
  ],
  /** Heads figures of other loads. */
  earlier: phrases(
    'PREVIOUS, PREV, PRIOR, EARLIER, LAST, RECENT, TODAYS, OTHER, ORIGIN, REF',
    'LOAD, LOADS, TICKET, TICKETS, TKT, DELIVERIES',
  ).concat(
    phrases('PREVIOUS, PREV, PRIOR, EARLIER, HISTORY, LOAD HISTORY, LOADS ON THIS CONTRACT, REPLACES'),
  ),
  share: phrases('SHARE, SPLIT, SPLIT PCT, LANDLORD, TENANT'),
  crop: phrases(
    'COMMODITY, COMM, CMDTY, PRODUCT, PROD, GRAIN, CROP, KIND OF GRAIN, GRAIN TYPE, KIND, MATERIAL, ITEM, DESCRIPTION',
  ),
  buyer: phrases('BUYER, SOLD TO, DELIVERED TO, SHIP TO, PURCHASER, DESTINATION'),
  /** The farmer, and others who are not the buyer. */
  person: phrases(
    'CUSTOMER, CUST, VENDOR, PRODUCER, PATRON, GROWER, SELLER, FARMER, MEMBER, OWNER, SHIPPER, DEPOSITOR, SUPPLIER, HAULED BY, INSPECTOR, DEPUTY, COMMENT, RECEIVED FROM, RECEIVED OF, BOUGHT OF, BOUGHT FROM, SOLD BY, DELIVERED BY, FROM, NAME, DRIVER, HAULER, CARRIER, TRUCKER, WEIGHER, WEIGHED BY, WEIGHMASTER, OPERATOR, REMARKS, COMMENTS, SIGNATURE',
    '-, NAME',
  ).concat(phrases('ACCOUNT NAME, ACCT NAME, FARM NAME, FIELD, FIELD NAME, FARM FIELD, ADDRESS')),
  pounds: phrases('WEIGHT, WT, WEIGHTS', '-, LB, LBS').concat(phrases('LB, LBS, POUNDS')),
  kilos: phrases('KG, KGS, TONNES, KILOGRAMS'),
  filler: phrases('PCT, PERCENT, AM, PM, MANUAL'),
} as const;

export type LabelKind = keyof typeof LABELS;

/** Units and the like: they stand between a label and its figure, and take no figure of their own. */
export function isUnitLabel(kind: LabelKind): boolean {
  return kind === 'pounds' || kind === 'kilos' || kind === 'filler';
}

/** Everyday words, which are labels only with no other word after them: DRY is, and DRY BEANS is not. */
export const ONLY_ALONE = new Set(
  phrases(
    'G, T, N, IN, OUT, WET, DRY, GREEN, OPEN, LEFT, DAY, BASE, MIN, PAR, STANDARD, SEASON, CASH, DRIVE, RECEIVED, TODAY, VALUE, TON',
  ),
);

/** The field that each kind of label names. */
export const FIELD_OF: Partial<Record<LabelKind, FieldName>> = {
  ticketNo: 'ticketNo',
  date: 'date',
  crop: 'crop',
  gross: 'grossLbs',
  tare: 'tareLbs',
  net: 'netLbs',
  moisture: 'moisturePct',
  testWeight: 'testWeight',
  dockage: 'dockagePct',
  netBushels: 'netBushels',
  contractNo: 'contractNo',
};
