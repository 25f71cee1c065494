import { z } from 'zod';
import { defineTable } from '../kernel/table';
import { column } from '../values/column';

export const ROLES = ['owner', 'employee'] as const;

const memberSchema = z.object({
  /** The user's id. */
  id: column.text,
  role: z.enum(ROLES),
  canFinance: column.yesNo,
  displayName: column.text,
  email: column.text,
  joinedAt: column.moment,
  /** Removed members keep their row, so that their tickets keep their name. A restore suspends employees. */
  status: z.enum(['active', 'suspended', 'removed']),
});

export type Member = z.output<typeof memberSchema>;

export const members = defineTable({
  schema: memberSchema,
  indexes: { byStatus: { by: ['status'], order: ['joinedAt'] } },
  open: 'all',
});
