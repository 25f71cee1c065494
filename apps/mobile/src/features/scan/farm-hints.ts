import { itemsOf, type FarmReader, savedTickets } from '@grain/ledger';
import type { FarmHints } from '@grain/reader';

/** What the farm knows that helps the reader choose between readings. */
export async function farmHints(farm: FarmReader, today: string): Promise<FarmHints> {
  const buyers = await itemsOf(farm, 'buyers');
  const crops = await itemsOf(farm, 'crops');
  const contracts = await farm.range('contracts', { index: 'byStatus', key: ['open'] });
  return {
    buyers: buyers.map(({ name }) => name),
    otherCrops: crops.map(({ name, standardLbsPerBu }) => ({ name, lbsPerBu: standardLbsPerBu })),
    openContractNos: contracts.map(({ contractNo }) => contractNo),
    today,
    saved: await savedTickets(farm),
  };
}
