import type { ShapedRun } from './shapedRun';

const SLOTS = 256;

function slotOf(text: string): number {
  let hash = 0;
  for (let index = 0; index < text.length; index++) hash = (hash * 31 + text.charCodeAt(index)) | 0;
  return (hash ^ (hash >>> 16)) & (SLOTS - 1);
}

/**
 * Wrapping and shrinking ask for the same texts again and again. Slots are few and overwritten in
 * place, so that in a long print run each row's glyphs are let go while they are cheap to collect.
 */
export class RecentRuns {
  private readonly texts = new Array<string>(SLOTS);
  private readonly runs = new Array<ShapedRun>(SLOTS);

  get(text: string, shape: () => ShapedRun): ShapedRun {
    const slot = slotOf(text);
    const run = (this.texts[slot] === text && this.runs[slot]) || shape();
    this.texts[slot] = text;
    this.runs[slot] = run;
    return run;
  }
}
