import type { Services } from '@/services';
import type { CoreStores } from '../core';
import { createAiVerdicts } from './aiVerdicts';
import { createBibleApp } from './bibleApp';
import { createCorrection } from './correction';
import { createNoteReferences } from './noteReferences';
import { createReader } from './reader';

export function createReferenceStores(services: Services, core: CoreStores) {
  const reader = createReader(services, core);
  const noteReferences = createNoteReferences(services, core, reader);
  return {
    reader,
    noteReferences,
    correction: createCorrection(services, core, noteReferences),
    firstReference: services.references.readings.firstReference,
    ...createAiVerdicts(services, reader),
    ...createBibleApp(services.references.links, core),
  };
}
