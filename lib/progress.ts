/**
 * Long work awaits this between small steps, with the share that is done. Like a `Pace`, it may
 * give the thread back, or abandon the work by throwing.
 */
export type Progress = (done: number) => Promise<void> | void;
