import type { CoreServices } from '../core';
import type { InkRecognizer } from '../recognition/InkRecognizer';
import type { Links } from './Links';
import { createReadings } from './readings';
import { createVerdicts } from './verdicts';

export interface ReferenceAdapters {
  recognizer: InkRecognizer;
  links: Links;
}

export function createReferenceServices(core: CoreServices, adapters: ReferenceAdapters) {
  return {
    ...adapters,
    readings: createReadings(core.database, adapters.recognizer),
    verdicts: createVerdicts(core),
  };
}
