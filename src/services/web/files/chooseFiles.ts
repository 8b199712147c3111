import type { DocumentKind, PickedFile } from '../../files';

const ACCEPTED: Record<DocumentKind, string> = {
  spreadsheet: '.csv,.tsv,.txt,.xlsx,text/csv,text/comma-separated-values',
  pdf: '.pdf,application/pdf',
  font: '.ttf,.otf',
  iccProfile: '.icc,.icm',
  image: 'image/*,.heic,.heif,.svg',
};

function toPickedFile(file: File): PickedFile {
  return {
    name: file.name,
    size: file.size,
    read: async () => new Uint8Array(await file.arrayBuffer()),
  };
}

export function chooseFiles(kind: DocumentKind, multiple = false): Promise<PickedFile[]> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = ACCEPTED[kind];
  input.multiple = multiple;
  input.hidden = true;

  return new Promise(resolve => {
    const finish = (): void => {
      resolve(Array.from(input.files ?? [], toPickedFile));
      input.remove();
    };
    input.addEventListener('change', finish);
    input.addEventListener('cancel', finish);
    // Safari can lose the events of an input that is not in the page.
    document.body.append(input);
    input.click();
  });
}
