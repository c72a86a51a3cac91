import Copy from 'lucide-react-native/icons/copy';
import Link from 'lucide-react-native/icons/link';
import Palette from 'lucide-react-native/icons/palette';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useStore } from 'zustand';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { useEditor } from '@/hooks/editor/useEditor';
import { useLinkPassage } from '@/hooks/references/useLinkPassage';
import { useStores } from '@/hooks/useStores';
import { clamp } from '@/lib/clamp';
import { splitLayers } from '@/lib/ink/layers';
import { boxOfStrokes } from '@/lib/ink/stroke';
import { scaleOf } from '@/lib/stage/camera';
import { t } from '@/locales';
import type { PageStrokes } from '@/stores/editor/state';
import { space } from '@/theme/tokens';
import { useCanvas } from './canvas/useCanvas';
import { Floating } from './Floating';
import { Swatches } from './Swatches';

/** What can be done with lassoed ink, shown under it, or over it where there is no room. */
export function SelectionBar({ pageId, strokes }: PageStrokes) {
  const editor = useEditor();
  const linkPassage = useLinkPassage();
  const { view, cornerOf } = useCanvas();
  const camera = useStore(view, (state) => state.camera);
  const penIsDown = useStore(useStores().pen, (pen) => pen.isDown);
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const [coloring, setColoring] = useState(false);
  if (penIsDown) return null;

  const { ink } = splitLayers(strokes);
  const onlyHighlights = ink.length === 0;
  const box = boxOfStrokes(strokes);
  const corner = cornerOf(pageId);
  const scale = scaleOf(camera);
  const under = corner.y + (box.y + box.h) * scale + space.xxl;
  const over = corner.y + box.y * scale - space.xxl - height;
  const lowest = camera.height - height - space.sm;
  const place = {
    left: clamp(
      corner.x + (box.x + box.w / 2) * scale - width / 2,
      space.sm,
      camera.width - width - space.sm
    ),
    top: clamp(under <= lowest ? under : over, space.sm, lowest),
    maxWidth: camera.width - 2 * space.sm,
    opacity: width > 0 ? 1 : 0,
  };

  const recolor = (color: string) => {
    editor.recolorSelection(color, onlyHighlights);
    setColoring(false);
  };
  const link = () => {
    editor.deselect();
    linkPassage(pageId, ink);
  };

  return (
    <Floating
      role="toolbar"
      aria-label={t('editor.selection')}
      style={place}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
    >
      {coloring ? (
        <Swatches highlights={onlyHighlights} value={undefined} onChange={recolor} />
      ) : (
        <>
          {!onlyHighlights && (
            <Button variant="plain" glyph={Link} label={t('editor.linkPassage')} onPress={link} />
          )}
          <IconButton
            glyph={Copy}
            label={t('editor.duplicate')}
            onPress={editor.duplicateSelection}
          />
          <IconButton
            glyph={Trash}
            tone="danger"
            label={t('app.delete')}
            onPress={editor.deleteSelection}
          />
        </>
      )}
      <IconButton
        glyph={Palette}
        label={t('editor.recolor')}
        active={coloring}
        onPress={() => setColoring(!coloring)}
      />
    </Floating>
  );
}
