import { useFormikContext } from 'formik';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { Button, Columns, Inline, NumberField, Panel, Stack, Text, TextField } from '@/ui';

import { DeductionFields } from '../check-fields';
import { type CheckValues, typedLine } from './check-values';

export function UnmatchedFields(): ReactElement {
  const { values, setFieldValue } = useFormikContext<CheckValues>();
  const { lines } = values;
  return (
    <Panel title="Money that matches no load">
      {lines.map(
        (line, at) =>
          !line.saleId && (
            <Stack key={at} gap="sm">
              <Columns min={140} gap="md">
                <NumberField name={`lines.${at}.dollars`} label="Dollars" prefix="$" signed />
                <TextField name={`lines.${at}.note`} label="The sheet calls it" />
              </Columns>
              {line.deductions.length > 0 && <DeductionFields name={`lines.${at}.deductions`} of=" on it" />}
              <Inline>
                <Button
                  label="Remove"
                  size="small"
                  onPress={() =>
                    setFieldValue(
                      'lines',
                      lines.filter((other) => other !== line),
                    )
                  }
                />
              </Inline>
            </Stack>
          ),
      )}
      <Text variant="secondary">
        Such as a ticket that is not yours. It is kept apart, so that it hides no load that was left off.
      </Text>
      <Inline>
        <Button
          label="Add a line"
          icon={Plus}
          size="small"
          onPress={() => setFieldValue('lines', [...lines, typedLine({})])}
        />
      </Inline>
    </Panel>
  );
}
