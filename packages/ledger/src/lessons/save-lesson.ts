import { z } from 'zod';
import { byId, defineCommand } from '../kernel/command';
import { done } from '../kernel/outcome';
import { formSchema } from './records';
import { allLessons, canTeach, figuresOf, worthKeeping } from './saved-tickets';

/**
 * Keeps the form that the reader learned from a saved ticket, and drops the lessons that no longer count or fit.
 * One that comes after its ticket was corrected, voided or deleted is passed over, and nobody need be told.
 */
export const saveLesson = defineCommand({
  kind: 'action',
  table: 'lessons',
  permission: 'member',
  defersTotals: true,
  input: byId.extend({ form: formSchema, taughtBy: z.string().max(400) }),
  refersTo: ({ id }) => ({ tickets: [id] }),
  async run({ farm, entry }, { id, form, taughtBy }) {
    const taught = await farm.get('tickets', id);
    if (!canTeach(taught) || figuresOf(taught) !== taughtBy) return done(id);
    await farm.put('lessons', { id, form, taughtBy, entry });

    const lessons = await allLessons(farm);
    const kept = worthKeeping(
      lessons.flatMap(({ lesson, ticket }) => (ticket ? [{ ...lesson, buyer: ticket.buyerId }] : [])),
    );
    for (const { lesson } of lessons) {
      if (kept.every((each) => each.id !== lesson.id)) await farm.delete('lessons', lesson.id);
    }
    return done(id);
  },
});
