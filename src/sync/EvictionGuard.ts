/** The ids of the articles that are on screen or in the widget. */
export class EvictionGuard {
  /** A live set: an eviction in progress sees later additions. */
  readonly ids = new Set<string>();
  private readonly holders = new Set<readonly string[]>();

  /** Returns a function that ends this protection. */
  protect(ids: readonly string[]): () => void {
    const holder = [...ids];
    this.holders.add(holder);
    this.updateIds();
    return () => {
      this.holders.delete(holder);
      this.updateIds();
    };
  }

  private updateIds(): void {
    this.ids.clear();
    for (const id of [...this.holders].flat()) this.ids.add(id);
  }
}
