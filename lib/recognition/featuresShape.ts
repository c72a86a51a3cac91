// The bundled network was trained on these numbers. Changing one means training it again.

/** A picture is stored by column, then row, then plane. */
export const ROWS = 24;
/** Eight directions of travel, then dots, then the ends of strokes. */
export const PLANES = 10;

/** The network gives one probability for each class at every step along the line. */
export const COLUMNS_PER_STEP = 3;
export const VALUES_PER_STEP = COLUMNS_PER_STEP * ROWS * PLANES;

/** The network reads this many steps at a time: about twenty letters. */
export const WINDOW_STEPS = 64;
/** Where a window cuts through ink, this many steps beside the cut lack context. */
export const MARGIN_STEPS = 8;
