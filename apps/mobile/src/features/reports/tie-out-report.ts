import {
  countOf,
  exact,
  type FarmReader,
  type Flow,
  formatBushels,
  type Period,
  tieOut,
} from '@grain/ledger';

import { readNames } from '@/features/lists';
import { bushelsColumn, bushelsFigure, type ColumnOf, type Report, section } from '@/features/report-page';

import { periodWords } from './period';

const opening = bushelsColumn<Flow>('Opening', (flow) => flow.openingBu);
const onHand = bushelsColumn<Flow>('= On hand', (flow) => flow.onHandBu, { lead: true });

function binColumns(withTransfers: boolean): ColumnOf<Flow>[] {
  return [
    opening,
    bushelsColumn('+ In', (flow) => flow.inBu),
    bushelsColumn('− Out', (flow) => flow.outBu),
    ...(withTransfers ? [bushelsColumn<Flow>('± Transferred', (flow) => flow.transferredBu)] : []),
    bushelsColumn('± Adjusted', (flow) => flow.adjustedBu),
    onHand,
  ];
}

export async function tieOutReport(farm: FarmReader, period: Period): Promise<Report> {
  const names = await readNames(farm);
  const { crops, bins, elevators, held } = await tieOut(farm, period);
  const heldBu = formatBushels(exact.sumOf(held, (movement) => Math.abs(movement.changeBu)));
  const untraced = bins.map((flow) => ({ ...flow, ticketIds: [] }));
  return {
    title: 'Bushel tie-out',
    period: periodWords(period),
    figures: [
      bushelsFigure('Opening, in bins', untraced, (flow) => flow.openingBu),
      bushelsFigure('In', untraced, (flow) => flow.inBu),
      bushelsFigure('Out', bins, (flow) => flow.outBu),
      bushelsFigure('Adjusted', untraced, (flow) => flow.adjustedBu),
      bushelsFigure('On hand, in bins', bins, (flow) => flow.onHandBu),
    ],
    cautions:
      held.length > 0
        ? [
            `Left out, and held because it did not fit its bin: ${heldBu} bu in ${countOf(held.length, 'movement')}.`,
          ]
        : [],
    sections: [
      section('Bins, by crop', crops, [
        { title: 'Crop', value: ({ crop }) => names.crop(crop) || 'No crop' },
        ...binColumns(false),
      ]),
      section('Each bin', bins, [{ title: 'Bin', value: ({ bin }) => bin.name }, ...binColumns(true)]),
      section('Stored at elevators', elevators, [
        { title: 'Elevator', value: ({ buyerId }) => names.buyer(buyerId) },
        { title: 'Crop', under: true, value: ({ crop }) => names.crop(crop) },
        opening,
        bushelsColumn('+ Hauled in', (flow) => flow.inBu),
        bushelsColumn('− Sold', (flow) => flow.outBu),
        onHand,
      ]),
    ],
    empty: 'No grain was held or moved between these dates.',
    notes: [
      'Opening is the start of the first day, and on hand is the end of the last. A voided ticket is in neither In nor Out.',
      'Adjusted includes any grain that was hauled from a bin beyond its book figure.',
    ],
  };
}
