import sum from 'lodash/sum';
import { scaleHalfUp, type Amount } from './amounts';

/** Rounds the running sum rather than each part, so the parts add up exactly. */
export function apportion(amount: Amount, weights: number[]): Amount[] {
  const usable = weights.some(weight => weight > 0) ? weights : weights.map(() => 1);
  const whole = sum(usable);
  let [weighed, given] = [0, 0];
  return usable.map(weight => {
    weighed += weight;
    const part = scaleHalfUp(amount, weighed, whole) - given;
    given += part;
    return part;
  });
}
