/** What an import does to the figures on Home. */
import {
  type Actor,
  type Change,
  exact,
  type FarmReader,
  homeSummary,
  itemsOf,
  MemoryFarm,
  type TableName,
} from '@grain/ledger';

export interface Total {
  label: string;
  unit: 'bushels' | 'dollars';
  before: number;
  after: number;
}

type Figure = [label: string, unit: Total['unit'], value: number];

/** Each of Home's figures is a sum over rows of these. */
const SUMMED: TableName[] = ['bins', 'holdings', 'contracts', 'sales'];

async function figuresOf(farm: FarmReader, viewer: Actor): Promise<Figure[]> {
  const { crops, money } = await homeSummary(farm, viewer);
  const grain = crops.flatMap(({ crop: { name }, inBinsBu, atElevatorBu, toDeliverBu }): Figure[] => [
    [`${name} in bins`, 'bushels', inBinsBu],
    [`${name} unsold at the elevator`, 'bushels', atElevatorBu],
    [`${name} left to deliver`, 'bushels', toDeliverBu],
  ]);
  if (!money) return grain;
  return [
    ...grain,
    ['Delivered, not yet priced', 'bushels', money.unpricedDeliveredBu],
    ['Owed to the farm', 'dollars', money.outstanding],
    ['Overpaid', 'dollars', money.overpaid],
  ];
}

/** A long preview does not keep its rows, so each batch's effect is worked out from the rows that it changed. */
export class Totals {
  private readonly byLabel = new Map<string, Total>();

  private constructor(private readonly viewer: Actor) {}

  static async of(farm: FarmReader, viewer: Actor): Promise<Totals> {
    const totals = new Totals(viewer);
    for (const [label, unit, value] of await figuresOf(farm, viewer))
      totals.byLabel.set(label, { label, unit, before: value, after: value });
    return totals;
  }

  async take(changes: Change[], farm: FarmReader): Promise<void> {
    const [crops, owners] = [await itemsOf(farm, 'crops'), await itemsOf(farm, 'owners')];
    for (const [side, sign] of [
      ['before', -1],
      ['after', 1],
    ] as const) {
      const changed = new MemoryFarm();
      changed.load('crops', crops);
      changed.load('owners', owners);
      for (const table of SUMMED)
        changed.load(
          table,
          changes.flatMap((change) => (change.table === table && change[side]) || []),
        );
      for (const [label, unit, value] of await figuresOf(changed, this.viewer)) {
        const total = this.byLabel.get(label) ?? { label, unit, before: 0, after: 0 };
        this.byLabel.set(label, { ...total, after: exact.add(total.after, sign * value) });
      }
    }
  }

  changed(): Total[] {
    const totals = [...this.byLabel.values()].filter(({ before, after }) => before !== after);
    return totals.sort((a, b) => a.unit.localeCompare(b.unit) || a.label.localeCompare(b.label));
  }
}
