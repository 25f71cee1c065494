import { allCrops, baseMoistureOf, type Crop, formatNumber, standardBaseOf } from '@grain/ledger';
import { useFormik } from 'formik';
import { type ReactElement, useState } from 'react';

import { useHaulsToBins } from '@/features/loads/load-link';
import { useCommand, useFarmQuery, useMay } from '@/features/session';
import { Form, FormSheet, NumberField, Panel, Row, SubmitButton } from '@/ui';

import { typed } from './use-save-form';

interface Base {
  crop: Crop;
  pct: number | null;
}

function BaseSheet({ crop, pct, onClose }: Base & { onClose: () => void }): ReactElement {
  const run = useCommand();
  const standard = standardBaseOf(crop);
  const form = useFormik({
    initialValues: { baseMoisturePct: typed(pct) },
    async onSubmit(changes, helpers) {
      if ((await run({ name: 'crop.setBase', input: { id: crop.id, isNew: false, changes } }, helpers)).ok)
        onClose();
    },
  });
  return (
    <Form form={form}>
      <FormSheet title={crop.name} onClose={onClose} footer={<SubmitButton label="Save" />}>
        <NumberField
          name="baseMoisturePct"
          label="Base moisture"
          unit="%"
          autoFocus
          hint={`${standard ? `The usual figure is ${standard}. ` : ''}Saved loads keep the bushels that they have.`}
        />
      </FormSheet>
    </Form>
  );
}

/** The moisture that each crop's loads into bins are dried to. */
export function BaseMoistures(): ReactElement | null {
  const mayEdit = useMay('finance');
  const [open, setOpen] = useState<Base>();
  const bases = useFarmQuery(async (farm) => {
    const crops = (await allCrops(farm)).filter(({ archived }) => !archived);
    return Promise.all(crops.map(async (crop) => ({ crop, pct: await baseMoistureOf(farm, crop) })));
  }, []);
  if (!useHaulsToBins()) return null;
  return (
    <>
      <Panel title="Bins hold bushels dried to" rows testID="base-moistures">
        {bases?.map((base) => (
          <Row
            key={base.crop.id}
            title={base.crop.name}
            value={base.pct === null ? 'Not set' : `${formatNumber(base.pct)}%`}
            onPress={mayEdit ? () => setOpen(base) : undefined}
          />
        ))}
      </Panel>
      {open && <BaseSheet {...open} onClose={() => setOpen(undefined)} />}
    </>
  );
}
