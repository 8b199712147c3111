/** Writes a scaled whole number with a point and no grouping: (3050, 2) is "30.50". */
export function toDecimalText(scaled: number, decimals: number, fewestDecimals = decimals): string {
  const digits = String(Math.abs(scaled)).padStart(decimals + 1, '0');
  const point = digits.length - decimals;
  const fraction = digits.slice(point).replace(/0+$/, '').padEnd(fewestDecimals, '0');
  return `${scaled < 0 ? '-' : ''}${digits.slice(0, point)}${fraction && `.${fraction}`}`;
}

/** The reverse of `toDecimalText` for values of 0 or more. Null where it would have to round. */
export function fromDecimalText(text: string, decimals: number): number | null {
  const match = /^(?=\.?\d)(\d*)(?:\.(\d*))?$/.exec(text);
  if (!match) return null;
  const [, whole = '', fraction = ''] = match;
  if (/[1-9]/.test(fraction.slice(decimals))) return null;
  const scaled = Number(whole + fraction.slice(0, decimals).padEnd(decimals, '0'));
  return Number.isSafeInteger(scaled) ? scaled : null;
}

/**
 * Reads a number typed by someone whose decimal mark is `mark`. The other mark groups thousands
 * where it stands between groups of three, and is otherwise taken as a decimal mark too, because
 * some keypads offer only one of them.
 */
export function fromTypedDecimal(typed: string, decimals: number, mark: '.' | ','): number | null {
  const text = typed.replace(/\s/g, '');
  const grouping = mark === '.' ? ',' : '.';
  const grouped = new RegExp(`^[1-9]\\d{0,2}([${grouping}]\\d{3})+([${mark}]\\d*)?$`).test(text);
  const ungrouped = grouped ? text.split(grouping).join('') : text;
  return fromDecimalText(ungrouped.replace(',', '.'), decimals);
}
