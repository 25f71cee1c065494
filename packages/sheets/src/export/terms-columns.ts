import { NO_RATES, showPlain, type TermName, type Terms, TERMS_WORDS } from '@grain/ledger';
import type { Value } from '../files/export-list';
import type { Names } from './names';
import type { RecordColumn } from './ticket-columns';

function termColumn(name: TermName): RecordColumn<Terms> {
  const { label, kind } = TERMS_WORDS[name];
  const column = { title: kind === 'percent' ? `${label} %` : label, isMoney: name in NO_RATES };
  const stored = (terms: Terms): Value => terms[name] as Value;
  if (kind === 'day' || kind === 'price') return { ...column, kind, value: stored };
  if (kind === 'percent' || kind === 'number') return { ...column, kind: 'number', value: stored };
  return { ...column, value: (terms) => showPlain(kind, terms[name]) || null };
}

export function termsColumns(names: Names): RecordColumn<Terms>[] {
  return [
    { title: 'Buyer', value: (terms) => names.buyer(terms.buyerId) },
    { title: 'Crop', value: (terms) => names.crop(terms.crop) },
    ...(Object.keys(TERMS_WORDS) as TermName[]).map(termColumn),
  ];
}
