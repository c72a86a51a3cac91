import type { SyncRecord } from '@/contract/record';
import { packPoints } from '../ink/packing';
import { NEUTRAL_PRESSURE, pointsFromSamples } from '../ink/points';
import { shapePoints } from '../ink/shapes';
import { InvalidBackup } from './InvalidBackup';
import { type Item, recordOf } from './items';
import { holdsWholePoints } from './wholePoints';

function packedPointsOf({ packedPoints, points, shapeKind, place }: Item<'strokes'>): string {
  if (packedPoints !== undefined) {
    if (holdsWholePoints(packedPoints)) return packedPoints;
    throw new InvalidBackup({ code: 'badField', field: 'packedPoints', ...place });
  }
  if (!points?.length) throw new InvalidBackup({ code: 'badField', field: 'points', ...place });
  if (shapeKind && points.length === 2) {
    const [from, to] = points;
    return packPoints(new Float32Array(shapePoints(shapeKind, from.x, from.y, to.x, to.y)));
  }

  const samples = points.map(({ x, y, pressure, t }) => ({
    x,
    y,
    pressure: Math.min(1, Math.max(0, pressure ?? NEUTRAL_PRESSURE)),
    t: t ?? undefined,
  }));
  const [first] = samples;
  const last = samples[samples.length - 1];
  // A shape given by its corners alone lacks its last side.
  if (shapeKind && (first.x !== last.x || first.y !== last.y))
    samples.push({ ...first, t: last.t });
  return packPoints(pointsFromSamples(samples));
}

export function strokeRecord(item: Item<'strokes'>, pageUpdatedAt: string): SyncRecord {
  const {
    id,
    pageId,
    generation,
    rev,
    place,
    tool,
    shapeKind = null,
    color,
    width,
    opacity,
  } = item;
  const updatedAt = item.updatedAt ?? item.createdAt ?? pageUpdatedAt;
  const createdAt = item.createdAt ?? updatedAt;
  return recordOf(
    'stroke',
    { id, parentId: pageId, generation, updatedAt, rev, place },
    { tool, shapeKind, color, width, opacity, createdAt, packedPoints: packedPointsOf(item) }
  );
}
