import { FilterMode, MipmapMode, type SkImage } from '@shopify/react-native-skia';
import { type PageContent, renderOver, renderPage } from '@/components/ink/paint';
import type { Box } from '@/contract/bodies';
import { boxesOverlap } from '@/lib/ink/box';
import { strokesIn } from '@/lib/ink/layers';
import { PAGE_HEIGHT, PAGE_WIDTH } from '@/lib/ink/page';
import type { Stroke } from '@/lib/ink/stroke';
import { record } from './record';

interface Tile {
  area: Box;
  /** Pixels to the page unit. */
  scale: number;
  /** The strokes that `image` shows. */
  strokes: readonly Stroke[];
  image: SkImage;
}

/** One page as square images at the screen's resolution, so that an edit repaints only a few. */
export function createPageTiles(initial: PageContent, tilePixels: number) {
  const tiles = new Map<string, Tile>();
  let content = initial;

  function drop(unwanted: (tile: Tile) => boolean) {
    for (const [key, tile] of tiles) {
      if (!unwanted(tile)) continue;
      tile.image.dispose();
      tiles.delete(key);
    }
  }

  function repaint(tile: Tile, sameRuling: boolean) {
    const { area, scale, image } = tile;
    const strokes = strokesIn(content.strokes, area);
    const added = strokes.slice(tile.strokes.length);
    const onlyOnTop =
      sameRuling &&
      tile.strokes.every((stroke, i) => stroke === strokes[i]) &&
      added.every(({ tool }) => tool !== 'highlighter');
    if (onlyOnTop && added.length === 0) return;
    tile.image = onlyOnTop
      ? renderOver(image, added, area, scale)
      : renderPage({ ...content, strokes }, area, scale);
    tile.strokes = strokes;
    image.dispose();
  }

  return {
    /** Brings the existing tiles up to date. Returns whether the page changed. */
    update(next: PageContent): boolean {
      const sameRuling = next.ruling === content.ruling;
      const { strokes } = content;
      const extended = sameRuling && strokes.every((stroke, i) => stroke === next.strokes[i]);
      const added = next.strokes.slice(strokes.length);
      content = next;
      for (const tile of tiles.values())
        if (!extended || strokesIn(added, tile.area).length > 0) repaint(tile, sameRuling);
      return !extended || added.length > 0;
    },

    /** Forgets tiles outside `shown`, and returns a job for each one that is missing inside it. */
    cover(shown: Box, scale: number): (() => void)[] {
      const side = tilePixels / scale;
      const first = (from: number) => Math.max(0, Math.floor(from / side));
      const jobs = [];
      for (let row = first(shown.y); row * side < Math.min(PAGE_HEIGHT, shown.y + shown.h); row++) {
        for (
          let column = first(shown.x);
          column * side < Math.min(PAGE_WIDTH, shown.x + shown.w);
          column++
        ) {
          const key = `${scale} ${row} ${column}`;
          if (tiles.has(key)) continue;
          const area = { x: column * side, y: row * side, w: side, h: side };
          jobs.push(() => {
            const strokes = strokesIn(content.strokes, area);
            tiles.set(key, {
              area,
              scale,
              strokes,
              image: renderPage({ ...content, strokes }, area, scale),
            });
          });
        }
      }
      // After a zoom the old tiles stand in, stretched, until the sharp ones are all there.
      drop(
        (tile) => !boxesOverlap(tile.area, shown) || (tile.scale !== scale && jobs.length === 0)
      );
      return jobs;
    },

    picture: () =>
      record((canvas) => {
        const whole = { x: 0, y: 0, width: tilePixels, height: tilePixels };
        for (const { image, area } of tiles.values()) {
          const place = { x: area.x, y: area.y, width: area.w, height: area.h };
          canvas.drawImageRectOptions(image, whole, place, FilterMode.Linear, MipmapMode.None);
        }
      }),

    dispose: () => drop(() => true),
  };
}

export type PageTiles = ReturnType<typeof createPageTiles>;
