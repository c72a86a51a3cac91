import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { PageChips } from '@/components/references/PageChips';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { Box } from '@/contract/bodies';
import { useEditor, useEditorState } from '@/hooks/editor/useEditor';
import { useSpotlight } from '@/hooks/editor/useSpotlight';
import { useReadNote } from '@/hooks/references/useReadNote';
import { growBox } from '@/lib/ink/box';
import { PAGE_HEIGHT, PAGE_WIDTH } from '@/lib/ink/page';
import { pageAt, pageCorner, scaleOf } from '@/lib/stage/camera';
import { t } from '@/locales';
import { shownPageIds } from '@/stores/editor/state';
import { paper } from '@/theme/paper';
import { themedStyles } from '@/theme/recipes';
import { radius, shadow, size, space } from '@/theme/tokens';
import { PageIdContext, useCanvas } from './canvas/useCanvas';
import { PageTarget } from './PageTarget';

const ADD_PAGE_WIDTH = 168;

/** A view over each page in sight, which holds its chips and moves with it. */
export function PageOverlays() {
  const { noteId } = useEditor();
  const { view } = useCanvas();
  const pageIds = useEditorState(shownPageIds);
  const scale = useStore(view, (state) => state.scale);
  const inSight = useStore(
    view,
    useShallow(({ camera }) => pageIds.slice(pageAt(camera, 0), pageAt(camera, camera.height) + 1))
  );
  const spot = useSpotlight();
  useReadNote(noteId, inSight);

  return inSight.map((pageId) => (
    <PageOverlay key={pageId} pageId={pageId} index={pageIds.indexOf(pageId)} scale={scale}>
      {spot?.pageId === pageId && <Mark box={spot.box} scale={scale} />}
      {pageId === pageIds.at(-1) && <AddPage scale={scale} />}
    </PageOverlay>
  ));
}

interface PageProps {
  pageId: string;
  index: number;
  scale: number;
  children: ReactNode;
}

function PageOverlay({ pageId, index, scale, children }: PageProps) {
  const styles = useStyles();
  const { camera } = useCanvas().stage;
  const strokes = useEditorState(({ ink }) => ink[pageId]);
  const place = useAnimatedStyle(() => {
    const { x, y } = pageCorner(camera.get(), index);
    return {
      transform: [{ translateX: x }, { translateY: y }, { scale: scaleOf(camera.get()) / scale }],
    };
  });

  return (
    <Animated.View
      role="group"
      aria-label={t('editor.page', { number: index + 1 })}
      style={[styles.page, { width: PAGE_WIDTH * scale, height: PAGE_HEIGHT * scale }, place]}
    >
      <PageIdContext value={pageId}>
        {strokes && <PageChips pageId={pageId} strokes={strokes} scale={scale} />}
        {children}
      </PageIdContext>
    </Animated.View>
  );
}

function Mark({ box, scale }: { box: Box; scale: number }) {
  const { x, y, w, h } = growBox(box, space.sm);
  return (
    <View
      style={[
        useStyles().mark,
        { left: x * scale, top: y * scale, width: w * scale, height: h * scale },
      ]}
    />
  );
}

function AddPage({ scale }: { scale: number }) {
  const styles = useStyles();
  const editor = useEditor();
  const box = {
    x: (PAGE_WIDTH * scale - ADD_PAGE_WIDTH) / 2,
    y: PAGE_HEIGHT * scale + space.xxl,
    w: ADD_PAGE_WIDTH,
    h: size.target,
  };
  return (
    <PageTarget label={t('editor.addPage')} box={box} onPress={() => editor.addPage()}>
      <View style={styles.addPage}>
        <Icon glyph={Plus} tone="accent" />
        <Text variant="bodyStrong" tone="accent" maxFontSizeMultiplier={1.4}>
          {t('editor.addPage')}
        </Text>
      </View>
    </PageTarget>
  );
}

const useStyles = themedStyles((colors) => ({
  page: {
    // The rim rounds the paper's corners, for less than a rounded clip would cost each frame.
    boxShadow: `${shadow.boxShadow}, 0 0 0 2px ${colors.desk}`,
    position: 'absolute',
    left: 0,
    top: 0,
    transformOrigin: 'left top',
    borderRadius: radius.paper,
  },
  mark: {
    position: 'absolute',
    borderRadius: radius.control,
    backgroundColor: paper.mark,
    pointerEvents: 'none',
  },
  addPage: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    borderRadius: radius.round,
    backgroundColor: colors.surface,
  },
}));
