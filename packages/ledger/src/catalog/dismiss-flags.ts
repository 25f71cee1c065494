import { byId, type CommandDefinition, defineCommand, nothingElse } from '../kernel/command';
import { type Flagged, flagsUnseen, setFlags } from '../kernel/flag';
import { done, notFound } from '../kernel/outcome';
import type { Permission } from '../kernel/permission';
import type { Row, TableName } from '../kernel/tables';

/** Someone has looked at a flagged record and is content with it. A flag that came after they looked stays. */
export function dismissFlags(
  table: { [T in TableName]: Row<T> extends Flagged ? T : never }[TableName],
  permission: Permission,
): CommandDefinition<typeof byId> {
  return defineCommand({
    kind: 'dismissal',
    table,
    permission,
    input: byId,
    refersTo: nothingElse,
    async run({ farm, seen }, { id }) {
      const row = await farm.get(table, id);
      if (!row) return notFound(table.slice(0, -1));
      await farm.put(table, setFlags(row, flagsUnseen(row, seen)));
      return done(id);
    },
  });
}
