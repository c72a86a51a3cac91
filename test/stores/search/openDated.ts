import { openCore } from '../../support/device';
import { testReferenceAdapters } from '../../support/references';
import { openSearch } from '../../support/search';

/** Search over a clock that never repeats itself, so that "newest first" has one answer. */
export async function openDated(recognizer = undefined) {
  let time = Date.UTC(2026, 0, 1);
  const now = () => {
    time += 1000;
    return time;
  };
  return openSearch(testReferenceAdapters(recognizer), await openCore({ now }));
}
