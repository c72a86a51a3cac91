import { openURL } from 'expo-linking';
import { createInkRecognizer } from '../recognition/createInkRecognizer';
import { createLazyNetwork } from '../recognition/lazyNetwork';
import type { ReferenceAdapters } from '.';

export function tabletReferenceAdapters(): ReferenceAdapters {
  return {
    recognizer: createInkRecognizer(createLazyNetwork(() => Promise.reject(new Error('No model')))),
    // `canOpenURL` knows only the schemes that were declared at build time, so not custom ones.
    links: { kind: 'app', open: openURL },
  };
}
