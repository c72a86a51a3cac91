import { useEffect, useLayoutEffect, useState } from 'react';
import { View } from 'react-native';
import { useEditor, useEditorState } from '@/hooks/editor/useEditor';
import { useShortcuts } from '@/hooks/editor/useShortcuts';
import { useProvided } from '@/hooks/useProvided';
import { useStores } from '@/hooks/useStores';
import { themedStyles } from '@/theme/recipes';
import { createCanvas, type Size } from './canvas/createCanvas';
import { GlassContext } from './canvas/Glass';
import { CanvasContext } from './canvas/useCanvas';
import { PageCounter } from './PageCounter';
import { PageOverlays } from './PageOverlays';
import { RulerGuide } from './RulerGuide';
import { SelectionBar } from './SelectionBar';

/** The pages, and all that lies on them. */
export function Desk() {
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });
  return (
    <View style={useStyles().desk} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
      {size.width > 0 && size.height > 0 && <Pages width={size.width} height={size.height} />}
    </View>
  );
}

function Pages({ width, height }: Size) {
  const stores = useStores();
  const editor = useEditor();
  const glass = useProvided(GlassContext);
  const { selection, rulerShown } = useEditorState((state) => ({
    selection: state.selection,
    rulerShown: state.rulerShown,
  }));
  const [canvas] = useState(() => createCanvas(editor, stores, glass, { width, height }));
  const { stage } = canvas;

  // Before the children's effects, which may already ask to see some ink.
  useLayoutEffect(() => canvas.start(), [canvas]);
  useEffect(() => stage.moveCamera({ width, height }), [stage, width, height]);

  const still = { x: width / 2, y: height / 2, dx: 0, dy: 0, spread: 1, turn: 0 };
  useShortcuts({
    scroll: (across, down) => stage.nudge({ ...still, dx: -across * height, dy: -down * height }),
    zoom: (spread) => stage.nudge({ ...still, spread }),
    fit: () => stage.nudge({ ...still, spread: 1 / canvas.view.getState().camera.zoom }),
  });

  return (
    <CanvasContext value={canvas}>
      <glass.Surface frame={stage.frame} onContacts={stage.onContacts} onWheel={stage.nudge}>
        <PageOverlays />
        {rulerShown && <RulerGuide />}
      </glass.Surface>
      <PageCounter />
      {selection && <SelectionBar {...selection} />}
    </CanvasContext>
  );
}

const useStyles = themedStyles((colors) => ({ desk: { flex: 1, backgroundColor: colors.desk } }));
