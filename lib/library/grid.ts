/** Items from `first` up to, but not including, `end`. */
export interface Span {
  first: number;
  end: number;
}

export interface Grid {
  columns: number;
  rowHeight: number;
}

/** As many columns of about `idealWidth` as fill `width`, and at least two. */
export function fitColumns(width: number, idealWidth: number, gap: number) {
  const columns = Math.max(2, Math.round((width + gap) / (idealWidth + gap)));
  return { columns, cardWidth: Math.floor((width + gap) / columns - gap) };
}

/** The items that a window may show while its top edge is in `topRow`, and `spareRows` each way. */
export function spanInWindow(
  { columns, rowHeight }: Grid,
  topRow: number,
  windowHeight: number,
  spareRows = 0
): Span {
  const rows = Math.ceil(windowHeight / rowHeight) + 1;
  return {
    first: Math.max(0, topRow - spareRows) * columns,
    end: (topRow + rows + spareRows) * columns,
  };
}
