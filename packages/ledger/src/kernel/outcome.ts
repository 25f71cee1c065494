export type WarningCode =
  | 'duplicate'
  | 'over_delivery'
  | 'other_buyer'
  | 'outside_window'
  | 'contract_closed'
  | 'same_name'
  | 'unlike_items'
  | 'below_contents'
  | 'closed_books'
  | 'future_day'
  | 'unlikely_figure'
  | 'unusual_price'
  | 'unusual_basis'
  | 'moves_money'
  | 'changes_price'
  | 'duplicate_check'
  | 'duplicate_sale'
  | 'early_check'
  | 'over_balance'
  | 'advance_on_unpriced'
  | 'settlement_difference';

/** A question that needs a yes. The same command goes through when it carries the code in `confirm`. */
export interface Warning {
  code: WarningCode;
  message: string;
  /** The record that it is about: the other ticket, the contract, the sale. */
  recordId?: string;
}

export interface Problem {
  field: string;
  message: string;
}

export interface Refusal {
  kind: 'invalid' | 'forbidden' | 'not_found' | 'rule' | 'question';
  code: string;
  message: string;
  /** Messages to show beside the fields that caused them. */
  problems?: Problem[];
  warnings?: Warning[];
}

/** Something to tell the person about a write that went through, such as a held bin movement. */
export interface Notice {
  code: string;
  message: string;
}

export interface Done {
  ok: true;
  /** The record written. For a name that was already on the list, it is the existing item's id. */
  id: string;
  notices: Notice[];
}

export interface Refused {
  ok: false;
  refusal: Refusal;
}

export type Outcome = Done | Refused;

export const NO_PERMISSION = "You don't have permission";

export function done(id: string, notices: Notice[] = []): Done {
  return { ok: true, id, notices };
}

export function invalid(problems: Problem[]): Refused {
  const message = [...new Set(problems.map((problem) => problem.message))].slice(0, 5).join('. ');
  return { ok: false, refusal: { kind: 'invalid', code: 'invalid', message, problems } };
}

export function invalidField(field: string, message: string): Refused {
  return invalid([{ field, message }]);
}

export function forbidden(why?: string): Refused {
  const message = why ? `${NO_PERMISSION}: ${why}` : NO_PERMISSION;
  return { ok: false, refusal: { kind: 'forbidden', code: 'forbidden', message } };
}

export function notFound(noun: string): Refused {
  const message = `That ${noun} isn't in this farm's records`;
  return { ok: false, refusal: { kind: 'not_found', code: 'not_found', message } };
}

export function blocked(code: string, message: string, field?: string): Refused {
  return {
    ok: false,
    refusal: { kind: 'rule', code, message, ...(field && { problems: [{ field, message }] }) },
  };
}

export function isRefused(value: unknown): value is Refused {
  return typeof value === 'object' && value !== null && 'refusal' in value;
}

export function hasHistory(name: string): Refused {
  return blocked('has_history', `${name} has history, so it can be archived but not deleted`);
}
