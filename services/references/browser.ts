import { createInkRecognizer } from '../recognition/createInkRecognizer';
import { createLazyNetwork } from '../recognition/lazyNetwork';
import type { ReferenceAdapters } from '.';

export function browserReferenceAdapters(): ReferenceAdapters {
  return {
    recognizer: createInkRecognizer(createLazyNetwork(() => Promise.reject(new Error('No model')))),
    links: { kind: 'web', open: async (url) => window.open(url, '_blank', 'noopener,noreferrer') },
  };
}
