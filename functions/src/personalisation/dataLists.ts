import type { CollectionReference } from 'firebase-admin/firestore';
import { invalidField } from '../../../domain/calls/refusal';
import type {
  exportDataListCall,
  outlineListCall,
  saveDataListCall,
} from '../../../domain/personalisation/contracts';
import type { DataList } from '../../../domain/personalisation/dataList';
import { columnsOf, type Sheet, type SheetSource } from '../../../domain/spreadsheets/sheet';
import { countOf } from '../../../domain/words';
import { found } from '../common/documents';
import { readForUniqueEdit, writeEdit, type Described } from '../common/edits';
import type { Call, Handler } from '../common/feature';
import type { OrgStore } from '../common/orgStore';
import { fileRef, keepFile, releaseFile } from '../files/fileStore';
import { UNUSED_FILE_LIFE } from '../files/upload';
import { readSheet } from '../spreadsheets/readSheet';
import { storeTable } from '../spreadsheets/storeTable';
import { readJson, storeJson } from './personalFiles';

type ListRows = Pick<DataList, 'fileId' | 'fileName' | 'columns' | 'rowCount'>;

export function dataListsOf(org: OrgStore): CollectionReference<DataList> {
  return org.collection('dataLists');
}

/** A row whose cells have slipped could name the wrong store, and so reach the wrong people. */
async function readSoundSheet(call: Call, source: SheetSource): Promise<Sheet> {
  const sheet = await readSheet(call, source);
  const unsound = sheet.rows.find(row => row.problem);
  if (unsound) throw invalidField('sheet', `Row ${unsound.number}: ${unsound.problem}`);
  return sheet;
}

async function storeRows(call: Call, source: SheetSource): Promise<ListRows> {
  const sheet = await readSoundSheet(call, source);
  const { fileName } = sheet;
  const file = { name: fileName, access: 'admins', lifeMs: UNUSED_FILE_LIFE } as const;
  const fileId = await storeJson(call, file, sheet);
  return { fileId, fileName, columns: columnsOf(sheet), rowCount: sheet.rows.length };
}

function describe(list: DataList): Described {
  return {
    Name: list.name,
    Rows: `${countOf(list.rowCount, 'row')} from ${list.fileName}`,
    'Store code column': list.columns[list.storeCodeColumn ?? -1]?.heading ?? '',
    Status: list.active ? 'Active' : 'Archived',
  };
}

export const outlineList: Handler<typeof outlineListCall> = async (call, input) => {
  const sheet = await readSoundSheet(call, input.sheet);
  return { name: sheet.fileName, columns: columnsOf(sheet), rowCount: sheet.rows.length };
};

export const saveDataList: Handler<typeof saveDataListCall> = async (call, input) => {
  const { target, sheet, ...settings } = input;
  const rows = sheet && (await storeRows(call, sheet));
  return call.commit(async work => {
    const lists = dataListsOf(work.org);
    const before = await readForUniqueEdit(work, lists, target, {
      what: 'list',
      field: 'name',
      label: 'name',
      value: settings.name,
    });
    if ((settings.storeCodeColumn ?? 0) >= ((rows ?? before)?.columns.length ?? 0)) {
      throw invalidField('storeCodeColumn', 'Choose one of the list’s columns');
    }
    if (rows) keepFile(work, found(await work.tx.get(fileRef(work.org, rows.fileId)), 'file'));
    if (rows && before) releaseFile(work, before.fileId);
    const fields = { ...settings, ...rows };
    const edit = { kind: 'dataList', before, fields, describe };
    return { id: writeEdit(work, lists, { ...edit, labels: [settings.name] }).id };
  });
};

export const exportDataList: Handler<typeof exportDataListCall> = async (call, input) => {
  const { name, fileId } = found(await dataListsOf(call.org).doc(input.listId).get(), 'list');
  const { headings, rows } = await readJson<Sheet>(call, fileId);
  return storeTable(call, { name, headings, rows: rows.map(row => row.cells) }, input.format);
};
