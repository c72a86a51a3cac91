/** The cache holds the id index of 2,000 dense pages; the limit shrinks the journal after an import. */
const TUNING = 'PRAGMA cache_size = -49152; PRAGMA journal_size_limit = 4194304;';

export const TABLET_PRAGMAS = `PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL; ${TUNING}`;

/** In a browser every page read or written is a costly call, so pages are large. */
export const BROWSER_PRAGMAS = `PRAGMA page_size = 32768; PRAGMA locking_mode = EXCLUSIVE; ${TUNING}`;
