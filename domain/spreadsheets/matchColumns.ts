import * as z from 'zod';
import { fold } from '../records';

/** Something that a column of a file can fill. */
export interface ColumnTarget {
  key: string;
  label: string;
  /** Other headings that mean the same, the likeliest first. */
  aliases?: readonly string[];
  required?: boolean;
}

/** For each column of a file, the key of the target that it fills, or null if it is ignored. */
export const columnMatchSchema = z
  .array(z.string().max(300).nullable())
  .max(1_000)
  .refine(match => {
    const keys = match.filter(key => key !== null);
    return new Set(keys).size === keys.length;
  }, 'Two columns cannot fill the same field');
export type ColumnMatch = z.infer<typeof columnMatchSchema>;

/** Any other note, such as "(per 1,000)", may change what a column means. */
const HARMLESS_NOTE = /\(([Rr]equired|[Oo]ptional|[Yy](es)?\/[Nn]o?|[A-Z]{3}|\p{Sc})\)/gu;

const withoutNote = (heading: string): string => heading.replace(HARMLESS_NOTE, '');
const lettersOf = (heading: string): string =>
  fold(heading.replace('#', 'number')).replace(/[^\p{L}\p{N}]/gu, '');

/** Ignores case, accents, spacing and punctuation. A label beats an alias wherever it stands. */
export function matchColumns(headings: string[], targets: readonly ColumnTarget[]): ColumnMatch {
  const match: ColumnMatch = headings.map(() => null);
  const claim = (key: string, name: string, written: string[]): void => {
    if (!name || match.includes(key)) return;
    const column = written.findIndex((heading, at) => heading === name && match[at] === null);
    if (column >= 0) match[column] = key;
  };

  const folded = headings.map(fold);
  for (const { key, label } of targets) claim(key, fold(label), folded);
  for (const written of [headings, headings.map(withoutNote)].map(row => row.map(lettersOf))) {
    for (const { key, label } of targets) claim(key, lettersOf(label), written);
    for (const { key, aliases = [] } of targets) {
      for (const name of [key, ...aliases]) claim(key, lettersOf(name), written);
    }
  }
  return match;
}

/** Gives a column its target, which any other column gives up. */
export function rematch(match: ColumnMatch, column: number, key: string | null): ColumnMatch {
  return match.map((held, at) => (at === column ? key : held === key ? null : held));
}

export function missingTargets<Target extends ColumnTarget>(
  match: ColumnMatch,
  targets: readonly Target[],
): Target[] {
  return targets.filter(({ key, required }) => required && !match.includes(key));
}
