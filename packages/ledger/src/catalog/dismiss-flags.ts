import { byId, type CommandDefinition, defineCommand } from '../kernel/command';
import { setFlags } from '../kernel/flag';
import { done, notFound } from '../kernel/outcome';
import type { Permission } from '../kernel/permission';

/** Someone has looked at a flagged record and is content with it. */
export function dismissFlags(
  table: 'tickets' | 'payments',
  permission: Permission,
): CommandDefinition<typeof byId> {
  return defineCommand({
    table,
    permission,
    input: byId,
    async run({ farm }, { id }) {
      const row = await farm.get(table, id);
      if (!row) return notFound(table.slice(0, -1));
      await farm.put(table, setFlags(row, []));
      return done(id);
    },
  });
}
