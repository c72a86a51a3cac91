import fc from 'fast-check';
import { fitColumns, spanInWindow } from '@/lib/library/grid';

test.each([
  [960, 24, 4, 222],
  [1302, 24, 5, 241],
  [358, 16, 2, 171],
  [288, 16, 2, 136],
])('%d points with gaps of %d hold %d cards of %d', (width, gap, columns, cardWidth) => {
  expect(fitColumns(width, 222, gap)).toEqual({ columns, cardWidth });
});

test('every row that a window touches is in its span', () => {
  const between = (min, max) => fc.integer({ min, max });
  const grids = fc.record({ columns: between(2, 9), rowHeight: between(200, 600) });
  fc.assert(
    fc.property(grids, fc.nat(200_000), between(300, 2200), (grid, scrolled, height) => {
      const rowAt = (y) => Math.floor(y / grid.rowHeight);
      const { first, end } = spanInWindow(grid, rowAt(scrolled), height);
      expect(first).toBe(rowAt(scrolled) * grid.columns);
      expect(end).toBeGreaterThanOrEqual((rowAt(scrolled + height) + 1) * grid.columns);
    }),
    { seed: 3 }
  );
});
