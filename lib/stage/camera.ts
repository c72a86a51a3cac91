import type { Box } from '@/contract/bodies';
import { clamp } from '../clamp';
import { PAGE_HEIGHT, PAGE_WIDTH } from '../ink/page';
import type { Drag } from './contacts';

/** What part of the column of pages the canvas shows. */
export interface Camera {
  /** The canvas's corner, in page units from the first page's. */
  left: number;
  top: number;
  /** 1 fits a page to the width. */
  zoom: number;
  /** The canvas's size in points. */
  width: number;
  height: number;
  pageCount: number;
}

/** From the top of one page to the top of the next, in page units. */
export const PAGE_PITCH = PAGE_HEIGHT + 25;

const MIN_ZOOM = 0.5;
const MAX_ZOOM = 4;
const WIDEST_PAGE = 976;
/** Points under the last page, where Add page sits. */
const FOOTER = 160;

function marginOf(camera: Camera): number {
  'worklet';
  return clamp(Math.round((camera.width - 200) / 32), 8, 24);
}

/** Points to the page unit. */
export function scaleOf(camera: Camera): number {
  'worklet';
  return (clamp(camera.width - 2 * marginOf(camera), 1, WIDEST_PAGE) / PAGE_WIDTH) * camera.zoom;
}

/** Keeps the pages in view, and centred while they are narrower than the canvas. */
export function settle(camera: Camera): Camera {
  'worklet';
  const scale = scaleOf(camera);
  const margin = marginOf(camera) / scale;
  const overflow = PAGE_WIDTH - camera.width / scale;
  const left =
    overflow + 2 * margin > 0 ? clamp(camera.left, -margin, overflow + margin) : overflow / 2;
  const lowest = camera.pageCount * PAGE_PITCH + (FOOTER - camera.height) / scale;
  return { ...camera, left, top: clamp(camera.top, -margin, lowest) };
}

export function dragCamera(camera: Camera, { x, y, dx, dy, spread }: Drag): Camera {
  'worklet';
  const before = scaleOf(camera);
  const zoom = clamp(camera.zoom * spread, MIN_ZOOM, MAX_ZOOM);
  const after = (before * zoom) / camera.zoom;
  const left = camera.left + (x - dx) / before - x / after;
  const top = camera.top + (y - dy) / before - y / after;
  return settle({ ...camera, left, top, zoom });
}

/** A page's corner on the canvas, on whole points so that its pixels stay sharp. */
export function pageCorner(camera: Camera, index: number): { x: number; y: number } {
  'worklet';
  const scale = scaleOf(camera);
  return {
    x: Math.round(-camera.left * scale),
    y: Math.round((index * PAGE_PITCH - camera.top) * scale),
  };
}

/** The page at a height on the canvas, or the nearest one. */
export function pageAt(camera: Camera, y: number): number {
  'worklet';
  return clamp(
    Math.floor((camera.top + y / scaleOf(camera)) / PAGE_PITCH),
    0,
    camera.pageCount - 1
  );
}

/** The page that the reader would say they are on. */
export function currentPage(camera: Camera): number {
  return pageAt(camera, Math.min(camera.height, PAGE_HEIGHT * scaleOf(camera)) / 2);
}

/** What the canvas shows, in the units of one page. */
export function areaShown(camera: Camera, index: number): Box {
  const scale = scaleOf(camera);
  return {
    x: camera.left,
    y: camera.top - index * PAGE_PITCH,
    w: camera.width / scale,
    h: camera.height / scale,
  };
}

/** Where to look to see `box`. Along an axis where it already shows, nothing moves. */
export function bringIntoView(
  camera: Camera,
  index: number,
  box: Box
): Pick<Camera, 'left' | 'top'> {
  const shown = areaShown(camera, index);
  const shift = (start: number, length: number, shownStart: number, shownLength: number) => {
    const overlap =
      Math.min(start + length, shownStart + shownLength) - Math.max(start, shownStart);
    if (overlap >= Math.min(length, shownLength / 2) - 1) return 0;
    return start - Math.max(0, shownLength - length) / 3 - shownStart;
  };
  return {
    left: camera.left + shift(box.x, box.w, shown.x, shown.w),
    top: camera.top + shift(box.y, box.h, shown.y, shown.h),
  };
}

/** The `top` that shows a page from just above its edge. */
export const topOfPage = (index: number): number =>
  index * PAGE_PITCH - (PAGE_PITCH - PAGE_HEIGHT) + 1;
