import {
  creditOf,
  exact,
  type FarmPosition,
  type FarmReader,
  fillPct,
  formatBushels,
  formatDay,
  formatDollars,
  type GrainPosition,
  leftToDeliverBu,
  type Member,
  positionOn,
  priceOf,
  type Sale,
  ticketsBehind,
  valueOnHand,
  valueToDeliver,
} from '@grain/ledger';

import { TYPE_NAMES } from '@/features/contracts';
import { harvestName, type Names, readNames } from '@/features/lists';
import { titled, UNPRICED } from '@/features/payments';
import {
  bushelsColumn,
  bushelsFigure,
  type ColumnOf,
  dollarsColumn,
  type Report,
  type Section,
  section,
} from '@/features/report-page';

type ContractThen = FarmPosition['contracts'][number];
type Money = NonNullable<FarmPosition['money']>;

const STATUS_WORDS = { open: 'Open', filled: 'Filled', closed: 'Closed' };

function grainSections({ crops, others, bins, holdings }: FarmPosition, names: Names): Section[] {
  return [
    section('Grain by crop', crops, [
      { title: 'Crop', value: (crop) => harvestName(crop, names) },
      bushelsColumn('In bins', (crop) => crop.inBinsBu),
      ...(crops.some(({ heldBu }) => heldBu !== 0)
        ? [bushelsColumn<GrainPosition>('Held loads', (crop) => crop.heldBu)]
        : []),
      ...(crops.some(({ unplacedBu }) => unplacedBu > 0)
        ? [bushelsColumn<GrainPosition>('Hauled, bin not said', (crop) => -crop.unplacedBu)]
        : []),
      bushelsColumn('At the elevator', (crop) => crop.atElevatorBu),
      bushelsColumn('Committed', (crop) => crop.toDeliverBu),
      // It has no total: next year's sales are not set against this year's grain.
      { title: 'Left to sell', kind: 'bushels', lead: true, value: (crop) => crop.leftToSellBu },
    ]),
    section(
      'Other owners’ grain, in the bins',
      others.map((balance) => ({ ...balance, ticketIds: [] })),
      [
        { title: 'Owner', value: ({ ownerId }) => names.owner(ownerId) },
        { title: 'Crop', value: (balance) => harvestName(balance, names) },
        bushelsColumn('Bushels', (balance) => balance.bushels, { lead: true }),
      ],
    ),
    section('In bins', bins, [
      { title: 'Bin', value: (bin) => bin.name },
      { title: 'Crop', value: ({ crop }) => names.crop(crop) || 'Empty' },
      bushelsColumn('Capacity', (bin) => bin.capacityBu),
      { title: 'Full, %', kind: 'number', decimals: 2, value: fillPct },
      bushelsColumn('Bushels', (bin) => bin.currentBu, { lead: true }),
    ]),
    section('At the elevator, not sold', holdings, [
      { title: 'Elevator', value: ({ buyerId }) => names.buyer(buyerId) },
      { title: 'Crop', value: ({ crop }) => names.crop(crop) },
      bushelsColumn('Bushels', (holding) => holding.bushels, { lead: true }),
    ]),
  ];
}

function contractSection({ contracts, money }: FarmPosition, names: Names): Section {
  const prices: ColumnOf<ContractThen>[] = [
    { title: 'Price', kind: 'price', decimals: 4, blank: UNPRICED, value: priceOf },
    dollarsColumn('Value to deliver', (contract) => valueToDeliver(contract)),
  ];
  const openFirst = [...contracts].sort((a, b) => Number(b.status === 'open') - Number(a.status === 'open'));
  return section('Contracts', openFirst, [
    { title: 'Contract', value: ({ contractNo, buyerId }) => `${contractNo}, ${names.buyer(buyerId)}` },
    { title: 'Crop', under: true, value: ({ crop }) => names.crop(crop) },
    { title: 'Type', under: true, value: ({ type }) => TYPE_NAMES[type] },
    {
      title: 'Status',
      under: true,
      value: ({ status, endDate }) =>
        status === 'open' ? `Open, due ${formatDay(endDate)}` : STATUS_WORDS[status],
    },
    bushelsColumn('Contracted', (contract) => contract.bushels),
    bushelsColumn('Delivered', (contract) => contract.deliveredBu),
    bushelsColumn<ContractThen>('To deliver', leftToDeliverBu, { lead: true }),
    ...(money ? prices : []),
  ]);
}

async function saleSections(farm: FarmReader, money: Money, names: Names, year: string): Promise<Section[]> {
  const sales = await titled(farm, money.sales);
  type Item = (typeof sales)[number];
  const table = (title: string, status: Sale['status'], last: ColumnOf<Item>): Section =>
    section(
      title,
      sales.filter((sale) => sale.status === status),
      [
        { title: 'Sale', value: (sale) => sale.title },
        { title: 'Buyer', under: true, value: ({ buyerId }) => names.buyer(buyerId) },
        { title: 'Crop', under: true, value: ({ crop }) => names.crop(crop) },
        bushelsColumn('Bushels', (sale) => sale.bushels),
        { title: 'Price', kind: 'price', decimals: 4, blank: UNPRICED, value: (sale) => sale.pricePerBu },
        ...(status === 'unpriced' ? [] : [dollarsColumn<Item>('Due', (sale) => sale.amountDue)]),
        dollarsColumn('Paid', (sale) => sale.paid),
        dollarsColumn('Deductions', (sale) => sale.deductions),
        { ...last, lead: true },
      ],
    );
  const balance = dollarsColumn<Item>('Balance', (sale) => sale.balance);
  const advanced = dollarsColumn<Item>('Advanced', ({ paid, deductions }) =>
    creditOf({ amount: paid, deductions }),
  );
  return [
    table('Owed to the farm', 'owed', balance),
    table('Delivered, not yet priced', 'unpriced', advanced),
    table('Overpaid', 'overpaid', balance),
    table(`Paid in full in ${year}`, 'paid', balance),
  ];
}

