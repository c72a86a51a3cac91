import { browserGlass } from '@/components/editor/canvas/browserGlass';
import type { Services } from '@/services';
import { createApp } from './createApp';

export const createBrowserApp = (services: Services) => createApp(services, browserGlass);
