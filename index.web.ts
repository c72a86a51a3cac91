import { startInBrowser } from '@/app/startInBrowser';
import { createServices } from '@/services';
import { browserAdapters } from '@/services/browser';

startInBrowser(() => createServices(browserAdapters()));
