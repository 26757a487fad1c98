import type { Labeller } from '../../engine/sheet/display/labels';
import type { SheetLook } from './sheetLook';

export interface RowProps<Row> {
  row: Row;
  label: Labeller;
  /** What a screen reader says for the row. */
  spoken: string;
  tick: number;
  look: SheetLook;
}
