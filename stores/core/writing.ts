import { z } from 'zod';
import { colorSchema, RULINGS, SHAPE_KINDS } from '@/contract/bodies';
import { MAX_TOOL_WIDTH, MIN_TOOL_WIDTH } from '@/lib/ink/tools';
import { highlighterColors, inkColors } from '@/theme/paper';

const toolStyle = (color: string, width: number) =>
  z
    .object({ color: colorSchema, width: z.number().min(MIN_TOOL_WIDTH).max(MAX_TOOL_WIDTH) })
    .catch({ color, width });

/** How the user likes to write. */
export const writingSchema = z.object({
  fingerDrawing: z.boolean().catch(false),
  defaultRuling: z.enum(RULINGS).catch('medium'),
  shapeKind: z.enum(SHAPE_KINDS).catch('rect'),
  eraseHighlightsOnly: z.boolean().catch(false),
  pen: toolStyle(inkColors.black, 2.5),
  highlighter: toolStyle(highlighterColors.yellow, 20),
  shape: toolStyle(inkColors.blue, 2.5),
  eraser: toolStyle(inkColors.black, 10),
  lasso: toolStyle(inkColors.green, 2),
});

export type Writing = z.infer<typeof writingSchema>;
