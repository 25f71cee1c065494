import { figureLoad, formatDollars, formatTwoDecimals, input, readTerms } from '@grain/ledger';
import { type ReactElement, useState } from 'react';

import { factRows, Input, Panel, space, Stack, Text } from '@/ui';

import { chargeLines } from './charge-lines';
import type { TermsValues } from './terms-values';
import { useTriedLoad } from './use-tried-load';

const PRICE = input.price('Price');
const GRADES = {
  testWeightTiers: 'testWeight',
  damageTiers: 'damagePct',
  foreignMaterialTiers: 'foreignMaterialPct',
} as const;

/** The terms as typed, put to work, so that a slip shows before they are saved. */
export function TryALoad({ values }: { values: TermsValues }): ReactElement {
  const grades = (Object.keys(GRADES) as (keyof typeof GRADES)[])
    .filter((name) => values[name].length > 0)
    .map((name) => GRADES[name]);
  const { load, fields } = useTriedLoad({ scaleBushels: '1,000', moisturePct: '18' }, grades);
  const [price, setPrice] = useState('4.50');
  const { data: pricePerBu, error } = PRICE.safeParse(price);
  const terms = readTerms(values);
  const figured = terms && load && pricePerBu ? figureLoad(terms, load, { pricePerBu }) : undefined;
  return (
    <Panel title="Try a load" rows testID="try-a-load">
      <Stack gap="sm" style={{ padding: space.lg }}>
        {fields}
        <Input
          label="Price"
          suffix="$/bu"
          value={price}
          error={error?.issues[0]?.message}
          input={{ inputMode: 'decimal' }}
          onChange={setPrice}
        />
        {!figured && <Text color="muted">It is worked out once the load and the terms are complete.</Text>}
      </Stack>
      {figured &&
        factRows([
          [`${formatTwoDecimals(figured.bushels)} bu after shrink`, formatDollars(figured.gross)],
          ...chargeLines(figured.charges),
          ['It should bring', formatDollars(figured.net)],
        ])}
    </Panel>
  );
}
