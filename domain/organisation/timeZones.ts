import moment from 'moment-timezone';
import sortBy from 'lodash/sortBy';
import type { Instant } from '../records';

/** The zones that are named after a place, without the database's old aliases such as `EST`. */
export function placeTimeZones(): string[] {
  const places =
    /^(Africa|America|Antarctica|Asia|Atlantic|Australia|Europe|Indian|Pacific)\/|^UTC$/;
  return sortBy(
    moment.tz.names().filter(name => places.test(name)),
    timeZoneLabel,
  );
}

/** "New York, America". */
export function timeZoneLabel(timeZone: string): string {
  return timeZone.replace(/_/g, ' ').split('/').reverse().join(', ');
}

export function utcOffsetLabel(timeZone: string, at: Instant): string {
  return moment.tz(at, timeZone).format('[UTC]Z');
}
