import type { CleanupProvider } from './CleanupProvider';

/**
 * Android's built-in model reports usage to Google, so none is offered there. Apple's library throws
 * when it is imported anywhere but on iOS, which is why that has a file of its own.
 */
export const findDeviceModel = (): CleanupProvider | null => null;
