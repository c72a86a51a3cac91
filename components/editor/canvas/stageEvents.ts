import { boxesOverlap } from '@/lib/ink/box';
import type { ContactKind } from '@/lib/stage/contacts';
import type { StageEvent } from '@/lib/stage/state';
import type { CoreStores } from '@/stores/core';
import type { Editor } from '@/stores/editor';
import type { Target, Targets } from './targets';

interface Parts {
  editor: Editor;
  pen: CoreStores['pen'];
  targets: Targets;
  cornerOf(pageId: string): { x: number; y: number };
}

/** Turns what happened on the stage into edits, or into presses of the buttons on the paper. */
export function createStageListener({ editor, pen, targets, cornerOf }: Parts) {
  /** The drawing contact that is down, and what last wrote. */
  let drawing: ContactKind | null = null;
  let writer: ContactKind | null = null;
  /** The contact that just lifted pressed a button, so it leaves no mark. */
  let pressedButton = false;

  function startWriting() {
    if (!drawing || pen.getState().isDown) return;
    writer = drawing;
    pen.getState().down();
  }

  function endContact() {
    drawing = null;
    if (pen.getState().isDown) pen.getState().lift();
  }

  function pressTarget(x: number, y: number, kind: ContactKind): boolean {
    if (drawing === writer && pen.getState().isWriting) return false;
    const within = (part: 'box' | 'reach') => (target: Target) => {
      const corner = cornerOf(target.pageId);
      return boxesOverlap(target[part], { x: x - corner.x, y: y - corner.y, w: 0, h: 0 });
    };
    // A pen is exact, and a dot just beside a chip is ink.
    return targets.press(within('box')) || (kind !== 'pen' && targets.press(within('reach')));
  }

  return (event: StageEvent) => {
    switch (event.type) {
      case 'press':
        drawing = event.draws ? event.kind : null;
        pressedButton = false;
        if (!pressTarget(event.x, event.y, event.kind)) startWriting();
        break;
      case 'stray':
        if (!targets.stray()) startWriting();
        break;
      case 'lift':
        pressedButton = targets.release();
        if (pressedButton) editor.cancelErasing();
        else editor.finishErasing();
        endContact();
        break;
      case 'withdraw':
        targets.cancel();
        editor.cancelErasing();
        endContact();
        break;
      case 'stroke':
        if (!pressedButton)
          editor.addStroke(event.pageId, event.nib, event.color, new Float32Array(event.points));
        break;
      case 'erase':
        editor.erase(event.pageId, event.sweep);
        break;
      case 'lasso':
        if (!pressedButton) editor.lasso(event.pageId, new Float32Array(event.points));
        break;
      case 'move':
        editor.moveSelection(event.dx, event.dy);
        break;
      case 'undo':
        editor.undo();
    }
  };
}
