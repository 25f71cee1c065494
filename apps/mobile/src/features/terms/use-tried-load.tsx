import { type GradedLoad, input, ticketFields } from '@grain/ledger';
import { type ReactElement, useState } from 'react';

import { Columns, Input } from '@/ui';

const FIELDS = {
  scaleBushels: { label: 'Scale bushels', suffix: 'bu', schema: input.bushels('Bushels') },
  moisturePct: { label: 'Moisture', suffix: '%', schema: ticketFields.shape.moisturePct },
  testWeight: { label: 'Test weight', suffix: 'lbs/bu', schema: ticketFields.shape.testWeight },
  damagePct: { label: 'Damage', suffix: '%', schema: ticketFields.shape.damagePct },
  foreignMaterialPct: {
    label: 'Foreign material',
    suffix: '%',
    schema: ticketFields.shape.foreignMaterialPct,
  },
};

type Name = keyof typeof FIELDS;

/** A load that is only tried out, and saved nowhere. It is undefined while its size is blank or a figure is wrong. */
export function useTriedLoad(
  start: Partial<Record<Name, string>>,
  grades: Name[],
): { load: GradedLoad | undefined; fields: ReactElement } {
  const [texts, setTexts] = useState(start);
  const names: Name[] = ['scaleBushels', 'moisturePct', ...grades];
  const read = names.map((name) => ({ name, ...FIELDS[name].schema.safeParse(texts[name] ?? '') }));
  const load = Object.fromEntries(read.map(({ name, data }) => [name, data]));
  const { scaleBushels } = load;
  return {
    load: scaleBushels && read.every(({ success }) => success) ? { ...load, scaleBushels } : undefined,
    fields: (
      <Columns min={130} gap="sm">
        {read.map(({ name, error }) => (
          <Input
            key={name}
            label={FIELDS[name].label}
            suffix={FIELDS[name].suffix}
            value={texts[name] ?? ''}
            error={error?.issues[0]?.message}
            input={{ inputMode: 'decimal' }}
            onChange={(text) => setTexts({ ...texts, [name]: text })}
          />
        ))}
      </Columns>
    ),
  };
}
