import { PixelRatio } from 'react-native';
import { paintStrokes } from '@/components/ink/paint';
import { growBox } from '@/lib/ink/box';
import { boxOfStrokes, type Stroke } from '@/lib/ink/stroke';
import { areaShown, type Camera, pageAt, scaleOf } from '@/lib/stage/camera';
import { type EditorState, type PageStrokes, shownPageIds } from '@/stores/editor/state';
import { createPageTiles, type PageTiles } from './pageTiles';
import { record } from './record';
import type { Scene } from './stageThread';

/** In points. Tiles are also kept this far beyond the canvas, ready for a scroll. */
const TILE_SIDE = 256;
/** Missing tiles are painted for this long at a time. */
const SLICE_MS = 8;

/** A page's ink, less what the lasso has lifted off it or the eraser has crossed. */
function lyingInk(strokes: readonly Stroke[], pageId: string, { selection, erasing }: EditorState) {
  const lifted = selection ?? erasing;
  if (lifted?.pageId !== pageId) return strokes;
  const ids = new Set(lifted.strokes.map(({ id }) => id));
  return strokes.filter(({ id }) => !ids.has(id));
}

function liftedInk({ pageId, strokes }: PageStrokes): Scene['selection'] {
  return {
    pageId,
    box: boxOfStrokes(strokes),
    picture: record((canvas) => paintStrokes(canvas, strokes)),
  };
}

/** Keeps images of the ink near the view, and hands them to the stage. */
export function createScenery(show: (scene: Scene) => void) {
  const pixelRatio = PixelRatio.get();
  let pages = new Map<string, PageTiles>();
  let shown: { selection: PageStrokes | null; dried: number } = { selection: null, dried: 0 };

  return {
    /**
     * Paints edits at once and missing tiles for one slice, at `scale` points to the unit. `state`
     * holds the strokes up to serial `received`. Returns whether tiles are still missing.
     */
    paint(state: EditorState, camera: Camera, scale: number, received: number): boolean {
      const pageIds = shownPageIds(state);
      const ruling = state.note?.ruling ?? 'none';
      const near = new Map<string, PageTiles>();
      const jobs: (() => void)[] = [];
      let changed = false;
      let loaded = true;

      for (
        let index = pageAt(camera, -TILE_SIDE);
        index <= pageAt(camera, camera.height + TILE_SIDE);
        index++
      ) {
        const pageId = pageIds[index];
        const ink = state.ink[pageId];
        loaded &&= ink !== undefined;
        if (!ink) continue;
        const content = { ruling, strokes: lyingInk(ink, pageId, state) };
        const tiles =
          pages.get(pageId) ?? createPageTiles(content, Math.round(TILE_SIDE * pixelRatio));
        near.set(pageId, tiles);
        jobs.push(
          ...tiles.cover(
            growBox(areaShown(camera, index), TILE_SIDE / scaleOf(camera)),
            scale * pixelRatio
          )
        );
        if (tiles.update(content)) changed = true;
      }
      for (const [pageId, tiles] of pages) if (!near.has(pageId)) tiles.dispose();
      pages = near;

      changed ||= jobs.length > 0;
      const sliceEnd = performance.now() + SLICE_MS;
      while (jobs.length > 0 && performance.now() < sliceEnd) jobs.shift()?.();

      const { selection } = state;
      const dried = loaded && jobs.length === 0 ? received : shown.dried;
      if (changed || dried !== shown.dried || selection !== shown.selection) {
        show({
          pages: Object.fromEntries([...pages].map(([pageId, tiles]) => [pageId, tiles.picture()])),
          dried,
          selection: selection === shown.selection ? undefined : selection && liftedInk(selection),
        });
      }
      shown = { selection, dried };
      return jobs.length > 0;
    },

    clear() {
      for (const tiles of pages.values()) tiles.dispose();
      pages.clear();
      shown.selection = null;
      show({ pages: {}, dried: shown.dried, selection: null });
    },
  };
}
