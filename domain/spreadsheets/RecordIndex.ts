import { fold } from '../records';
import type { CellType } from './cellTypes';
import { unreadable } from './numbers';

export const withoutZeros = (code: string): string => code.replace(/^0+(?=\d+$)/, '');

/** A tablet's keyboard curls the apostrophes that a spreadsheet leaves straight. */
const plainName = (text: string): string =>
  fold(text).replace(/[‘’]/g, "'").replace(/[“”]/g, '"').replace(/[–—]/g, '-');

/** Finds records by what people call them in a spreadsheet. */
export class RecordIndex<T extends { id: string }> {
  private readonly byId = new Map<string, T>();
  private readonly byCode = new Map<string, T>();
  private readonly byBareCode = new Map<string, T>();
  /** Null for a name that several share. */
  private readonly byName = new Map<string, T | null>();

  constructor(
    records: T[],
    private readonly codeOf: (record: T) => string,
    nameOf = codeOf,
  ) {
    for (const record of records) {
      const code = fold(codeOf(record));
      this.byId.set(record.id, record);
      this.byCode.set(code, record);
      this.byBareCode.set(withoutZeros(code), record);
      const name = plainName(nameOf(record));
      this.byName.set(name, this.byName.has(name) ? null : record);
    }
  }

  withId(id: string | null): T | undefined {
    return id === null ? undefined : this.byId.get(id);
  }

  /** By its code, or by a name that only it has. */
  find(text: string): T | undefined {
    return this.byCode.get(fold(text)) ?? this.byName.get(plainName(text)) ?? undefined;
  }

  isShared(name: string): boolean {
    return this.byName.get(plainName(name)) === null;
  }

  /** A code that differs only in leading zeros, which spreadsheets drop unasked. */
  codeLike(text: string): string | undefined {
    const record = this.byBareCode.get(withoutZeros(text));
    return record && this.codeOf(record);
  }

  /** A cell that names one of the records, or none. `what` is "department". */
  reference(what: string): CellType<string | null> {
    return {
      blank: null,
      write: id => {
        const record = this.withId(id);
        return record ? this.codeOf(record) : null;
      },
      read: cell => {
        const record = this.find(cell.text);
        if (record) return record.id;
        if (this.isShared(cell.text)) throw unreadable(cell, `names several ${what}s`);
        const like = this.codeLike(cell.text);
        const advice = like ? `Did you mean “${like}”?` : `Add the ${what} first`;
        throw unreadable(cell, `matches no ${what}. ${advice}`);
      },
    };
  }
}
