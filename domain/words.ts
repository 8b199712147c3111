const counts = new Intl.NumberFormat();

export function formatCount(count: number): string {
  return counts.format(count);
}

export function countOf(count: number, one: string, many = `${one}s`): string {
  return `${formatCount(count)} ${count === 1 ? one : many}`;
}

/** For a count that stopped at `most`: "10+". */
export function countUpTo(count: number, most: number): string {
  return count < most ? formatCount(count) : `${formatCount(most)}+`;
}

/** Joins the parts that are present: "0042 · Harbour Street". */
export function dotted(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}
