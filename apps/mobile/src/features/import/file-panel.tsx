import ArrowRight from 'lucide-react-native/icons/arrow-right';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Button, ButtonRow, Icon, Inline, makeStyles, Panel, Select, size, space, Stack, Text } from '@/ui';

import { ColumnChoices, type SheetProps } from './column-choices';

interface FilePanelProps extends SheetProps {
  onClose: () => void;
  /** The columns were not understood, so they are laid open. */
  needsMatching: boolean;
  /** Further questions about the file. */
  children?: ReactNode;
}

function Matched({ sheet: { table } }: Pick<SheetProps, 'sheet'>): ReactElement {
  const styles = useStyles();
  const labels = new Map(
    Object.entries(table.matches).map(([name, column]) => [column, table.fields[name]?.label]),
  );
  const unused = table.headings.filter((heading, column) => heading && !labels.has(column));
  return (
    <Stack gap="md">
      <Inline>
        {table.headings.map((heading, column) => {
          const label = labels.get(column);
          return (
            label && (
              <View key={column} style={styles.match}>
                {heading.toLowerCase() !== label.toLowerCase() && (
                  <>
                    <Text variant="secondary">{heading}</Text>
                    <Icon icon={ArrowRight} color="muted" size={16} />
                  </>
                )}
                <Text variant="caption">{label}</Text>
              </View>
            )
          );
        })}
      </Inline>
      {unused.length > 0 && <Text variant="secondary">Not used: {unused.join(', ')}</Text>}
    </Stack>
  );
}

/** The chosen file and how its columns were understood, with the means to put that right. */
export function FilePanel({ onClose, needsMatching, children, ...props }: FilePanelProps): ReactElement {
  const { name, tabs, table, tableOn } = props.sheet;
  const [isOpen, setOpen] = useState(false);
  if (needsMatching && !isOpen) setOpen(true);
  const filled = tabs.filter(({ rows }) => rows.length > 0);
  return (
    <Panel title="The file">
      <Inline gap="md" wrap={false}>
        <Icon icon={FileSpreadsheet} color="muted" size={32} />
        <Stack gap="xs" grow>
          <Text variant="strong">{name}</Text>
          <Text variant="secondary">Headings in row {table.header.number}</Text>
        </Stack>
      </Inline>
      {filled.length > 1 && (
        <Select
          label="Tab"
          options={filled.map((tab) => ({ value: tab.name, label: tab.name }))}
          value={table.tab}
          onChange={(tab) => props.onChange({ table: tableOn(tab) })}
        />
      )}
      {children}
      {isOpen ? <ColumnChoices {...props} /> : <Matched sheet={props.sheet} />}
      <ButtonRow>
        <Button
          label={isOpen ? 'Hide columns' : 'Change columns'}
          size="small"
          disabled={needsMatching}
          onPress={() => setOpen(!isOpen)}
        />
        <Button label="Use another file" size="small" onPress={onClose} />
      </ButtonRow>
    </Panel>
  );
}

const useStyles = makeStyles((colors) => ({
  match: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    maxWidth: '100%',
    columnGap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: size.radius,
    backgroundColor: colors.ground,
  },
}));
