import type { Editable } from '../records';
import type { SheetColumn } from '../spreadsheets/sheet';

/** Rows that admins keep for templates to be ordered from. */
export interface DataList extends Editable {
  name: string;
  /** Holds its `Sheet` as JSON. */
  fileId: string;
  fileName: string;
  columns: SheetColumn[];
  rowCount: number;
  /** With one, a row is only for those who may read the location whose store code it holds. */
  storeCodeColumn: number | null;
  /** False once archived. */
  active: boolean;
}
