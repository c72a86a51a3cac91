import { shallow } from 'zustand/shallow';
import { createStore } from 'zustand/vanilla';
import {
  bringIntoView,
  currentPage,
  PAGE_PITCH,
  pageAt,
  pageCorner,
  scaleOf,
  settle,
  topOfPage,
} from '@/lib/stage/camera';
import { type Kit, newStage } from '@/lib/stage/state';
import type { Stores } from '@/stores';
import type { Editor } from '@/stores/editor';
import { type EditorState, shownPageIds } from '@/stores/editor/state';
import type { Glass } from './Glass';
import { createScenery } from './scenery';
import { createStageListener } from './stageEvents';
import { startStage } from './stageThread';
import { createTargets } from './targets';

/** Pages are repainted sharp once a pinch has paused this long. */
const ZOOM_REST_MS = 120;

export interface Size {
  width: number;
  height: number;
}

/** Joins an open note to its stage: edits flow one way, and pictures and settings the other. */
export function createCanvas(
  editor: Editor,
  { writing, pen, device }: Stores,
  glass: Glass,
  size: Size
) {
  let pageIds = shownPageIds(editor.state.getState());
  let strokesReceived = 0;
  let running = false;
  let paintDue = false;
  let zoomRest: ReturnType<typeof setTimeout> | undefined;

  function kit(): Kit {
    const { tool } = editor.state.getState();
    const { shapeKind, eraser, fingerDrawing, [tool]: style } = writing.getState();
    return { tool, ...style, shapeKind, eraserWidth: eraser.width, fingerDraws: fingerDrawing };
  }

  function openingCamera() {
    const place = editor.bookmark.get();
    const index = place ? pageIds.indexOf(place.pageId) : -1;
    const top = place && index >= 0 ? index * PAGE_PITCH + place.y : -PAGE_PITCH;
    return settle({ ...size, left: 0, top, zoom: 1, pageCount: pageIds.length });
  }

  /** This thread's copy of the camera, and the scale at which pages are laid out and painted. */
  const view = createStore(() => {
    const camera = openingCamera();
    return { camera, scale: scaleOf(camera) };
  });
  const targets = createTargets();
  const cornerOf = (pageId: string) => pageCorner(view.getState().camera, pageIds.indexOf(pageId));
  const onEvent = createStageListener({ editor, pen, targets, cornerOf });

  const stage = startStage(newStage(kit(), pageIds, view.getState().camera), glass, {
    onEvents(events) {
      for (const event of events) {
        onEvent(event);
        if (event.type !== 'stroke') continue;
        strokesReceived = event.serial;
        paintSoon();
      }
    },
    onCamera(camera) {
      const scale = scaleOf(camera);
      // Far below the painted scale, covering the canvas would take too many tiles.
      view.setState(scale < view.getState().scale * 0.7 ? { camera, scale } : { camera });
      clearTimeout(zoomRest);
      zoomRest = setTimeout(() => view.setState({ scale }), ZOOM_REST_MS);
      const index = currentPage(camera);
      editor.bookmark.set({ pageId: pageIds[index], y: camera.top - index * PAGE_PITCH });
    },
  });
  const scenery = createScenery(stage.show);

  async function paintSoon() {
    if (paintDue) return;
    paintDue = true;
    await device.nextTurn();
    paintDue = false;
    if (running) paint();
  }

  function paint() {
    const { camera, scale } = view.getState();
    const first = pageAt(camera, 0);
    // The pages in view first, then one each way.
    editor.keepInk(
      pageIds.slice(first, pageAt(camera, camera.height) + 2).concat(pageIds[first - 1] ?? [])
    );
    if (scenery.paint(editor.state.getState(), camera, scale, strokesReceived)) paintSoon();
  }

  function reveal({ pageId, box }: NonNullable<EditorState['reveal']>) {
    const { camera } = view.getState();
    const index = pageIds.indexOf(pageId);
    if (index >= 0)
      stage.moveCamera(box ? bringIntoView(camera, index, box) : { top: topOfPage(index) });
  }

  function followEditor(state: EditorState, before: EditorState) {
    const ids = shownPageIds(editor.state.getState());
    if (!shallow(ids, pageIds)) {
      pageIds = ids;
      stage.setPages(ids);
    }
    if (state.tool !== before.tool) stage.setKit(kit());
    if (state.rulerShown !== before.rulerShown) stage.showRuler(state.rulerShown);
    if (state.reveal && state.reveal !== before.reveal) reveal(state.reveal);
    // The very next contact may be a drag of the new selection.
    if (state.selection && state.selection !== before.selection) paint();
    else paintSoon();
  }

  return {
    view,
    stage,
    targets,
    cornerOf,

    /** Returns the function that stops the canvas and frees its images. */
    start() {
      running = true;
      const stops = [
        editor.state.subscribe(followEditor),
        view.subscribe(paintSoon),
        writing.subscribe(() => stage.setKit(kit())),
      ];
      const state = editor.state.getState();
      followEditor(state, { ...state, rulerShown: false });
      return () => {
        running = false;
        for (const stop of stops) stop();
        onEvent({ type: 'withdraw' });
        scenery.clear();
      };
    },
  };
}

export type NoteCanvas = ReturnType<typeof createCanvas>;
