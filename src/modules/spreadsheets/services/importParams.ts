import { importRequestSchema, type ImportRequest } from '../../../../domain/spreadsheets/imports';

/** The import screen's address holds the file and every choice made, so a reload loses nothing. */
export type ImportParams = Partial<Record<keyof ImportRequest | 'importId', string>> & {
  kind: string;
};

/** Names every parameter, so that setting these clears any that were there. */
export function importParamsOf(request: Partial<ImportRequest> & { kind: string }): ImportParams {
  return {
    kind: request.kind,
    importId: undefined,
    fileId: request.fileId,
    encoding: request.encoding ?? undefined,
    worksheet: request.worksheet ?? undefined,
    decimalMark: request.decimalMark ?? undefined,
    match: request.match?.map(key => key ?? '-').join(','),
  };
}

/** Undefined until a file has been chosen. */
export function importRequestIn({ match, ...params }: ImportParams): ImportRequest | undefined {
  const keys = match?.split(',').map(key => (key === '-' ? null : key));
  return importRequestSchema.safeParse({ ...params, match: keys }).data;
}
