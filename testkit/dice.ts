import { createHash } from 'node:crypto';
import { v4 as uuidv4 } from 'uuid';

/** All chance in a run, drawn from its seed. */
export class Dice {
  private pool = Buffer.alloc(0);
  private refills = 0;

  constructor(private readonly seed: number) {}

  private bytes(count: number): Buffer {
    if (this.pool.length < count) {
      const hash = createHash('shake128', { outputLength: 4096 });
      this.pool = hash.update(`${this.seed}/${this.refills++}`).digest();
    }
    const drawn = this.pool.subarray(0, count);
    this.pool = this.pool.subarray(count);
    return drawn;
  }

  readonly fraction = () => this.bytes(4).readUInt32BE() / 2 ** 32;
  readonly uuid = () => uuidv4({ random: this.bytes(16) });
  below = (limit: number) => Math.floor(this.fraction() * limit);
  chance = (probability: number) => this.fraction() < probability;
  pick = <T>(items: readonly T[]): T | undefined => items[this.below(items.length)];

  weighted<T>(options: [weight: number, value: T][]): T {
    let left = this.fraction() * options.reduce((sum, [weight]) => sum + weight, 0);
    return options.find(([weight]) => (left -= weight) < 0)![1];
  }
}
