import {
  BlendMode,
  ClipOp,
  PaintStyle,
  type SkCanvas,
  Skia,
  type SkPaint,
  type SkPicture,
  StrokeCap,
} from '@shopify/react-native-skia';
import { eraserRadius } from '@/lib/ink/erasing';
import { type Nib, OUTLINE_SCALE, outlineOf } from '@/lib/ink/outline';
import { PAGE_HEIGHT, PAGE_WIDTH } from '@/lib/ink/page';
import { POINT_SIZE } from '@/lib/ink/points';
import { HIGHLIGHTER_OPACITY } from '@/lib/ink/stroke';
import { pageAt, pageCorner, scaleOf } from '@/lib/stage/camera';
import { SELECTION_MARGIN } from '@/lib/stage/gesture';
import { liveOutline } from '@/lib/stage/inking';
import type { Gesture, Stage, WetInk } from '@/lib/stage/state';
import { paper } from '@/theme/paper';
import { record } from './record';

/** Ink that is not changing, recorded off the UI thread in page units. */
export interface Pictures {
  pages: Partial<Record<string, SkPicture>>;
  selection: SkPicture | null;
}

const PEN: Nib = { tool: 'pen', shapeKind: null, width: 3 };
/** A dot and a hook, as Skia draws convex and concave shapes by different means. */
const PRACTICE_MARKS = [
  [0, 0, 0.5, 0],
  [0, 0, 0.5, 0, 12, 4, 0.5, 0, 16, 16, 0.5, 0],
].map((points) => ({ nib: PEN, color: paper.sheet, outline: outlineOf(points, PEN) }));

function paintPath(canvas: SkCanvas, data: string, prepare: (paint: SkPaint) => void) {
  'worklet';
  const path = Skia.Path.MakeFromSVGString(data);
  if (!path) return;
  const paint = Skia.Paint();
  prepare(paint);
  canvas.drawPath(path, paint);
  paint.dispose();
  path.dispose();
}

function paintWetInk(
  canvas: SkCanvas,
  { nib, color, outline }: Pick<WetInk, 'nib' | 'color' | 'outline'>
) {
  'worklet';
  canvas.save();
  canvas.scale(1 / OUTLINE_SCALE, 1 / OUTLINE_SCALE);
  paintPath(canvas, outline, (paint) => {
    const ink = Skia.Color(color);
    if (nib.tool === 'highlighter') {
      // Darkening to the colour it will dry to looks as if it were already under the ink.
      const sheet = Skia.Color(paper.sheet);
      for (let i = 0; i < 3; i++) ink[i] = sheet[i] + (ink[i] - sheet[i]) * HIGHLIGHTER_OPACITY;
      paint.setBlendMode(BlendMode.Darken);
    }
    paint.setColor(ink);
  });
  canvas.restore();
}

function paintGuide(canvas: SkCanvas, data: string, color: string, width: number, dashed: boolean) {
  'worklet';
  const dashes = dashed ? Skia.PathEffect.MakeDash([4 + width, 4 + 2 * width]) : null;
  paintPath(canvas, data, (paint) => {
    paint.setColor(Skia.Color(color));
    paint.setStyle(PaintStyle.Stroke);
    paint.setStrokeCap(StrokeCap.Round);
    paint.setStrokeWidth(width);
    paint.setPathEffect(dashes);
  });
  dashes?.dispose();
}

function paintGesture(canvas: SkCanvas, gesture: Gesture) {
  'worklet';
  const { action, points, nib, color, scale } = gesture;
  if (action === 'eraser') {
    const r = eraserRadius(nib.width);
    const ring = `M${points[0] - r} ${points[1]}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0`;
    paintGuide(canvas, ring, paper.accent, 1.5 / scale, false);
  } else if (action === 'lasso') {
    const corners = points.filter((_, i) => i % POINT_SIZE < 2).map((value) => value.toFixed(1));
    paintGuide(canvas, `M${corners.join(' ')}`, color, nib.width / scale, true);
  } else if (action !== 'move') {
    paintWetInk(canvas, { nib, color, outline: liveOutline(gesture) });
  }
}

/** Unseen ink at the middle of the view, so that the first stroke need not wait for its shaders. */
function warmUpInk(canvas: SkCanvas, { camera, pageIds }: Stage, pageId: string) {
  'worklet';
  const corner = pageCorner(camera, pageIds.indexOf(pageId));
  const scale = scaleOf(camera);
  canvas.save();
  canvas.translate((camera.width / 2 - corner.x) / scale, (camera.height / 2 - corner.y) / scale);
  for (const mark of PRACTICE_MARKS) paintWetInk(canvas, mark);
  canvas.restore();
}

function paintPage(canvas: SkCanvas, stage: Stage, pictures: Pictures, pageId: string) {
  'worklet';
  const { selection, gesture, kit } = stage;
  const scale = scaleOf(stage.camera);
  canvas.clipRect({ x: 0, y: 0, width: PAGE_WIDTH, height: PAGE_HEIGHT }, ClipOp.Intersect, false);
  canvas.drawColor(Skia.Color(paper.sheet));
  const dry = pictures.pages[pageId];
  if (dry && stage.strokesMade === 0 && !gesture) warmUpInk(canvas, stage, pageId);
  if (dry) canvas.drawPicture(dry);
  for (const ink of stage.wet) if (ink.pageId === pageId) paintWetInk(canvas, ink);
  if (gesture?.pageId === pageId) paintGesture(canvas, gesture);

  if (selection?.pageId === pageId && pictures.selection) {
    const { x, y, w, h } = selection.box;
    const m = SELECTION_MARGIN / 2;
    canvas.translate(selection.dx, selection.dy);
    canvas.drawPicture(pictures.selection);
    paintGuide(
      canvas,
      `M${x - m} ${y - m}H${x + w + m}V${y + h + m}H${x - m}z`,
      kit.color,
      1.5 / scale,
      true
    );
  }
}

/** One frame of the canvas. Its cost does not depend on how much ink the pages hold. */
export function paintFrame(stage: Stage, pictures: Pictures): SkPicture {
  'worklet';
  const { camera } = stage;
  return record((canvas) => {
    for (let index = pageAt(camera, 0); index <= pageAt(camera, camera.height); index++) {
      const { x, y } = pageCorner(camera, index);
      canvas.save();
      canvas.translate(x, y);
      canvas.scale(scaleOf(camera), scaleOf(camera));
      paintPage(canvas, stage, pictures, stage.pageIds[index]);
      canvas.restore();
    }
  });
}
