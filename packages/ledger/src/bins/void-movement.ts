import { defineCommand, nothingElse, withReason } from '../kernel/command';
import { blocked, done, forbidden, notFound } from '../kernel/outcome';
import { may } from '../kernel/permission';
import { misfitOf } from './fit';
import { legsOf, releaseHeld, setStatus } from './post';

export const voidMovement = defineCommand({
  kind: 'action',
  table: 'movements',
  permission: 'member',
  defersTotals: true,
  input: withReason,
  refersTo: nothingElse,
  async run({ farm, actor }, { id, reason }) {
    const movement = await farm.get('movements', id);
    if (!movement) return notFound('movement');
    if (movement.type === 'adjust' && !may(actor, 'owner')) return forbidden('only an Owner voids an Adjust');
    if (movement.ticketId)
      return blocked('from_ticket', 'This movement comes from a ticket. Edit or void the ticket');
    if (movement.status === 'void') return done(id);

    const legs = (await legsOf(farm, movement)).map((leg) => ({ ...leg, voidReason: reason }));
    const misfit = movement.status === 'applied' && (await misfitOf(farm, legs, 'void'));
    if (misfit) return blocked(misfit.code, `${misfit.message}, so this movement can't be voided`);
    await setStatus(farm, legs, 'void');
    const scaleTicket = movement.scaleTicketId && (await farm.get('tickets', movement.scaleTicketId));
    if (scaleTicket) await farm.put('tickets', { ...scaleTicket, loadId: null });
    await releaseHeld(
      farm,
      legs.map((leg) => leg.binId),
    );
    return done(id);
  },
});
