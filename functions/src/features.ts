import { approvals } from './approvals';
import { auth } from './auth';
import { budgets } from './budgets';
import { catalog } from './catalog';
import type { Feature } from './common/feature';
import { departments } from './departments';
import { emailsFor } from './emails';
import { files } from './files';
import { invoices } from './invoices';
import { jobsFor } from './jobs';
import { locations } from './locations';
import { orders } from './orders';
import { organisation } from './organisation';
import { payments } from './payments';
import { personalisation } from './personalisation';
import { reports } from './reports';
import { shipments } from './shipments';
import { spreadsheets } from './spreadsheets';
import { stock } from './stock';
import { templates } from './templates';
import { users } from './users';

const business: Feature[] = [
  approvals,
  auth,
  budgets,
  catalog,
  departments,
  files,
  invoices,
  locations,
  orders,
  organisation,
  payments,
  personalisation,
  reports,
  shipments,
  spreadsheets,
  stock,
  templates,
  users,
];
const withEmails = [...business, emailsFor(business)];

export const FEATURES: Feature[] = [...withEmails, jobsFor(withEmails)];
