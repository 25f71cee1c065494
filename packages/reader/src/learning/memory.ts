import type { Form, ReadField, SavedTicket } from '@grain/ledger';

export type Mark = Form['marks'][number];
export type Place = Form['places'][number];

/** A stretch of one line of print. */
export type Span = Pick<Mark, 'left' | 'right' | 'y' | 'height'>;

/** A saved ticket whose form was learned. */
export type Taught = SavedTicket & { form: Form };

/** A form may have a place for these that many tickets leave empty. */
export const OFTEN_BLANK: readonly ReadField[] = ['contractNo', 'dockagePct', 'foreignMaterialPct'];

export const GRADES: readonly ReadField[] = ['moisturePct', 'testWeight', 'dockagePct', 'foreignMaterialPct'];

export function middleOf({ left, right }: Span): number {
  return (left + right) / 2;
}

/** How far two spans run side by side. Below zero, it is the gap between them. */
export function overlap(a: Omit<Span, 'y'>, b: Omit<Span, 'y'>): number {
  return Math.min(a.right, b.right) - Math.max(a.left, b.left);
}
