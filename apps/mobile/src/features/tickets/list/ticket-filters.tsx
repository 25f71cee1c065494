import { allCrops, itemsOf, formatDay, input } from '@grain/ledger';
import ListFilter from 'lucide-react-native/icons/list-filter';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';

import { useNames } from '@/features/lists';
import { useFarmQuery } from '@/features/session';
import {
  Button,
  Columns,
  DateInput,
  Inline,
  type Option,
  SearchBox,
  Select,
  Sheet,
  Stack,
  useHasTables,
} from '@/ui';

import { STATUS_CHIPS } from '../ticket-status';
import type { FilterTexts, TicketFiltering } from './use-ticket-filter';

const FLAGGED = 'flagged';
const STATUS_OPTIONS: Option[] = [
  ...Object.entries(STATUS_CHIPS).map(([value, { label }]) => ({ value, label })),
  { value: FLAGGED, label: 'Flagged' },
];

function optionsOf(entries: { id: string; name: string }[] = []): Option[] {
  return entries.map(({ id, name }) => ({ value: id, label: name }));
}

/** The address changes a moment after each key, so the box keeps its own text and passes on whole days. */
function DayFilter({
  label,
  day,
  looks,
  onDay,
}: {
  looks?: 'around';
  label: string;
  day: string;
  onDay: (day: string) => void;
}): ReactElement {
  const [text, setText] = useState({ day, typed: day });
  if (text.day !== day) setText({ day, typed: day });
  function change(typed: string): void {
    setText({ day, typed });
    if (input.day.safeParse(typed).success) onDay(typed);
  }
  return <DateInput label={label} looks={looks} value={text.typed} onChange={change} />;
}

function FilterFields({ texts, change, min }: TicketFiltering & { min: number }): ReactElement {
  const crops = useFarmQuery(allCrops, []);
  const buyers = useFarmQuery((farm) => itemsOf(farm, 'buyers'), []);
  return (
    <Columns min={min} gap="md">
      <Select
        label="Crop"
        none="All crops"
        options={optionsOf(crops)}
        value={texts.crop}
        onChange={(crop) => change({ crop })}
      />
      <Select
        label="Buyer"
        none="All buyers"
        options={optionsOf(buyers)}
        value={texts.buyerId}
        onChange={(buyerId) => change({ buyerId })}
      />
      <Select
        label="Status"
        none="Any status"
        options={STATUS_OPTIONS}
        value={texts.flagged ? FLAGGED : texts.status}
        onChange={(status) =>
          change(status === FLAGGED ? { status: '', flagged: '1' } : { status, flagged: '' })
        }
      />
      <DayFilter label="From" day={texts.from} onDay={(from) => change({ from })} />
      <DayFilter label="To" looks="around" day={texts.to} onDay={(to) => change({ to })} />
    </Columns>
  );
}

/** On a phone the fields are in a sheet, so each filter in force shows as a button that removes it. */
function FiltersInForce({ filter, change }: TicketFiltering): ReactElement | null {
  const names = useNames();
  const words: [keyof FilterTexts, string | false | undefined][] = [
    ['status', filter.status && STATUS_CHIPS[filter.status].label],
    ['flagged', filter.flagged && 'Flagged'],
    ['crop', filter.crop && (names.crop(filter.crop) || 'Crop')],
    ['buyerId', filter.buyerId && (names.buyer(filter.buyerId) || 'Buyer')],
    ['from', filter.from && `From ${formatDay(filter.from)}`],
    ['to', filter.to && `To ${formatDay(filter.to)}`],
  ];
  const buttons = words.flatMap(([name, label]) =>
    label ? (
      <Button
        key={name}
        size="small"
        icon={X}
        label={label}
        spoken={`${label}: remove this filter`}
        onPress={() => change({ [name]: '' })}
      />
    ) : (
      []
    ),
  );
  return buttons.length > 0 ? <Inline>{buttons}</Inline> : null;
}

export function TicketFilters(filtering: TicketFiltering): ReactElement {
  const { texts, isFiltered, change, clear } = filtering;
  const isTable = useHasTables();
  const [isOpen, setIsOpen] = useState(false);
  const close = (): void => setIsOpen(false);
  return (
    <Stack gap="sm">
      <Inline wrap={false}>
        <Stack grow>
          <SearchBox
            label="Search tickets"
            placeholder={isTable ? 'Search by ticket number, buyer or crop' : 'Search'}
            value={texts.search}
            onChange={(search) => change({ search })}
          />
        </Stack>
        {!isTable && <Button label="Filter" icon={ListFilter} onPress={() => setIsOpen(true)} />}
        {isTable && isFiltered && <Button label="Clear filters" onPress={clear} />}
      </Inline>
      {isTable ? <FilterFields {...filtering} min={170} /> : <FiltersInForce {...filtering} />}
      {isOpen && (
        <Sheet
          title="Filter tickets"
          onClose={close}
          footer={<Button kind="primary" label="Show tickets" onPress={close} />}
        >
          <FilterFields {...filtering} min={240} />
        </Sheet>
      )}
    </Stack>
  );
}
