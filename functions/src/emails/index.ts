import type { Feature } from '../common/feature';
import { emailJob } from './sendEmail';

/** Sends the emails that the given features write. */
export function emailsFor(features: Feature[]): Feature {
  const writers = features.reduce<object>((all, feature) => ({ ...all, ...feature.emails }), {});
  return { jobs: [emailJob(writers)] };
}
