import type { Tracking } from '../orders/order';
import { fold } from '../records';

interface Carrier {
  name: string;
  /** Matches the folded start of what people write, such as "UPS Ground". */
  written: RegExp;
  /** The tracking number follows it. */
  page: string;
  /** A shape of tracking number that no other carrier uses. */
  ownNumbers?: RegExp;
}

const CARRIERS: Carrier[] = [
  {
    name: 'UPS',
    written: /^(ups|united parcel)\b/,
    page: 'https://www.ups.com/track?tracknum=',
    ownNumbers: /^1Z[A-Z\d]{16}$/,
  },
  {
    name: 'FedEx',
    written: /^(fed ?ex|federal express)\b/,
    page: 'https://www.fedex.com/fedextrack/?trknbr=',
  },
  {
    name: 'USPS',
    written: /^(usps|(us|united states) postal)\b/,
    page: 'https://tools.usps.com/go/TrackConfirmAction?tLabels=',
    ownNumbers: /^9[2-5]\d{20}$/,
  },
  {
    name: 'DHL',
    written: /^dhl\b/,
    page: 'https://www.dhl.com/global-en/home/tracking.html?submit=1&tracking-id=',
    ownNumbers: /^JJD\d{10,}$/,
  },
  {
    name: 'Royal Mail',
    written: /^royal ?mail\b/,
    page: 'https://www.royalmail.com/track-your-item#/tracking-results/',
  },
  { name: 'DPD', written: /^dpd\b/, page: 'https://tracking.dpd.de/status/en_US/parcel/' },
  { name: 'GLS', written: /^gls\b/, page: 'https://gls-group.eu/EU/en/parcel-tracking?match=' },
  {
    name: 'Canada Post',
    written: /^(canada post|postes canada)\b/,
    page: 'https://www.canadapost-postescanada.ca/track-reperage/en#/search?searchFor=',
  },
  {
    name: 'Australia Post',
    written: /^(australia post|auspost)\b/,
    page: 'https://auspost.com.au/mypost/track/details/',
  },
];

/** Labels print tracking numbers in groups, which carriers' pages do not take. */
export function plainTrackingNumber(trackingNumber: string): string {
  return trackingNumber.replace(/\s/g, '').toUpperCase();
}

function carrierCalled(name: string): Carrier | undefined {
  return CARRIERS.find(({ written }) => written.test(fold(name)));
}

/** Null for a carrier whose page is not known. */
export function trackingPageOf(tracking: Tracking): { label: string; url: string } | null {
  const carrier = carrierCalled(tracking.carrier);
  const number = plainTrackingNumber(tracking.trackingNumber);
  if (!carrier || !/^[A-Z\d-]+$/.test(number)) return null;
  return { label: `Track with ${carrier.name}`, url: carrier.page + number };
}

/** A carrier's own spreadsheet seldom names it, but a service or a number's shape may. */
export function inferCarrier(trackingNumber: string, service: string): string | undefined {
  const number = plainTrackingNumber(trackingNumber);
  return (carrierCalled(service) ?? CARRIERS.find(({ ownNumbers }) => ownNumbers?.test(number)))
    ?.name;
}
