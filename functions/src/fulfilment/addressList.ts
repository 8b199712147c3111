import max from 'lodash/max';
import range from 'lodash/range';
import sumBy from 'lodash/sumBy';
import { Refusal } from '../../../domain/calls/refusal';
import type { addressListCall } from '../../../domain/fulfilment/contracts';
import { LIMITS } from '../../../domain/limits';
import { formatCount } from '../../../domain/words';
import type { Handler } from '../common/feature';
import { storeTable } from '../spreadsheets/storeTable';
import { readOpenSlips, requireOpenOrders } from './openWork';

export const addressList: Handler<typeof addressListCall> = async (call, { orderIds, format }) => {
  const orders = await requireOpenOrders(call, orderIds);
  if (sumBy(orders, order => order.locationIds.length) > LIMITS.importRows) {
    throw new Refusal(
      'overLimit',
      `A list holds at most ${formatCount(LIMITS.importRows)} addresses`,
    );
  }
  const slips = await readOpenSlips(call, orders);
  const lines = range(max(slips.map(slip => slip.destination.address.addressLines.length)) ?? 0);
  const headings = [
    'Slip number',
    'Store code',
    'Name',
    'Attention',
    ...lines.map(at => `Address ${at + 1}`),
    'Carrier',
    'Tracking number',
  ];
  const rows = slips.map(({ number, order, destination: { address } }) => [
    number,
    address.storeCode,
    address.name,
    order.campaign ? null : order.userName,
    ...lines.map(at => address.addressLines[at] ?? null),
    null,
    null,
  ]);
  return storeTable(call, { name: 'Addresses', headings, rows }, format);
};
