import type { Binding, FieldLook } from './use-bound-field';

export interface Option<Value extends string = string> {
  value: Value;
  label: string;
  detail?: string;
}

export interface SelectOptions {
  options: readonly Option[];
  /** Names the empty value, and offers it: "No bin", "All crops". */
  none?: string;
  placeholder?: string;
  hideLabel?: boolean;
  /** Offers `Add "<what was typed>"`. Answers the value to select, or nothing. */
  onAdd?: (name: string) => string | undefined | Promise<string | undefined>;
}

export type SelectProps = FieldLook & SelectOptions & Binding<string>;

export interface Offer extends Option {
  isNew?: boolean;
}

/** More than this are reached by searching. */
const MOST_OFFERED = 60;

export function offersFor({ options, none, onAdd }: SelectOptions, search: string): Offer[] {
  const name = search.trim();
  const wanted = name.toLowerCase();
  const begins = (option: Option): number => Number(option.label.toLowerCase().startsWith(wanted));
  const found = (none ? [{ value: '', label: none }, ...options] : options)
    .filter(({ label, detail = '' }: Option) => `${label} ${detail}`.toLowerCase().includes(wanted))
    .sort((a, b) => begins(b) - begins(a))
    .slice(0, MOST_OFFERED);
  const isNew = onAdd && name !== '' && !found.some(({ label }) => label.toLowerCase() === wanted);
  return isNew ? [...found, { value: name, label: `Add “${name}”`, isNew }] : found;
}

export async function take(offer: Offer, { onAdd, onChange }: SelectProps): Promise<void> {
  const value = offer.isNew ? await onAdd?.(offer.value) : offer.value;
  if (value !== undefined) onChange(value);
}

export function chosenLabel({ options, value, none }: SelectProps): string | undefined {
  return options.find((option) => option.value === value)?.label ?? (value === '' ? none : undefined);
}
