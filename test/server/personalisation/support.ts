import { downloadPartCall } from '../../../domain/files/contracts';
import { readFile } from '../../../functions/src/files/fileStore';
import { inProcessCompany } from '../../support/inProcess';
import { pdfText } from '../../support/pdfReader';
import { addCard } from '../../support/personalised';

export async function companyWithCard(options = {}, item = {}) {
  const company = await inProcessCompany(options);
  const card = await addCard(company, item);
  const textOf = async (fileId: string) => pdfText((await readFile(company.context, fileId)).bytes);
  const printFilesOf = async (orderId: string) =>
    (await company.all('printFiles')).filter(file => file.orderId === orderId);

  return Object.assign(company, {
    card,
    textOf,
    printFilesOf,
    /** The text of each page of the order's first print file. */
    async printed(orderId: string): Promise<string[]> {
      const [{ parts }] = await printFilesOf(orderId);
      return (await Promise.all(parts.map(part => textOf(part.fileId)))).flat();
    },
    canDownload: (user, fileId: string, orderId: string | null = null) =>
      company.call(user, downloadPartCall, { fileId, part: 0, orderId }).then(
        () => true,
        error => (error.code === 'noAccess' ? false : Promise.reject(error)),
      ),
  });
}
