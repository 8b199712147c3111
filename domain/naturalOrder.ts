const collator = new Intl.Collator('en', { numeric: true });

/** Compares codes as people read them: 9 before 10, and A2 before A10. */
export function compareNaturally(one: string, other: string): number {
  return collator.compare(one, other);
}
