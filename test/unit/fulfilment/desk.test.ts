import fc from 'fast-check';
import { expect, test } from 'vitest';
import { mostUrgentFirst } from '../../../domain/fulfilment/queues';
import { readSlipNumber, slipNumberOf } from '../../../domain/fulfilment/slipNumber';
import { trackingPageOf } from '../../../domain/shipments/carriers';

test('a slip’s number reads back, in either case', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1001, max: 99_999_999 }),
      fc.nat(4_999),
      fc.boolean(),
      (number, index, ofCampaign) => {
        const order = {
          number: String(number),
          campaign: ofCampaign ? { id: 'c', name: 'Spring' } : null,
        };
        expect(readSlipNumber(` ${slipNumberOf(order, index).toLowerCase()}\n`)).toEqual({
          orderNumber: order.number,
          position: ofCampaign ? index + 1 : null,
        });
      },
    ),
  );
  expect(['', 'poster', '1042-S', '794644790132'].map(readSlipNumber)).toEqual([
    null,
    null,
    null,
    null,
  ]);
});

test('an order without a date is not kept waiting by those with one', () => {
  const orders: any = [
    { number: 'far', neededBy: '2030-03-01', day: '2030-01-01', createdAt: 1 },
    { number: 'newer', neededBy: null, day: '2030-01-02', createdAt: 3 },
    { number: 'older', neededBy: null, day: '2030-01-02', createdAt: 2 },
    { number: 'soon', neededBy: '2030-01-06', day: '2030-01-05', createdAt: 4 },
  ];
  expect(mostUrgentFirst(orders).map(order => order.number)).toEqual([
    'soon',
    'older',
    'newer',
    'far',
  ]);
});

test('only a known carrier and a plain number make a link', () => {
  const url = (carrier: string, trackingNumber: string) =>
    trackingPageOf({ carrier, trackingNumber })?.url;
  expect(url('ups ground', '1z 999 aa1')).toBe('https://www.ups.com/track?tracknum=1Z999AA1');
  expect(url('Upstate Couriers', '123')).toBeUndefined();
  expect(url('UPS', '1&next=//example.com')).toBeUndefined();
});
