import type { SkPicture } from '@shopify/react-native-skia';
import { makeMutable } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Box } from '@/contract/bodies';
import type { Camera } from '@/lib/stage/camera';
import type { Contact } from '@/lib/stage/contacts';
import type { Ruler } from '@/lib/stage/ruler';
import { advance, moveCamera, nudge, setPages, showRuler, touch } from '@/lib/stage/stage';
import type { Kit, Stage, StageEvent } from '@/lib/stage/state';
import type { Glass } from './Glass';
import { type Pictures, paintFrame } from './paintFrame';

/** The settled ink, handed over whole so that nothing is missing or doubled for a frame. */
export interface Scene {
  pages: Pictures['pages'];
  /** The strokes up to this serial are in `pages`. */
  dried: number;
  /** Left out when it has not changed. */
  selection?: { pageId: string; box: Box; picture: SkPicture } | null;
}

interface Listeners {
  onEvents(events: StageEvent[]): void;
  onCamera(camera: Camera): void;
}

/** Runs the stage on the UI thread, where saving and reading cannot hold the pen up. */
export function startStage(initial: Stage, { dispatch }: Glass, { onEvents, onCamera }: Listeners) {
  const blank: Pictures = { pages: {}, selection: null };
  const frame = makeMutable(paintFrame(initial, blank));
  const camera = makeMutable(initial.camera);
  const ruler = makeMutable<Ruler | null>(null);
  const own = makeMutable({ stage: initial, pictures: blank, ticking: false });

  const publish = () => {
    'worklet';
    const { stage, pictures } = own.get();
    frame.set(paintFrame(stage, pictures));
    ruler.set(stage.ruler);
    if (camera.get() !== stage.camera) {
      camera.set(stage.camera);
      scheduleOnRN(onCamera, stage.camera);
    }
    if (stage.events.length > 0) scheduleOnRN(onEvents, stage.events.splice(0));
  };

  const onContacts = (contacts: Contact[]) => {
    'worklet';
    const held = own.get();
    const { stage } = held;
    function keepTicking() {
      held.ticking = stage.gesture !== null || stage.fling !== null;
      if (!held.ticking) return;
      requestAnimationFrame(() => {
        if (advance(stage, performance.now())) publish();
        keepTicking();
      });
    }
    touch(stage, contacts);
    publish();
    if (!held.ticking) keepTicking();
  };

  /** Makes a worklet that changes the stage callable from the JavaScript thread. */
  function command<Value>(change: (stage: Stage, value: Value) => void) {
    const run = (value: Value) => {
      'worklet';
      change(own.get().stage, value);
      publish();
    };
    return (value: Value) => dispatch(run, value);
  }

  return {
    frame,
    camera,
    ruler,
    onContacts,
    nudge: command(nudge),
    moveCamera: command(moveCamera),
    setPages: command(setPages),
    showRuler: command(showRuler),
    setKit: command((stage, kit: Kit) => {
      'worklet';
      stage.kit = kit;
    }),
    show: command((stage, { pages, dried, selection }: Scene) => {
      'worklet';
      const { pictures } = own.get();
      for (const picture of Object.values(pictures.pages)) picture?.dispose();
      pictures.pages = pages;
      stage.wet = stage.wet.filter(({ serial }) => serial > dried);
      if (selection === undefined) return;
      pictures.selection?.dispose();
      pictures.selection = selection?.picture ?? null;
      stage.selection = selection && { pageId: selection.pageId, box: selection.box, dx: 0, dy: 0 };
    }),
  };
}
