import type { Services } from '@/services';

export async function loadSamplesIfAsked(_services: Services) {}
