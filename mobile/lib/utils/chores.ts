/** Keeps track of work that was started without being awaited. */
export class Chores {
  private readonly underWay = new Set<Promise<void>>();

  constructor(private readonly onError: (error: unknown) => void) {}

  add(work: Promise<void>): void {
    const chore: Promise<void> = work
      .catch(this.onError)
      .finally(() => this.underWay.delete(chore));
    this.underWay.add(chore);
  }

  /** Resolves once all have ended, those that they set going included. */
  async settled(): Promise<void> {
    while (this.underWay.size) await Promise.all(this.underWay);
  }
}
