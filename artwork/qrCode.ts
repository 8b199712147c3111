import { encodeQR } from 'qr';
import type { TemplateElement } from '../domain/templates/element';
import { rectangle } from './paths';
import type { Box, PathStep } from './types';
import { fillWording, type PrintedValues } from './values';

export function qrText(
  { content }: Extract<TemplateElement, { type: 'qr' }>,
  values: PrintedValues,
): string {
  if (content.kind === 'link') {
    // A field that opens the link is the address itself; elsewhere it is one part of it.
    return fillWording(content.url, values, (value, offset) =>
      offset === 0 ? value : encodeURIComponent(value),
    );
  }
  const { name, organisation, title, phone, email, url } = content;
  const lines = Object.entries({
    N: name,
    FN: name,
    ORG: organisation,
    TITLE: title,
    TEL: phone,
    EMAIL: email,
    URL: url,
  }).flatMap(([property, wording]) => {
    const value = fillWording(wording, values)
      .replace(/[\\,;]/g, '\\$&')
      .replace(/\n/g, '\\n');
    return value ? [`${property}:${value}`] : [];
  });
  return lines.length > 0 ? ['BEGIN:VCARD', 'VERSION:3.0', ...lines, 'END:VCARD'].join('\r\n') : '';
}

export function qrCode(text: string, box: Box): { steps: PathStep[]; moduleSize: number } {
  const rows = encodeQR(text, 'raw', { border: 4 });
  const side = Math.min(box.width, box.height) / rows.length;
  const steps = rows.flatMap((row, down) =>
    row.flatMap((dark, across) =>
      dark && !row[across - 1]
        ? rectangle({
            x: box.x + across * side,
            y: box.y + down * side,
            width: (row.indexOf(false, across) - across) * side,
            height: side,
          })
        : [],
    ),
  );
  return { steps, moduleSize: side };
}
