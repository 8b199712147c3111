import * as z from 'zod';
import { dayField, idField, optionalNameField } from '../../../../domain/fields';
import {
  presetRange,
  PRESETS,
  rangeProblem,
  type DayRange,
} from '../../../../domain/reports/range';
import { DIMENSIONS } from '../../../../domain/reports/totals';
import { MEASURES } from '../../../../domain/reports/usage';
import type { Day } from '../../../../domain/time/calendar';

export const USUAL_PRESET = 'last30';

export const VIEW_NAMES = {
  usage: 'Usage',
  tracking: 'Tracking',
  budgets: 'Budgets',
  stock: 'Stock',
  activity: 'Activity',
};
export const GROUP_NAMES = { department: 'By department', location: 'By location' };
export const TRACKED_NAMES = {
  orders: 'Orders',
  shipments: 'Shipments',
  open: 'Open now',
  late: 'Late now',
};
export const SHELF_NAMES = { all: 'Stocked', short: 'Running out', unordered: 'Nobody orders' };
export const FEED_NAMES = {
  all: 'Everything',
  orders: 'Orders',
  decisions: 'Decisions',
  shipments: 'Shipments',
  alerts: 'Alerts',
};

function oneOfNamed<Key extends string>(
  names: Record<Key, string>,
  usual: NoInfer<Key>,
): z.ZodType<Key> {
  return z.enum(Object.keys(names) as Key[]).catch(usual as never);
}

const rangeChoiceSchema = z.object({
  preset: z.enum(PRESETS).optional().catch(undefined),
  from: dayField.optional().catch(undefined),
  to: dayField.optional().catch(undefined),
});
export type RangeChoice = z.infer<typeof rangeChoiceSchema>;

/** These come from the screen's address, so whatever is not valid there is ignored. */
export const reportParamsSchema = rangeChoiceSchema.extend({
  view: oneOfNamed(VIEW_NAMES, 'usage'),
  measure: z.enum(MEASURES).catch('spend'),
  by: z.enum(DIMENSIONS).catch('item'),
  group: oneOfNamed(GROUP_NAMES, 'department'),
  tracked: oneOfNamed(TRACKED_NAMES, 'orders'),
  shelf: oneOfNamed(SHELF_NAMES, 'all'),
  feed: oneOfNamed(FEED_NAMES, 'all'),
});
export type ReportParams = z.infer<typeof reportParamsSchema>;

export const ordersBehindSchema = rangeChoiceSchema.extend({
  by: z.enum(DIMENSIONS).optional().catch(undefined),
  id: idField.optional().catch(undefined),
  name: optionalNameField.optional().catch(undefined),
});
export type OrdersBehindParams = z.infer<typeof ordersBehindSchema>;

/** What each view of the Reports screen is given. */
export type ViewProps = ReportParams & { range: DayRange };

/** Chosen dates stay put, and a preset moves on with the days. */
export function rangeOf({ preset, from, to }: RangeChoice, today: Day): DayRange {
  if (from && to && !rangeProblem({ from, to })) return { from, to };
  return presetRange(preset ?? USUAL_PRESET, today);
}
