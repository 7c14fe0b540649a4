import { createHash } from 'node:crypto';

/** A repeatable stream of random numbers. */
export class Random {
  private drawCount = 0;

  constructor(private readonly seed: string) {}

  /** At least 0 and below 1. */
  drawFraction(): number {
    this.drawCount += 1;
    const digest = createHash('sha256').update(`${this.seed}:${this.drawCount}`).digest();
    return digest.readUInt32BE() / 2 ** 32;
  }

  drawInteger(min: number, max: number): number {
    return min + Math.floor(this.drawFraction() * (max - min + 1));
  }

  drawElement<Element>(elements: Element[]): Element | undefined {
    return elements[this.drawInteger(0, elements.length - 1)];
  }

  /** Returns a key with the probability that is its value, and otherwise undefined. */
  drawKey<Key extends string>(probabilities: Record<Key, number>): Key | undefined {
    let remainder = this.drawFraction();
    return (Object.keys(probabilities) as Key[]).find((key) => {
      remainder -= probabilities[key];
      return remainder < 0;
    });
  }
}
