import type { Done, Outcome, Refusal } from '@grain/ledger';
import { ApiError } from '../http/api-error';

const STATUS: Record<Refusal['kind'], number> = {
  invalid: 400,
  forbidden: 403,
  not_found: 404,
  rule: 409,
  question: 409,
};

/** Throws a refusal as its HTTP error, which also rolls back the write that it is in. */
export function accepted(outcome: Outcome): Done {
  if (outcome.ok) return outcome;
  const { kind, code, message, problems, warnings } = outcome.refusal;
  throw new ApiError(STATUS[kind], code, message, { problems: problems?.slice(0, 50), warnings });
}
