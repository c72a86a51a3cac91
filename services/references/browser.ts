import { createBrowserNetwork } from '../recognition/browserNetwork';
import { createInkRecognizer } from '../recognition/createInkRecognizer';
import type { ReferenceAdapters } from '.';

export function browserReferenceAdapters(): ReferenceAdapters {
  return {
    recognizer: createInkRecognizer(createBrowserNetwork()),
    links: { kind: 'web', open: async (url) => window.open(url, '_blank', 'noopener,noreferrer') },
  };
}
