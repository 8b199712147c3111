import type { Unzipped } from 'fflate';
import escape from 'lodash/escape';
import { format, getFormatFromId, getFormatInfo, isValidFormat } from 'numfmt';
import { attribute, partOf, tagsIn } from './workbookXml';

/** A record needs the 0.035 behind a cell that shows "$0.04", and a printed sign needs the "$0.04". */
export type NumberReading = 'exact' | 'shown';

const VALUE_CELL = /<c(\s[^<>]*)>(?:<f[^<>]*>(?:[^<]*<\/f>)?)?<v>([^<]*)<\/v>/g;
/** For a code such as 0042 or 04101-1234, which would otherwise lose its zeros. */
const CODE_PATTERN = /^00+(\\?-0+)*$/;
/** Excel's own limit. */
const PATTERN_LENGTH = 255;
/** Each computer shows these dates in its own order, so they stay year first. */
const SHORT_DATE_IDS = ['14', '22'];
/** These would round a long number to 7.71E+11. */
const UNFORMATTED_TYPES = ['general', 'text', 'scientific'];

function applies(pattern: string, numbers: NumberReading): boolean {
  if (pattern.length > PATTERN_LENGTH) return false;
  if (numbers === 'exact') return CODE_PATTERN.test(pattern);
  return isValidFormat(pattern) && !UNFORMATTED_TYPES.includes(getFormatInfo(pattern).type);
}

function patternsByStyle(styles: string, numbers: NumberReading): (string | null)[] {
  const custom = new Map(
    tagsIn(styles.split('numFmts')[1], 'numFmt').map(tag => [
      attribute(tag, 'numFmtId'),
      attribute(tag, 'formatCode'),
    ]),
  );
  return tagsIn(styles.split('cellXfs')[1], 'xf').map(tag => {
    const id = attribute(tag, 'numFmtId');
    const pattern = custom.get(id) ?? getFormatFromId(Number(id));
    return !SHORT_DATE_IDS.includes(id) && applies(pattern, numbers) ? pattern : null;
  });
}

/**
 * Gives the way to turn into text the cells that read-excel-file would strip of what the user
 * sees: formatted numbers, and errors such as "#N/A", which would pass for empty.
 */
export function cellFormatter(
  parts: Unzipped,
  numbers: NumberReading,
): (worksheet: string) => string {
  const patterns = patternsByStyle(partOf(parts, 'xl/styles.xml'), numbers);
  const epoch1904 = /\sdate1904="(1|true)"/.test(partOf(parts, 'xl/workbook.xml'));
  const asText = (tag: string, xml: string): string =>
    `<c r="${attribute(tag, 'r')}" t="str"><v>${xml}</v>`;
  return worksheet =>
    worksheet.replace(VALUE_CELL, (cell, tag: string, value: string) => {
      const type = attribute(tag, 't') || 'n';
      if (type === 'e') return asText(tag, value);
      const pattern = type === 'n' && value && patterns[Number(attribute(tag, 's'))];
      if (!pattern || (numbers === 'exact' && !/^\d+$/.test(value))) return cell;
      return asText(tag, escape(format(pattern, Number(value), { epoch1904 })));
    });
}
