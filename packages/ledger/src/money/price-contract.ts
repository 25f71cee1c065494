import { priceOf } from '../contracts/progress';
import { changeContract, pricingFields } from '../contracts/save-contract';
import { contractSaleId } from '../deliveries/sale-id';
import { byId, defineCommand, nothingElse, stamp, withoutUndefined } from '../kernel/command';
import { UNFLAGGED } from '../kernel/flag';
import { blocked, done, invalidField, notFound } from '../kernel/outcome';
import { reassignOldest } from '../tickets/reassign';
import { subtract } from '../values/exact';
import { formatBushels } from '../values/format';
import * as input from '../values/input';

/** Prices all of a Basis or HTA contract, or splits off the priced bushels as a contract with its own sale. */
export const priceContract = defineCommand({
  // Not an edit: its changes may go to a new contract that it splits off.
  kind: 'action',
  table: 'contracts',
  permission: 'finance',
  input: byId.extend({
    /** All of them, if none are given. */
    bushels: input.bushels('Bushels').default(null),
    /** The id for the priced part, if there is to be one. */
    childId: input.id,
    changes: pricingFields.partial().transform(withoutUndefined),
  }),
  refersTo: nothingElse,
  async run(work, { id, bushels, childId, changes }) {
    const { farm } = work;
    const parent = await farm.get('contracts', id);
    if (!parent) return notFound('contract');
    if (await farm.get('contracts', childId)) return done(childId);
    if (priceOf(parent) !== null)
      return blocked('already_priced', `Contract ${parent.contractNo} is already priced`);
    if (priceOf({ ...parent, ...changes }) === null) {
      const field = parent.futuresPrice === null ? 'futuresPrice' : 'basis';
      return invalidField(field, `Enter the ${field === 'basis' ? 'basis' : 'futures price'}`);
    }
    if (bushels === null || bushels === parent.bushels) return changeContract(work, parent, changes);
    if (bushels > parent.bushels) {
      return invalidField('bushels', `Only ${formatBushels(parent.bushels)} bu are left to price`);
    }

    const siblings = await farm.range('contracts', { index: 'byParent', key: [id] });
    const contractNo = `${parent.contractNo}-${siblings.length + 1}`;
    const child = { ...parent, ...UNFLAGGED, ...stamp(work), id: childId, parentId: id, contractNo, bushels };
    const outcome = await changeContract(work, child, changes);
    if (!outcome.ok) return outcome;
    await farm.put('contracts', {
      ...parent,
      bushels: subtract(parent.bushels, bushels),
      updatedAt: work.now,
    });
    const delivered = await farm.range('deliveries', { index: 'byDestination', key: [contractSaleId(id)] });
    await reassignOldest(work, delivered, bushels, childId, { contractId: childId });
    return outcome;
  },
});
