import clamp from 'lodash/clamp';
import { space } from '../../../../theme';

/** A narrower grid gives the column of money to another item. */
const ROOM_FOR_VALUES = 540;

// These grow with the text.
const STORE_WIDTH = 150;
const VALUE_WIDTH = 92;
const NARROWEST_COLUMN = 76;
const WIDEST_COLUMN = 120;

interface ColumnFit {
  count: number;
  width: number;
  /** 0 where the column of money is left out. */
  valueWidth: number;
}

/** The part of the grid that is in view. */
export interface ColumnWindow extends ColumnFit {
  first: number;
}

export function fitColumns(gridWidth: number, columns: number, textScale: number): ColumnFit {
  const valueWidth = gridWidth >= ROOM_FOR_VALUES ? VALUE_WIDTH * textScale : 0;
  const room = (gridWidth - 2 * space.sm - valueWidth) / textScale - STORE_WIDTH;
  const count = Math.max(Math.min(Math.floor(room / NARROWEST_COLUMN), columns), 1);
  const width = clamp(Math.floor(room / count), NARROWEST_COLUMN, WIDEST_COLUMN) * textScale;
  return { count, width, valueWidth };
}
