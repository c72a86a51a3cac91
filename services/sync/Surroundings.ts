/** What tells the app that now is a good moment to sync. Each returns a way to stop listening. */
export interface Surroundings {
  /** The device has joined, left or switched networks. */
  onNetworkChange(listener: () => void): () => void;
  onFrontChange(listener: (isInFront: boolean) => void): () => void;
}
