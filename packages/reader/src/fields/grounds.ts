import type { Clues, Question } from './chooser';

/**
 * The clues that would satisfy a person: a field's own label, or the paper's arithmetic. The chooser also goes by a
 * figure's size, shape and place, and those are only the habits of the forms that it was fitted to.
 */
const GROUNDS: Partial<Record<Question, string[]>> = {
  ticketNo: ['label ticketNo', 'label number', 'label title', 'printed again'],
  contractNo: ['label contractNo'],
  date: ['label date', 'only day', 'same day again'],
  moisturePct: ['label moisture', 'explains bushels by usual rule'],
  testWeight: ['label testWeight', 'unit lb/bu'],
  dockagePct: ['label dockage'],
  foreignMaterialPct: ['label foreignMaterial'],
  netBushels: [
    'label netBushels',
    'label net',
    'is scale',
    'less named deductions',
    'by usual rule',
    'sum of shares',
  ],
};

/** Whether a figure may be given with no highlight. */
export function hasGrounds(question: Question, clues: Clues): boolean {
  return GROUNDS[question]?.some((name) => (clues[name] ?? 0) > 0.5) ?? true;
}
