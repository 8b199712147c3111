import escape from 'lodash/escape';
import { inkOn } from '../../../domain/organisation/brandColours';
import type { Branding } from '../../../domain/organisation/organisation';
import type { EmailContent } from '../common/feature';

export const LOGO_CID = 'logo';

export function emailText(content: EmailContent, brand: Branding, url: string): string {
  return [
    content.subject,
    ...content.paragraphs,
    ...content.tables.map(rows => rows.map(([label, value]) => `${label}: ${value}`).join('\n')),
    ...(content.outsideLink ? [`${content.outsideLink.label}: ${content.outsideLink.url}`] : []),
    `${content.link.label}: ${url}`,
    brand.name,
  ].join('\n\n');
}

const asHtml = (text: string): string => escape(text).replace(/\r?\n/g, '<br>');

function tableHtml(rows: [string, string][]): string {
  const cell = 'padding:10px 0;border-top:1px solid #e6e3dc;vertical-align:top';
  const body = rows.map(
    ([label, value]) => `<tr>
      <td style="${cell};padding-right:16px;color:#566070">${asHtml(label)}</td>
      <td align="right" width="45%" style="${cell};font-weight:600">${asHtml(value)}</td>
    </tr>`,
  );
  return `<table width="100%" cellspacing="0" style="margin:0 0 20px">${body.join('')}</table>`;
}

/** Tables and inline styles, because that is what mail programs agree on. */
export function emailHtml(content: EmailContent, brand: Branding, url: string): string {
  const brandFill = `background:${escape(brand.primaryColor)};color:${inkOn(brand.primaryColor)}`;
  const logo = brand.logoUrl
    ? `<img src="cid:${LOGO_CID}" height="40" alt="" style="vertical-align:middle;margin-right:12px">`
    : '';
  const outsideLink = content.outsideLink
    ? `<p style="margin:0 0 20px"><a href="${escape(content.outsideLink.url)}" style="color:#141a24;font-weight:600">${escape(content.outsideLink.label)}</a></p>`
    : '';
  return `<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width,initial-scale=1">
  <title>${escape(content.subject)}</title>
</head>
<body style="margin:0;padding:24px 12px;background:#f7f6f2">
  <table role="presentation" align="center" width="100%" cellspacing="0" style="max-width:560px;background:#ffffff;border:1px solid #e6e3dc;border-top:6px solid ${escape(brand.primaryColor)};border-radius:14px;color:#141a24;word-break:break-word;font:15px/1.5 Inter,Helvetica,Arial,sans-serif">
    <tr><td style="padding:24px 28px 0;font-size:17px;font-weight:700">${logo}${escape(brand.name)}</td></tr>
    <tr><td style="padding:20px 28px 32px">
      <h1 style="margin:0 0 12px;font-size:22px;line-height:1.3">${escape(content.subject)}</h1>
      <div style="width:40px;margin:0 0 16px;border-top:3px solid ${escape(brand.accentColor)}"></div>
      ${content.paragraphs.map(text => `<p style="margin:0 0 16px">${asHtml(text)}</p>`).join('')}
      ${content.tables.map(tableHtml).join('')}
      ${outsideLink}
      <table role="presentation" cellspacing="0" cellpadding="0"><tr><td style="border-radius:14px;mso-padding-alt:14px 24px;${brandFill}">
        <a href="${escape(url)}" style="display:inline-block;padding:14px 24px;border-radius:14px;font-weight:600;text-decoration:none;${brandFill}">${escape(content.link.label)}</a>
      </td></tr></table>
    </td></tr>
  </table>
</body>
</html>`;
}
