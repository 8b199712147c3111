import { resendEmailCall } from '../../../domain/emails/emailLog';
import { serve, type Feature } from '../common/feature';
import { resendEmail } from './resendEmail';
import { emailJob } from './sendEmail';

/** Sends the emails that the given features write. */
export function emailsFor(features: Feature[]): Feature {
  const writers = features.reduce<object>((all, feature) => ({ ...all, ...feature.emails }), {});
  return { useCases: [serve(resendEmailCall, resendEmail)], jobs: [emailJob(writers)] };
}
