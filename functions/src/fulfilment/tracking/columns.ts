import { Refusal } from '../../../../domain/calls/refusal';
import { LIMITS } from '../../../../domain/limits';
import type { Tracking } from '../../../../domain/orders/order';
import { inferCarrier } from '../../../../domain/shipments/carriers';
import type { ImportColumn } from '../../../../domain/spreadsheets/imports';
import type { MatchedRow } from '../../spreadsheets/importing/importKind';

type Key = 'slip' | 'trackingNumber' | 'carrier' | 'storeCode' | 'service' | 'voided';

export const TRACKING_COLUMNS: (ImportColumn & { key: Key })[] = [
  {
    key: 'slip',
    label: 'Slip number',
    aliases: [
      'Packing slip',
      'Order number',
      'Order no',
      'Order',
      'Reference',
      'Reference number',
      'Reference 1',
      'Reference number 1',
      'Package reference 1',
      'Package reference no 1',
      'Customer reference',
      'Customer ref',
      'Shipper reference',
      'Shipment reference',
      'Your reference',
      'Ref',
    ],
    required: true,
    hint: 'The number above the slip’s barcode: 1042, or 1042-S17 for a store in a campaign',
    example: '1042',
  },
  {
    key: 'trackingNumber',
    label: 'Tracking number',
    aliases: [
      'Tracking',
      'Tracking no',
      'Tracking ID',
      'Package tracking number',
      'Master tracking number',
      'Waybill',
      'Waybill number',
      'AWB',
      'Consignment number',
      'Parcel number',
    ],
    required: true,
    hint: 'Keep this column as text, since spreadsheets round long numbers',
    example: '1Z999AA10123456784',
  },
  {
    key: 'carrier',
    label: 'Carrier',
    aliases: ['Carrier name', 'Courier'],
    hint: 'Needed unless the tracking number or the service shows whose it is',
    example: 'UPS',
  },
  {
    key: 'storeCode',
    label: 'Store code',
    aliases: ['Store number', 'Store no'],
    hint: 'Names the store where a campaign’s row has only the order number',
  },
  { key: 'service', label: 'Service', aliases: ['Service type'], hint: 'Such as FedEx Ground' },
  {
    key: 'voided',
    label: 'Voided',
    aliases: ['Void', 'Void indicator'],
    hint: 'Yes for a label that was cancelled, which is then passed over',
  },
];

export function textIn({ cells }: MatchedRow, key: Key): string {
  return cells.get(key)?.text ?? '';
}

export function isVoided(row: MatchedRow): boolean {
  return /^(y|yes|true|1|void|voided)$/i.test(textIn(row, 'voided'));
}

/** A spreadsheet keeps 15 digits of a number, and saves one of 12 or more to CSV as 9.4E+21. */
function wasRounded({ cells }: MatchedRow): boolean {
  const { text = '', decimalMark } = cells.get('trackingNumber') ?? {};
  return /^\d([.,]\d+)?E\+\d+$/i.test(text) || (decimalMark === '.' && /^\d{15}0+$/.test(text));
}

export function trackingIn(row: MatchedRow): Tracking {
  const trackingNumber = textIn(row, 'trackingNumber');
  if (wasRounded(row)) {
    throw new Refusal(
      'invalid',
      `A spreadsheet has rounded this tracking number to ${trackingNumber}. Use the carrier’s file as it came, or keep the column as text`,
    );
  }
  const carrier = textIn(row, 'carrier') || inferCarrier(trackingNumber, textIn(row, 'service'));
  if (!carrier)
    throw new Refusal(
      'invalid',
      'This number does not show its carrier. Name it in a Carrier column',
    );
  if (Math.max(carrier.length, trackingNumber.length) > LIMITS.nameLength) {
    throw new Refusal(
      'overLimit',
      `A carrier or tracking number has at most ${LIMITS.nameLength} characters`,
    );
  }
  return { carrier, trackingNumber };
}
