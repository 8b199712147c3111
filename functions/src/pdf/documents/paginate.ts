import sumBy from 'lodash/sumBy';
import type { Group } from './blocks';
import type { Strip } from './Pen';

/** A group that has to run over pages starts wherever a few of its lines fit. */
const A_FEW_LINES = 48;

/** How much of a page must be free for the group at `index` to start on it. */
function roomNeeded(groups: Group[], index: number, pageHeight: number): number {
  const group = groups[index];
  if (!group) return 0;
  const height = sumBy(group.strips, 'height');
  if (height > pageHeight / 2) return A_FEW_LINES;
  const isSpace = group.strips.every(strip => !strip.operators);
  return height + (group.keepWithNext || isSpace ? roomNeeded(groups, index + 1, pageHeight) : 0);
}

export function paginate(groups: Group[], pageHeight: number): Strip[][] {
  let page: Strip[] = [];
  const pages = [page];
  let used = 0;
  groups.forEach(({ strips, headings = [] }, index) => {
    if (used + roomNeeded(groups, index, pageHeight) > pageHeight) used = Infinity;
    for (const strip of strips) {
      // Space never opens a page.
      if (strip.operators && used + strip.height > pageHeight) {
        page = [...headings];
        pages.push(page);
        used = sumBy(headings, 'height');
      }
      page.push(strip);
      used += strip.height;
    }
  });
  return pages;
}
