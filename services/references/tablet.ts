import { openURL } from 'expo-linking';
import { createInkRecognizer } from '../recognition/createInkRecognizer';
import { createTabletNetwork } from '../recognition/tabletNetwork';
import type { ReferenceAdapters } from '.';

export function tabletReferenceAdapters(): ReferenceAdapters {
  return {
    recognizer: createInkRecognizer(createTabletNetwork()),
    // `canOpenURL` knows only the schemes that were declared at build time, so not custom ones.
    links: { kind: 'app', open: openURL },
  };
}
