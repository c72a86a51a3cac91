import { useEffect, useEffectEvent } from 'react';
import type { KeyPress } from '@/services/device/Device';
import { useStores } from '../useStores';
import { useEditor } from './useEditor';

/** Distances are in canvas heights. */
export interface Viewing {
  scroll(across: number, down: number): void;
  zoom(by: number): void;
  fit(): void;
}

const ARROW_STEP = 0.08;
const PAGE_STEP = 0.9;
const ZOOM_STEP = 1.25;
/** Farther than any note is long. */
const ALL_THE_WAY = 1e5;

export function useShortcuts({ scroll, zoom, fit }: Viewing) {
  const { onKeyPress } = useStores().device;
  const editor = useEditor();

  const run = useEffectEvent(({ key, command, shift }: KeyPress) => {
    const withCommand: Partial<Record<string, () => void>> = {
      z: shift ? editor.redo : editor.undo,
      y: editor.redo,
      d: editor.duplicateSelection,
    };
    const alone: typeof withCommand = {
      p: () => editor.chooseTool('pen'),
      h: () => editor.chooseTool('highlighter'),
      e: () => editor.chooseTool('eraser'),
      l: () => editor.chooseTool('lasso'),
      s: () => editor.chooseTool('shape'),
      r: editor.toggleRuler,
      delete: editor.deleteSelection,
      backspace: editor.deleteSelection,
      escape: editor.deselect,
      arrowleft: () => scroll(-ARROW_STEP, 0),
      arrowright: () => scroll(ARROW_STEP, 0),
      arrowup: () => scroll(0, -ARROW_STEP),
      arrowdown: () => scroll(0, ARROW_STEP),
      pageup: () => scroll(0, -PAGE_STEP),
      pagedown: () => scroll(0, PAGE_STEP),
      home: () => scroll(0, -ALL_THE_WAY),
      end: () => scroll(0, ALL_THE_WAY),
      '+': () => zoom(ZOOM_STEP),
      '=': () => zoom(ZOOM_STEP),
      '-': () => zoom(1 / ZOOM_STEP),
      0: fit,
    };
    const action = (command ? withCommand : alone)[key];
    action?.();
    return action !== undefined;
  });

  useEffect(() => onKeyPress?.((press) => run(press)), [onKeyPress]);
}
