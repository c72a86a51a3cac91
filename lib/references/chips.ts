import type { Box } from '@/contract/bodies';
import { splitLayers } from '@/lib/ink/layers';
import type { Stroke } from '@/lib/ink/stroke';
import { type ChipSpot, placeChips } from './chipPlacement';
import { clusterInk } from './clusters';
import { needsCheck, type Reference } from './reference';

export interface Chip extends ChipSpot {
  reference: Reference;
  /** The parts of its ink, to be underlined. */
  parts: Box[];
}

/** In page units. */
export interface ChipSize {
  height: number;
  widthOf(reference: Reference): number;
}

/**
 * The chips of a page as its strokes lie now, which may be ahead of what has been read. A reading
 * goes with the first of its strokes to be erased, and a verdict with the last.
 */
export function layOutChips(
  references: readonly Reference[],
  strokes: readonly Stroke[],
  { height, widthOf }: ChipSize
): Chip[] {
  const owned = references.map((): Stroke[] => []);
  const owners = new Map(
    references.flatMap(({ strokeIds }, at) => strokeIds.map((id) => [id, owned[at]]))
  );
  for (const stroke of strokes) owners.get(stroke.id)?.push(stroke);

  const shown = references.flatMap((reference, at) => {
    const isVerdict = reference.source !== 'device' && !needsCheck(reference);
    const needed = isVerdict ? 1 : reference.strokeIds.length;
    return owned[at].length < needed ? [] : { reference, parts: clusterInk(owned[at]) };
  });
  const spots = placeChips(
    shown.map(({ reference, parts }) => ({ anchor: parts[0], width: widthOf(reference) })),
    splitLayers(strokes).ink,
    height
  );
  return shown.map((chip, at) => ({ ...chip, ...spots[at] }));
}
