export const TOOLS = ['pen', 'highlighter', 'eraser', 'lasso', 'shape'] as const;

export type Tool = (typeof TOOLS)[number];

export const MIN_TOOL_WIDTH = 1;
export const MAX_TOOL_WIDTH = 20;
