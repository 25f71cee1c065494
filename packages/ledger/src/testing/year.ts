/** A year of corn on a farm with a landlord. Every figure was worked out by hand. */
import type { Command, CommandInput } from '../catalog/commands';
import { addBin, addBuyer, addContract, addTicket, move } from './test-farm';

export function addOwner(id: string, name = id, isOurs = false): Command {
  return { name: 'owner.save', input: { id, isNew: true, changes: { name, isOurs } } };
}

export function addField(id: string, changes: CommandInput<'field.save'>['changes'] = {}): Command {
  return { name: 'field.save', input: { id, isNew: true, changes: { name: id, ...changes } } };
}

type PlantingInput = CommandInput<'planting.save'>['changes'];

/** Corn, for 2026. */
export function addPlanting(fieldId: string, given: PlantingInput = {}): Command {
  const changes = { fieldId, cropYear: 2026, crop: 'corn', ...given };
  return { name: 'planting.save', input: { id: `${fieldId}-${changes.cropYear}`, isNew: true, changes } };
}

export function editPlanting(id: string, changes: PlantingInput): Command {
  return { name: 'planting.save', input: { id, isNew: false, changes } };
}

function times(count: number, command: (at: number) => Command): Command[] {
  return Array.from({ length: count }, (_, at) => command(at + 1));
}

/** 21 loads of 930 bu and 470 bu of the next fill the Forward. */
function homeLoad(at: number): Command {
  const [sold, stored] = [{ contractId: 'forward' }, { kind: 'storage' }];
  const allocations = at < 22 ? [sold] : at > 22 ? [stored] : [{ ...sold, bushels: 470 }, stored];
  const weights = { grossLbs: 86_000, tareLbs: 30_000, moisturePct: 20, netBushels: 930 };
  return addTicket(`H${at}`, { fieldId: 'home', date: '2026-10-20', ...weights, allocations });
}

export interface YearStep {
  note: string;
  commands: Command[];
  /** Of the 2026 corn, after the step. */
  position: Record<string, number>;
}

const AT_THE_END = { leftToSellBu: 24_667.2, othersBu: 8344.48, onHandBu: 34_667.2 };

export const YEAR_STEPS: YearStep[] = [
  {
    note: 'May: a Forward and an HTA',
    commands: [
      addBuyer('coop'),
      addBin('bin', 60_000, 'Bin 1'),
      {
        name: 'bin.save',
        input: { id: 'wet', isNew: true, changes: { name: 'Wet bin', capacityBu: 3000, driesIntoId: 'bin' } },
      },
      addOwner('trust', 'Creek Trust'),
      addField('creek', { name: 'Creek' }),
      addField('home', { name: 'Home' }),
      addPlanting('creek', { acres: 240, expectedYield: 200, shares: [{ ownerId: 'trust', pct: 40 }] }),
      addPlanting('home', { acres: 160, expectedYield: 210 }),
      addContract('forward', { bushels: 20_000, pricePerBu: 4.8, signedOn: '2026-05-04' }),
      addContract('hta', {
        type: 'hta',
        bushels: 10_000,
        pricePerBu: null,
        futuresPrice: 4.85,
        signedOn: '2026-05-04',
      }),
    ],
    position: { expectedBu: 62_400, soldPct: 48, leftToSellBu: 32_400, averagePrice: 4.8, othersBu: 0 },
  },
  {
    note: '48 wet loads from Creek, through the wet bin',
    commands: [
      ...times(48, (at) =>
        move(`C${at}`, {
          binId: 'wet',
          type: 'in',
          crop: 'corn',
          fieldId: 'creek',
          netLbs: 56_000,
          moisturePct: 21,
        }),
      ),
      editPlanting('creek:2026:corn', { harvested: true }),
    ],
    position: { leftToSellBu: 30_367.2, othersBu: 17_844.48, inBinsBu: 26_767.2, inFieldBu: 33_600 },
  },
  {
    note: '30 tickets from Home',
    commands: [...times(30, homeLoad), editPlanting('home:2026:corn', { harvested: true })],
    position: { leftToSellBu: 24_667.2, atElevatorBu: 7900, toDeliverBu: 10_000, soldBu: 30_000 },
  },
  {
    note: 'A 2027 contract',
    commands: [
      addContract('next', {
        bushels: 15_000,
        startDate: '2027-10-01',
        endDate: '2027-10-31',
        signedOn: '2026-11-01',
      }),
    ],
    position: { leftToSellBu: 24_667.2, othersBu: 17_844.48, toDeliverBu: 10_000 },
  },
  {
    note: '10 loads from Bin 1 in the name of Creek Trust',
    commands: times(10, (at) =>
      addTicket(`T${at}`, {
        ...{ date: '2026-12-10', binId: 'bin', grossLbs: 83_200, tareLbs: 30_000 },
        allocations: [{ ownerId: 'trust' }],
      }),
    ),
    position: AT_THE_END,
  },
  {
    note: 'Creek goes to cash rent and 200 acres for 2027',
    commands: [
      { name: 'planting.copyForward', input: { id: 'copy', cropYear: 2027 } },
      editPlanting('creek:2027:corn', { acres: 200, shares: [] }),
    ],
    position: AT_THE_END,
  },
];
