/**
 * Long work awaits this between small steps. The caller uses it to give the thread back, to wait
 * while the pen is down, or to abandon the work by throwing.
 */
export type Pace = () => Promise<void> | void;

export const unpaced: Pace = () => {};
