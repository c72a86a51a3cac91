import type { Box } from '@/contract/bodies';
import { boxesOverlap } from '@/lib/ink/box';
import { PAGE_HEIGHT, PAGE_WIDTH } from '@/lib/ink/page';

const CELL = 48;
const COLUMNS = Math.ceil(PAGE_WIDTH / CELL);
const ROWS = Math.ceil(PAGE_HEIGHT / CELL);

const cellAt = (at: number, cells: number) => Math.max(0, Math.min(cells - 1, (at / CELL) | 0));

/** Finds things by their place on the page, without looking at all of them. */
export class Grid<T> {
  private readonly cells: Map<T, Box>[] = [];

  /** An item that has grown may be added again. */
  add(item: T, box: Box) {
    for (const cell of this.cellsUnder(box)) cell.set(item, box);
  }

  touching(box: Box): Set<T> {
    const found = new Set<T>();
    for (const cell of this.cellsUnder(box)) {
      cell.forEach((other, item) => {
        if (boxesOverlap(box, other)) found.add(item);
      });
    }
    return found;
  }

  private cellsUnder({ x, y, w, h }: Box) {
    const cells = [];
    const left = cellAt(x, COLUMNS);
    const right = cellAt(x + w, COLUMNS);
    const bottom = cellAt(y + h, ROWS);
    for (let row = cellAt(y, ROWS); row <= bottom; row++) {
      for (let at = row * COLUMNS + left; at <= row * COLUMNS + right; at++) {
        this.cells[at] ??= new Map();
        cells.push(this.cells[at]);
      }
    }
    return cells;
  }
}
