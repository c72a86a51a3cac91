/** How far the words around a citation bear it out. */
export const SURE = 1;
/** Enough for an amber chip and too little for a plain one. */
export const DOUBTFUL = 0.75;
export const REFUTED = 0;
