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
      'SCALE TICKET, WEIGH TICKET, WEIGHT TICKET, GRAIN TICKET, INBOUND TICKET, SCALE TKT, WEIGH, DOCUMENT, DOC, TRANSACTION, TRANS, CONTROL',
      NUMBER.slice(2),
    ),
  ],
  /** The ticket's title, which often has the number beside it. */
  title: phrases(
    '-, GRAIN, INBOUND, OUTBOUND, OFFICIAL, CERTIFIED, INBOUND GRAIN, TRUCK',
    'SCALE TICKET, WEIGH TICKET, WEIGHT TICKET, GRAIN TICKET, RECEIVING TICKET, DELIVERY TICKET, INBOUND TICKET, OUTBOUND TICKET, LOAD TICKET, PURCHASE TICKET, GRAIN RECEIPT, SCALE RECEIPT, DELIVERY RECEIPT, ELEVATOR RECEIPT, WEIGHT CERTIFICATE',
  ),
  /** A bare "No.", as before a serial number. */
  number: phrases('NO, NUMBER, NBR, NR'),
  date: [
    ...phrases(
      '-, TICKET, TKT, DELIVERY, DLVY, DEL, SCALE, WEIGH, LOAD, RECEIVED, SHIP, TRANS',
      'DATE, DATE TIME',
    ),
    ...phrases('DATE', 'IN, OUT, DELIVERED, RECEIVED, WEIGHED, OF DELIVERY'),
    ...phrases('DATED, DELIVERED, DELIVERED ON, WEIGHED ON'),
  ],
  otherDate: phrases(
    'DUE, PRINT, PRINTED, PRINTED ON, REPRINTED, EXPIRES, EXP, EXPIRATION, CONTRACT DATE, REV, REVISED, CALIBRATED, TESTED, PAYMENT DATE, SCALE TESTED',
    '-, DATE',
  ),
  contractNo: [
    ...phrases(
      'CONTRACT, CONTR, CNTRCT, CNTR, CTR, CONT, PURCHASE CONTRACT, PURCH CONTRACT, SALES CONTRACT, CNT, CTRCT, APPLY TO CONTRACT, APPLIED TO CONTRACT, AGREEMENT',
      NUMBER,
    ),
    ...phrases('APPLY TO, APPLIED TO, CONTRACT REF'),
  ],
  gross: [...phrases('GROSS, GRS, GR, LOADED, FULL', WEIGHT), ...phrases('HEAVY, LBS GROSS, LB GROSS')],
  tare: [...phrases('TARE, EMPTY, TR', WEIGHT), ...phrases('LIGHT, LBS TARE, LB TARE')],
  /** Gross or tare, according to which way the grain went. */
  weighing: [
    ...phrases('WEIGH, WEIGHT, WT, SCALE', 'IN, OUT'),
    ...phrases('INBOUND, OUTBOUND', WEIGHT),
    ...phrases('IN, OUT, FIRST, SECOND', 'WT, WEIGHT'),
    ...phrases('RECALLED'),
  ],
  net: [
    ...phrases('NET, NT', WEIGHT),
    ...phrases('LBS NET, LB NET, UNLOAD WEIGHT, GRAIN WEIGHT, LOAD WT, LOAD WEIGHT, CARGO WT, PAYLOAD'),
  ],
  grossBushels: phrases('GROSS, GRS, GR, WET, SCALE', BUSHELS),
  shrink: phrases(
    'SHRINK, SHRINKAGE, SHRK, MOISTURE SHRINK, TOTAL SHRINK, LESS SHRINK, DEDUCTIONS, DEDUCTION, DEDUCT',
    `-, ${BUSHELS}`,
  ).concat(phrases('DOCK, DOCKAGE, DISCOUNT', BUSHELS)),
  netBushels: [
    ...phrases('NET, DRY, PAY, PAID, PAYABLE, SETTLED, SETTLEMENT, ADJ, ADJUSTED, FINAL, NET DRY', BUSHELS),
    ...phrases('BU NET, BUSHELS NET'),
  ],
  bushels: phrases('-, TOTAL', 'BU, BUSHELS, UNITS, QUANTITY, QTY'),
  moisture: phrases(
    'MOISTURE, MOIST, MOIS, MSTR, MST, MOI, MO, MT, MC, M, HZO, MSTRE, MOISTURE CONTENT',
    PERCENT,
  ),
  testWeight: phrases(
    'TEST WEIGHT, TEST WT, TEST WGT, TST WT, TEST, TWT, TW, T WEIGHT, BU WT, BUSHEL WEIGHT, WT PER BU, WT BU',
    '-, LB, LBS, LB BU, LBS BU',
  ).concat(phrases('LB BU, LBS BU, LBS PER BU')),
  dockage: phrases('DOCKAGE, DOCK, DKG, DKGE, DCKG, DCK, TOTAL DOCKAGE', PERCENT),
  foreignMaterial: phrases(
    'FM, BCFM, BNFM, FOREIGN, FOREIGN MAT, FOREIGN MATE, FOREIGN MATL, FOREIGN MATTER, FOREIGN MATERIAL, BROKEN CORN FOREIGN MAT, BROKEN CORN FOREIGN MATERIAL, BROKEN CORN FM',
    PERCENT,
  ),
  /** Known so that their figures are not taken for another's. DKT is damaged kernels, total. */
  otherGrade: phrases(
    'DAMAGE, DAMAGED, TOTAL DAMAGE, DAMAGED KERNELS, DM, DMG, DAM, DKT, TD, HD, HT, HEAT, HEAT DAMAGE, SP, SPL, SPLITS, PROTEIN, PROT, PRO, OIL, STARCH, SHBN, SBK, SHRUNKEN, SHRUNKEN BROKEN, DEFECTS, DEF, VOM, VOMITOXIN, DON, AFLATOXIN, TEMP, FALLING NUMBER, FN, GRADE, STONES',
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
      'PHONE, PH, TEL, FAX, BOX, PO BOX, TIME, TIME IN, TIME OUT, PRICE, AMOUNT, NET AMOUNT, GROSS AMOUNT, NET PRICE, TOTAL, CROP YEAR, PAGE, REMAINING, BALANCE, CONTRACT BALANCE, CONTRACT BU, BU REMAINING, BUSHELS REMAINING',
    ),
  ],
  crop: phrases(
    'COMMODITY, COMM, CMDTY, PRODUCT, GRAIN, CROP, KIND OF GRAIN, GRAIN TYPE, KIND, MATERIAL, ITEM, DESCRIPTION',
  ),
  buyer: phrases('BUYER, SOLD TO, DELIVERED TO, SHIP TO, PURCHASER, DESTINATION'),
  /** The farmer, and others who are not the buyer. */
  person: phrases(
    'CUSTOMER, CUST, VENDOR, PRODUCER, PATRON, GROWER, SELLER, FARMER, MEMBER, OWNER, SHIPPER, RECEIVED FROM, RECEIVED OF, BOUGHT OF, BOUGHT FROM, SOLD BY, DELIVERED BY, FROM, NAME, DRIVER, HAULER, CARRIER, TRUCKER, WEIGHER, WEIGHED BY, WEIGHMASTER, OPERATOR, REMARKS, COMMENTS, SIGNATURE',
    '-, NAME',
  ).concat(phrases('ACCOUNT NAME, ACCT NAME, FARM NAME, FIELD, FIELD NAME')),
  /** Second lines of headings, and units: they stand between a label and its figure and mean nothing. */
  filler: phrases(
    'WEIGHT, WT, LB, LBS, POUNDS, PCT, PERCENT, AM, PM, KG, KGS, TONNES, MANUAL, GRADE FACTOR, FACTOR, RESULT, DISC, DISCOUNT',
  ),
} as const;

export type LabelKind = keyof typeof LABELS;
