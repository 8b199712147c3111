import { formatAmount } from '../../../domain/money/format';
import type { Organisation } from '../../../domain/organisation/organisation';
import { PAYMENT_METHOD_NAMES } from '../../../domain/payments/paymentMethod';
import { changesBetween, type Described } from '../common/edits';
import type { Work } from '../common/work';

function describe(organisation: Organisation, logoName: string): Described {
  const { currency, freeShippingOver, allowedPayments } = organisation;
  return {
    Name: organisation.name,
    Logo: organisation.logoUrl ? logoName : '',
    'Primary colour': organisation.primaryColor,
    'Accent colour': organisation.accentColor,
    Currency: currency,
    'Time zone': organisation.timeZone,
    'Shipping fee': formatAmount(organisation.shippingFee, currency),
    'Free shipping from': freeShippingOver === null ? '' : formatAmount(freeShippingOver, currency),
    'Allowed payments': allowedPayments.map(method => PAYMENT_METHOD_NAMES[method]).join(', '),
  };
}

export function recordOrganisation(
  work: Work,
  before: Organisation | null,
  after: Organisation,
): void {
  const earlierLogo = 'Earlier image';
  const logo = before?.logoUrl === after.logoUrl ? earlierLogo : 'New image';
  work.record({
    type: before ? 'organisation.changed' : 'organisation.created',
    title: before ? 'Changed' : 'Created',
    subject: { kind: 'organisation', id: after.id, name: after.name },
    changes: changesBetween(before && describe(before, earlierLogo), describe(after, logo)),
  });
}
