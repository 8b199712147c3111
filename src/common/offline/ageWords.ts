import { DAY, HOUR, MINUTE } from '../../../domain/time/durations';
import { countOf } from '../../../domain/words';

const UNITS = [
  ['day', DAY],
  ['hour', HOUR],
  ['minute', MINUTE],
] as const;

export function ageWords(milliseconds: number): string {
  const unit = UNITS.find(([, length]) => milliseconds >= length);
  return unit ? `${countOf(Math.floor(milliseconds / unit[1]), unit[0])} ago` : 'just now';
}
