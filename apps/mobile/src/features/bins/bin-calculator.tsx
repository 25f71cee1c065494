import { estimateBushels, formatBushels, input } from '@grain/ledger';
import { useFormik } from 'formik';
import type { ReactElement } from 'react';
import { z } from 'zod';

import { Columns, Figure, Form, FormSheet, NumberField, SubmitButton, Text } from '@/ui';

const feet = (label: string, min: number): ReturnType<typeof input.figure> =>
  input.figure(label, { decimals: 2, min, max: 300, unit: ' ft' });

const measurement = z.object({
  diameterFt: input.required(feet('Diameter', 1), 'Enter the diameter'),
  depthFt: input.required(feet('Depth', 0), 'Enter the depth'),
  peakFt: feet('Peak', -300).transform((peak) => peak ?? 0),
});

/** Turns a round bin's tape measurements into bushels. */
export function BinCalculator({
  onUse,
  onClose,
}: {
  onUse: (bushels: number) => void;
  onClose: () => void;
}): ReactElement {
  const form = useFormik({
    initialValues: { diameterFt: '', depthFt: '', peakFt: '' },
    validate: (values) =>
      Object.fromEntries(
        measurement.safeParse(values).error?.issues.map(({ path, message }) => [path[0], message]) ?? [],
      ),
    onSubmit: (values) => onUse(estimateBushels(measurement.parse(values))),
  });
  const measured = measurement.safeParse(form.values).data;
  return (
    <Form form={form}>
      <FormSheet
        title="Measure a round bin"
        onClose={onClose}
        footer={<SubmitButton label="Use this figure" />}
      >
        <Columns>
          <NumberField name="diameterFt" label="Diameter" unit="ft" autoFocus />
          <NumberField name="depthFt" label="Depth at the wall" unit="ft" />
        </Columns>
        <NumberField
          name="peakFt"
          label="Peak, in feet"
          signed
          placeholder="Level"
          hint="Its height above the grain at the wall. Minus for a cone drawn down."
        />
        <Figure
          label="About"
          value={measured ? formatBushels(estimateBushels(measured)) : '–'}
          unit="bu"
          testID="estimate"
        />
        <Text variant="secondary">
          An estimate: a measured bin can miss its scale weight by a few percent either way.
        </Text>
      </FormSheet>
    </Form>
  );
}
