import type { Query } from 'firebase-admin/firestore';

const PAGE_SIZE = 100;

/** Visits every document, a page at a time, so that memory does not grow with history. */
export async function forEachOf<T>(
  records: Query<T>,
  visit: (record: T) => Promise<void> | void,
): Promise<void> {
  const pages = records.limit(PAGE_SIZE);
  for (let { docs } = await pages.get(); docs.length > 0;) {
    await Promise.all(docs.map(async doc => visit(doc.data())));
    docs = docs.length < PAGE_SIZE ? [] : (await pages.startAfter(docs.at(-1)).get()).docs;
  }
}

/** Named figures, each added up twice: as it is stored, and as the records behind it imply. */
export class Comparison {
  private readonly figures = new Map<string, { stored: number; implied: number }>();

  add(name: string, { stored = 0, implied = 0 }: { stored?: number; implied?: number }): void {
    const sums = this.figures.get(name) ?? { stored: 0, implied: 0 };
    this.figures.set(name, { stored: sums.stored + stored, implied: sums.implied + implied });
  }

  /** For a figure that is known whole. It is kept only if it differs. */
  check(name: string, stored: number, implied: number): void {
    if (stored !== implied) this.add(name, { stored, implied });
  }

  differences(): string[] {
    return [...this.figures]
      .filter(([, { stored, implied }]) => stored !== implied)
      .map(([name, { stored, implied }]) => `${name}: ${stored}, but should be ${implied}`);
  }
}
