import { approvals } from './approvals';
import type { Feature } from './common/feature';
import { emailsFor } from './emails';
import { files } from './files';
import { jobsFor } from './jobs';
import { orders } from './orders';
import { shipments } from './shipments';
import { stock } from './stock';

const business: Feature[] = [approvals, files, orders, shipments, stock];
const withEmails = [...business, emailsFor(business)];

export const FEATURES: Feature[] = [...withEmails, jobsFor(withEmails)];
