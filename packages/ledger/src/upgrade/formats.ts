import type { UpgradeStep } from './step';
import { TO_FORMAT_2 } from './to-format-2';

/** The steps from format 1 to 2, from 2 to 3, and so on. A release that changes a row or a command adds a list. */
const UPGRADES: UpgradeStep[][] = [TO_FORMAT_2];

/** The version of the rows and the commands: in the database, in backups, on devices and on the wire. */
export const FORMAT: number = UPGRADES.length + 1;

export const EARLIER_FORMATS: number[] = UPGRADES.map((_, at) => at + 1);

export function stepsFrom(format: number): UpgradeStep[] {
  return UPGRADES.slice(format - 1).flat();
}
