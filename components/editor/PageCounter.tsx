import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { Text } from '@/components/ui/Text';
import { useEditorState } from '@/hooks/editor/useEditor';
import { currentPage } from '@/lib/stage/camera';
import { t } from '@/locales';
import { space } from '@/theme/tokens';
import { useCanvas } from './canvas/useCanvas';
import { Floating } from './Floating';

const SHOWN_MS = 1200;

/** "2 / 5", while the pages move. */
export function PageCounter() {
  const { view } = useCanvas();
  const total = useEditorState(({ pages }) => pages.length);
  const number = useStore(view, ({ camera }) => currentPage(camera) + 1);
  const [moving, setMoving] = useState(false);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    return view.subscribe(({ camera }, before) => {
      if (camera.top === before.camera.top) return;
      setMoving(true);
      clearTimeout(timer);
      timer = setTimeout(() => setMoving(false), SHOWN_MS);
    });
  }, [view]);

  if (!moving) return null;
  return (
    <Floating style={styles.counter}>
      <Text variant="smallStrong">
        {number > total ? t('editor.newPage') : t('editor.pageOf', { number, total })}
      </Text>
    </Floating>
  );
}

const styles = StyleSheet.create({
  counter: { top: space.lg, right: space.lg, paddingHorizontal: space.md, pointerEvents: 'none' },
});
