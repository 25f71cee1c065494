/** One buyer's pre-printed form, whose words for dockage and a contract are its own, filled by a printer that wanders. */
import sharp from 'sharp';
import type { TicketFields } from '../reading';

const LOADS = [
  {
    ticketNo: '48211',
    date: '2025-10-14',
    grossLbs: 81_240,
    tareLbs: 28_460,
    moisturePct: 17.5,
    testWeight: 56.8,
    dockagePct: 1.2,
  },
  {
    ticketNo: '48237',
    date: '2025-10-15',
    grossLbs: 79_580,
    tareLbs: 27_120,
    moisturePct: 18.3,
    testWeight: 57.4,
    dockagePct: 2.6,
  },
  {
    ticketNo: '48262',
    date: '2025-10-16',
    grossLbs: 83_760,
    tareLbs: 28_420,
    moisturePct: 16.9,
    testWeight: 55.3,
    dockagePct: 1.7,
  },
  {
    ticketNo: '48295',
    date: '2025-10-17',
    grossLbs: 77_940,
    tareLbs: 27_160,
    moisturePct: 19.4,
    testWeight: 58.2,
    dockagePct: 2.3,
  },
];

/** The buyer takes 1.25% a point over 15, and nothing for dockage. */
export function drawnLoad(order: number): TicketFields {
  const load = LOADS[order]!;
  const netLbs = load.grossLbs - load.tareLbs;
  const netBushels = Number(((netLbs / 56) * (1 - 0.0125 * (load.moisturePct - 15))).toFixed(2));
  return {
    ...load,
    netLbs,
    netBushels,
    buyer: 'Alder Fork Grain',
    crop: 'corn',
    foreignMaterialPct: null,
    contractNo: '773105',
  };
}

/** The figure beside "Sprouts", which is no field. */
export const SPROUTS = 3.4;
export const PRICE = '4.5725';

export interface Drawing {
  /** How far the printer missed the form, in rows. */
  drop?: number;
  /** A later form: with two grades exchanged, or with its columns exchanged. */
  revision?: 'rows' | 'columns';
}

export function drawnTicket(fields: TicketFields, { drop = 0, revision }: Drawing = {}): Promise<Buffer> {
  const [year, month, day] = fields.date!.split('-');
  const pounds = (lbs: number | null): string => lbs!.toLocaleString('en-US');
  const weights = [
    ['Ticket', fields.ticketNo],
    ['Date', `${month}/${day}/${year}`],
    ['Gross', pounds(fields.grossLbs)],
    ['Tare', pounds(fields.tareLbs)],
    ['Net', pounds(fields.netLbs)],
    ['Net Bushels', fields.netBushels!.toFixed(2)],
    ['Price', PRICE],
  ];
  const defects = [
    ['Tailings', fields.dockagePct!.toFixed(1)],
    ['Sprouts', String(SPROUTS)],
  ];
  const grades = [
    ['Commodity', fields.crop!.toUpperCase()],
    ['Moisture', fields.moisturePct!.toFixed(1)],
    ['Test Weight', fields.testWeight!.toFixed(1)],
    ...(revision === 'rows' ? defects.reverse() : defects),
    ['Covenant', fields.contractNo ?? ''],
  ];
  const columns = (revision === 'columns' ? [grades, weights] : [weights, grades]).flatMap((rows, column) =>
    rows.map(([label, value], row) => {
      const [x, y] = [60 + 560 * column, 220 + 66 * row];
      return `<text x="${x}" y="${y}">${label}</text><text x="${x + 260}" y="${y + 66 * drop}" font-family="monospace">${value}</text>`;
    }),
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="820" font-family="sans-serif" font-size="30">
    <text x="60" y="100" font-size="48" font-weight="bold">${fields.buyer}</text>${columns.join('')}
    <text x="60" y="760">Weighmaster</text><text x="620" y="760">Customer Copy</text></svg>`;
  return sharp(Buffer.from(svg))
    .flatten({ background: 'white' })
    .rotate(4 * drop, { background: 'white' })
    .jpeg()
    .toBuffer();
}
