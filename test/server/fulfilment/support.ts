import { mkdir, writeFile } from 'node:fs/promises';
import { startPaperworkCall, type Paper } from '../../../domain/fulfilment/contracts';
import { addShipmentCall } from '../../../domain/shipments/contracts';
import { readFile } from '../../../functions/src/files/fileStore';
import type { Company } from '../../support/company';
import { pdfText } from '../../support/pdfReader';
import { runImport as runJob } from '../../support/spreadsheets';

export const ship = (company: Company, orderId: string, more = {}) =>
  company.call(company.admin, addShipmentCall, {
    orderId,
    locationId: 'harbour',
    carrier: 'UPS',
    trackingNumber: '1Z999AA10123456784',
    quantities: null,
    ...more,
  });

export async function inProduction(company: Company, wanted, more = {}) {
  const { orderId } = await company.submit(company.rep, wanted, more);
  return company.advance(orderId, 'inProduction');
}

/** Each page's text, on one line. */
export async function pagesOf(company: Company, { fileId }: { fileId: string }): Promise<string[]> {
  const { file, bytes } = await readFile(company.context, fileId);
  const folder = process.env.SCREENSHOTS;
  if (folder)
    await mkdir(folder, { recursive: true }).then(() => writeFile(`${folder}/${file.name}`, bytes));
  return (await pdfText(bytes)).map(text => text.replace(/\s+/g, ' '));
}

/** The pages of each file that the paper comes in. */
export async function print(
  company: Company,
  paper: Paper,
  orderIds: string[],
): Promise<string[][]> {
  const { jobId } = await company.call(company.admin, startPaperworkCall, { paper, orderIds });
  await runJob(company, jobId);
  const job: any = (await company.org.jobs.doc(jobId).get()).data();
  return Promise.all(job.state.files.map(file => pagesOf(company, file)));
}
