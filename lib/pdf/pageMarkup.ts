import type { Ruling } from '@/contract/bodies';
import { paper } from '@/theme/paper';
import { splitLayers } from '../ink/layers';
import { OUTLINE_SCALE, outlineOf } from '../ink/outline';
import { PAGE_HEIGHT, PAGE_WIDTH, RULE_THICKNESS, ruleHeights } from '../ink/page';
import { HIGHLIGHTER_OPACITY, type Stroke } from '../ink/stroke';
import type { Pace } from '../pace';

function path(stroke: Stroke, opacity: number) {
  const translucency = opacity < 1 ? ` fill-opacity="${opacity}"` : '';
  return `<path fill="${stroke.color}"${translucency} d="${outlineOf(stroke.points, stroke)}"/>`;
}

/** A page's ruling and ink as vector markup. The paper's tint is left to the paper. */
export async function pageMarkup(ruling: Ruling, strokes: readonly Stroke[], pace: Pace) {
  const rules = ruleHeights(ruling).map(
    (y) => `<rect y="${y}" width="${PAGE_WIDTH}" height="${RULE_THICKNESS}"/>`
  );
  const layers = splitLayers(strokes);
  const highlights = [];
  for (const stroke of layers.highlights) {
    highlights.push(path(stroke, 1));
    await pace();
  }
  const ink = [];
  for (const stroke of layers.ink) {
    ink.push(path(stroke, stroke.opacity));
    await pace();
  }

  // The inner svg cuts ink off at the page's edge, which the sheet is a little wider than.
  return `<div><svg viewBox="0 0 ${PAGE_WIDTH} ${PAGE_HEIGHT}"><svg>
    <g fill="${paper.ruling}">${rules.join('')}</g>
    <g transform="scale(${1 / OUTLINE_SCALE})">
      <g opacity="${HIGHLIGHTER_OPACITY}">${highlights.join('')}</g>${ink.join('')}
    </g></svg></svg></div>`;
}
