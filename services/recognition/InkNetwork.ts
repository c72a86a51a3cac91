/** Turns one window of a line's picture into scores for its steps. The caller owns both arrays. */
export type RunWindow = (window: Float32Array<ArrayBuffer>) => Promise<Float32Array>;

/** The bundled handwriting model, on whichever runtime the platform has. */
export interface InkNetwork {
  /** Loads the model ahead of the first `run`, which would otherwise wait for it. */
  warmUp(): Promise<void>;
  run: RunWindow;
}