function moneyFigures({ sales, outstanding, advancesOnUnpriced }: Money): Report['figures'] {
  const behind = (status: Sale['status']): string[] =>
    ticketsBehind(sales.filter((sale) => sale.status === status));
  return [
    { label: 'Owed to the farm', value: formatDollars(outstanding), ticketIds: behind('owed') },
    { label: 'Advances', value: formatDollars(advancesOnUnpriced), ticketIds: behind('unpriced') },
  ];
}

/** Dollars a bushel, by crop. */
export type Prices = Record<string, number | undefined>;

/** Nothing until a price is typed, and a total only once every crop on hand has one. */
function valuation(
  { crops, contracts }: FarmPosition,
  prices: Prices,
  names: Names,
): Pick<Report, 'figures' | 'sections'> {
  const onHand = crops.filter(({ onHandBu }) => onHandBu !== 0);
  if (!onHand.some(({ crop }) => prices[crop])) return { figures: [], sections: [] };
  const valued = onHand.map((position) => {
    const price = prices[position.crop] ?? null;
    return { ...position, price, ...valueOnHand(position, contracts, price) };
  });
  const isWhole = valued.every(({ value }) => value !== null);
  const total = formatDollars(exact.sumOf(valued, ({ value }) => value));
  return {
    figures: isWhole ? [{ label: 'Value of grain on hand', value: total, ticketIds: [] }] : [],
    sections: [
      section('Value of grain on hand', valued, [
        { title: 'Crop', value: (crop) => harvestName(crop, names) },
        bushelsColumn('On hand', (crop) => crop.onHandBu),
        bushelsColumn('On priced contracts', (crop) => crop.pricedBu),
        dollarsColumn('At their prices', (crop) => crop.pricedValue),
        bushelsColumn('The rest', (crop) => crop.otherBu),
        { title: 'Typed price', kind: 'price', value: (crop) => crop.price },
        { ...dollarsColumn('Value', (crop) => crop.value, { lead: true }), summed: isWhole || undefined },
      ]),
    ],
  };
}

function cautionsAbout({ bins, crops, others }: FarmPosition, names: Names): string[] {
  const unplacedBu = exact.sumOf(crops, (crop) => crop.unplacedBu);
  return [
    ...bins.flatMap(({ name, needsCount }) =>
      needsCount ? `${name} needed a count on this day: a movement did not fit its book figure.` : [],
    ),
    ...(unplacedBu > 0
      ? [
          `${formatBushels(unplacedBu)} bu were hauled with no field or bin said, and are taken to have left the bins.`,
        ]
      : []),
    ...others
      .filter(({ bushels }) => bushels < 0)
      .map(
        (balance) =>
          `${names.owner(balance.ownerId)} had ${formatBushels(-balance.bushels)} bu more than their share of ${harvestName(balance, names)}. It is counted as owed to the farm.`,
      ),
  ];
}

interface Choices {
  day: string;
  /** Without one, all of ours. */
  ownerId?: string;
  prices: Prices;
}

export async function positionReport(
  farm: FarmReader,
  viewer: Member,
  { day, ownerId, prices }: Choices,
): Promise<Report & { cropsToPrice: string[] }> {
  const names = await readNames(farm);
  const position = await positionOn(farm, day, viewer, ownerId);
  const { crops, bins, holdings, contracts, money } = position;
  const valued = valuation(position, prices, names);
  return {
    title: ownerId ? `Grain position of ${names.owner(ownerId)}` : 'Grain position',
    period: `As of ${formatDay(day)}`,
    figures: [
      ...valued.figures,
      {
        ...bushelsFigure('In bins', crops, (crop) => exact.subtract(crop.onHandBu, crop.atElevatorBu)),
        ticketIds: ticketsBehind(bins),
      },
      bushelsFigure('At the elevator', holdings, (holding) => holding.bushels),
      bushelsFigure(
        'Committed',
        contracts.filter(({ status }) => status === 'open'),
        leftToDeliverBu,
      ),
      ...(money ? moneyFigures(money) : []),
    ],
    cautions: cautionsAbout(position, names),
    sections: [
      ...valued.sections,
      ...grainSections(position, names),
      contractSection(position, names),
      ...(money ? await saleSections(farm, money, names, day.slice(0, 4)) : []),
    ],
    empty: 'The farm had no bins, contracts or loads on record on this day.',
    notes: [
      'Bins are book figures at the end of the day. Other owners’ grain is left out of every figure but the list of bins, and so is any crop still in the field. Committed is what was left to deliver on open contracts. Left to sell is in bins, plus at the elevator, less committed: below zero, more is promised than is on hand.',
      ...(money
        ? [
            'Unpriced grain that was delivered is given no value. Advances are cash and deductions taken against it, and are not netted against what is owed.',
          ]
        : []),
    ],
    signed: true,
    cropsToPrice: money
      ? [...new Set(crops.filter(({ onHandBu }) => onHandBu !== 0).map(({ crop }) => crop))]
      : [],
  };
}
