/** A narrower grid gives the column of money to another item. */
export const ROOM_FOR_VALUES = 540;
export const STORE_WIDTH = 150;
export const VALUE_WIDTH = 92;
export const NARROWEST_COLUMN = 76;
export const WIDEST_COLUMN = 120;

/** The part of the grid that is in view. */
export interface ColumnWindow {
  first: number;
  count: number;
  width: number;
  showsValue: boolean;
}
