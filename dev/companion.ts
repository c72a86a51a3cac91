/** Something that runs beside the app in development, on a free port. */
export interface Companion {
  /** `EXPO_PUBLIC_*` settings that tell the dev entry where it is. */
  env: Record<string, string>;
  stop(): void;
}
