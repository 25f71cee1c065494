import { formatTwoDecimals } from '@grain/ledger';

import type { Column } from '@/ui';

import { dollarsOrUnpriced } from './words';

const UNITS = {
  dollars: { flex: 1.3, show: dollarsOrUnpriced },
  bushels: { flex: 1.15, show: (bushels: number | null): string => formatTwoDecimals(bushels ?? 0) },
};

/** A sortable column of one field, with its total once that is known. */
export function figureColumn<Field extends string>(
  title: string,
  unit: keyof typeof UNITS,
  field: Field,
  totals: Record<NoInfer<Field>, number> | undefined,
): Column<Record<Field, number | null>> {
  const { flex, show } = UNITS[unit];
  return {
    title,
    flex,
    numeric: true,
    cell: (item) => show(item[field]),
    sortBy: (item) => item[field],
    total: totals && show(totals[field]),
  };
}
