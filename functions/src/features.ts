import { approvals } from './approvals';
import { auth } from './auth';
import { budgets } from './budgets';
import { campaigns } from './campaigns';
import { catalog } from './catalog';
import type { Feature } from './common/feature';
import { deliveries } from './deliveries';
import { departments } from './departments';
import { emailsFor } from './emails';
import { files } from './files';
import { fulfilment } from './fulfilment';
import { invoices } from './invoices';
import { jobsFor } from './jobs';
import { locations } from './locations';
import { orders } from './orders';
import { organisation } from './organisation';
import { payments } from './payments';
import { personalisation } from './personalisation';
import { reports } from './reports';
import { rollout } from './rollout';
import { shipments } from './shipments';
import { spreadsheets } from './spreadsheets';
import { stock } from './stock';
import { templates } from './templates';
import { users } from './users';

const business: Feature[] = [
  approvals,
  auth,
  budgets,
  campaigns,
  catalog,
  deliveries,
  departments,
  files,
  fulfilment,
  invoices,
  locations,
  orders,
  organisation,
  payments,
  personalisation,
  reports,
  rollout,
  shipments,
  spreadsheets,
  stock,
  templates,
  users,
];
const withEmails = [...business, emailsFor(business)];

export const FEATURES: Feature[] = [...withEmails, jobsFor(withEmails)];
