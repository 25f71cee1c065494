import { allCrops, type Crop, itemsOf, formatNumber, standardCrop } from '@grain/ledger';
import Wheat from 'lucide-react-native/icons/wheat';
import type { ReactElement } from 'react';

import { ExportButton } from '@/features/export';
import { useFarmQuery } from '@/features/session';
import { Panel, Row } from '@/ui';

import { BaseMoistures } from './base-moistures';
import { CropSheet } from './crop-sheet';
import { EntriesScreen, type EntrySheetProps } from './entries-screen';
import { MergeButton } from './merge-button';
import { ArchiveButton } from './record-actions';

const isStandard = (crop: Crop): boolean => standardCrop(crop.name) !== undefined;
const weightOf = (crop: Crop): string => `${formatNumber(crop.standardLbsPerBu)} lbs/bu`;

function OtherCropSheet({ entry, onClose }: EntrySheetProps<Crop>): ReactElement {
  return (
    <CropSheet crop={entry} onClose={onClose}>
      {entry && <MergeButton kind="crop" record={entry} onDone={onClose} />}
      {entry && <ArchiveButton kind="crop" record={entry} onDone={onClose} />}
    </CropSheet>
  );
}

export function CropsScreen(): ReactElement {
  const crops = useFarmQuery(allCrops, []);
  return (
    <EntriesScreen
      title="Crops"
      table="crops"
      actions={<ExportButton name="Crops" table="crops" rows={(farm) => itemsOf(farm, 'crops')} />}
      addLabel="Add crop"
      entries={crops?.filter((crop) => !isStandard(crop))}
      detailOf={weightOf}
      sheet={OtherCropSheet}
      empty={{
        icon: Wheat,
        title: 'Grow anything else?',
        message: 'Add oats, barley, milo or any other crop, with the pounds in its bushel.',
      }}
    >
      <Panel title="Standard" rows>
        {crops?.filter(isStandard).map((crop) => (
          <Row key={crop.id} title={crop.name} value={weightOf(crop)} />
        ))}
      </Panel>
      <BaseMoistures />
    </EntriesScreen>
  );
}
