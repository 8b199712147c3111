import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';
import type { DocumentKind, PickedFile } from '../../files';
import { adoptTemporaryFile, readTemporaryFile, sizeOf } from './temporaryFiles';

const isIos = Platform.OS === 'ios';
// Android gives this type to any file whose extension it does not know.
const UNKNOWN = 'application/octet-stream';

const TYPES: Record<DocumentKind, string[]> = {
  // A CSV file that came from Windows is often labelled as Excel or plain text.
  spreadsheet: [types.csv, types.xlsx, types.xls, types.plainText].flat(),
  pdf: [types.pdf],
  font: isIos
    ? ['public.font']
    : ['font/*', 'application/x-font-ttf', 'application/x-font-otf', UNKNOWN],
  iccProfile: isIos ? ['com.apple.colorsync-profile'] : ['application/vnd.iccprofile', UNKNOWN],
  image: [types.images],
};

async function copyIn(uri: string): Promise<string> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'picked' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error')
    throw new Error('That file could not be opened', { cause: copy.copyError });
  return adoptTemporaryFile(copy.localUri);
}

async function toPickedFile({ uri, name, size }: DocumentPickerResponse): Promise<PickedFile> {
  // iOS has made a copy already, and soon deletes it. Android copies only when asked to.
  let path = isIos ? await copyIn(uri) : undefined;
  const localPath = async (): Promise<string> => (path ??= await copyIn(uri));
  return {
    name: name ?? 'File',
    size: size ?? (await sizeOf(await localPath())),
    read: async () => readTemporaryFile(await localPath()),
  };
}

export async function pickDocument(kind: DocumentKind): Promise<PickedFile | null> {
  try {
    const [chosen] = await pick({ type: TYPES[kind] });
    return await toPickedFile(chosen);
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return null;
    throw error;
  }
}
