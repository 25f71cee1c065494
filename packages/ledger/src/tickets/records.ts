import { z } from 'zod';
import { defineTable } from '../kernel/table';
import { pluck } from '../values/field';
import { TICKET_FIELDS } from './fields';

export type { AiField, Part } from './shapes';

const ticketSchema = z.object(pluck(TICKET_FIELDS, 'column'));

export type Ticket = z.output<typeof ticketSchema>;

const byDay = ['sortDate', 'entry'] as const;

export const tickets = defineTable({
  schema: ticketSchema,
  indexes: {
    byDate: { by: [], order: byDay },
    byStatus: { by: ['status'], order: byDay },
    byBuyer: { by: ['buyerId'], order: byDay },
    byCrop: { by: ['crop'], order: byDay },
    byBuyerAndCrop: { by: ['buyerId', 'crop'], order: byDay },
    byPlanting: { by: ['fieldId', 'cropYear', 'crop'], order: byDay },
    bySource: { by: ['source', 'status'], order: byDay },
    byNumber: { by: [], order: ['numberKey'] },
    byFlag: { by: ['flagged'], order: [] },
  },
  open: ticketSchema.keyof().options.filter((name) => TICKET_FIELDS[name].seenBy === 'everyone'),
  openInLists: { allocations: ['id', 'kind', 'bushels', 'contractId', 'ownerId', 'soldOn', 'lotId'] },
});
