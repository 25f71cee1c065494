import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

/** Every choice in a run comes from its seed. */
export class Dice {
  private readonly generator;

  constructor(seed: number) {
    this.generator = xoroshiro128plus(seed);
    // Neighbouring seeds start out alike.
    this.generator.jump();
  }

  int = (least: number, most: number) => uniformInt(this.generator, least, most);

  chance = (percent: number) => this.int(0, 99) < percent;

  pick = <T>(items: readonly T[]): T | undefined =>
    items.length > 0 ? items[this.int(0, items.length - 1)] : undefined;

  /** Picks by weight, and runs what it picked. */
  oneOf<T>(choices: [weight: number, run: () => T][]): T {
    const total = choices.reduce((sum, [weight]) => sum + weight, 0);
    let roll = this.int(1, total);
    return choices.find(([weight]) => (roll -= weight) <= 0)![1]();
  }

  uuid = () => {
    const hex = (digits: number) =>
      this.int(0, 16 ** digits - 1)
        .toString(16)
        .padStart(digits, '0');
    return `${hex(7)}${hex(1)}-${hex(4)}-4${hex(3)}-8${hex(3)}-${hex(6)}${hex(6)}`;
  };
}
