import * as z from 'zod';
import type { Instant } from '../../../domain/records';

/** At three bytes a character, a part stays under the 2 MB that Android allows an entry. */
const PART_LENGTH = 500_000;

const headSchema = z.object({
  parts: z.int().min(0).max(1_000),
  checksum: z.int(),
  savedAt: z.number(),
});

/** Describes a text that is stored beside it in parts. */
export type Head = z.infer<typeof headSchema>;

/** FNV-1a, which is enough to notice damage. */
export function checksumOf(text: string): number {
  let sum = 0x811c9dc5;
  for (let at = 0; at < text.length; at++) sum = Math.imul(sum ^ text.charCodeAt(at), 0x01000193);
  return sum;
}

export function readHead(stored: string | null | undefined): Head | undefined {
  try {
    return headSchema.parse(JSON.parse(stored ?? ''));
  } catch {
    return undefined;
  }
}

export function splitEntry(text: string, savedAt: Instant): { head: Head; parts: string[] } {
  const parts: string[] = [];
  for (let start = 0; start < text.length;) {
    let end = start + PART_LENGTH;
    // Native storage is UTF-8, which cannot hold half of a surrogate pair.
    if ((text.codePointAt(end - 1) ?? 0) > 0xffff) end++;
    parts.push(text.slice(start, end));
    start = end;
  }
  return { head: { parts: parts.length, checksum: checksumOf(text), savedAt }, parts };
}
