import Circle from 'lucide-react-native/icons/circle';
import Eraser from 'lucide-react-native/icons/eraser';
import Highlighter from 'lucide-react-native/icons/highlighter';
import Lasso from 'lucide-react-native/icons/lasso';
import Pen from 'lucide-react-native/icons/pen';
import Ruler from 'lucide-react-native/icons/ruler';
import Square from 'lucide-react-native/icons/square';
import Triangle from 'lucide-react-native/icons/triangle';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { IconButton } from '@/components/ui/IconButton';
import { PressArea } from '@/components/ui/PressArea';
import { SHAPE_KINDS } from '@/contract/bodies';
import { useEditor, useEditorState } from '@/hooks/editor/useEditor';
import { useStores } from '@/hooks/useStores';
import { TOOLS, type Tool } from '@/lib/ink/tools';
import { t } from '@/locales';
import { inkColors, paper } from '@/theme/paper';
import { themedStyles, useLayout } from '@/theme/recipes';
import { radius, size, space } from '@/theme/tokens';
import { Floating } from './Floating';
import { NibPreview, ToolChoices, WidthSlider } from './ToolStyle';
import { UndoRedo } from './UndoRedo';

const SHAPE_GLYPHS = { rect: Square, oval: Circle, triangle: Triangle };
const TOOL_GLYPHS = { pen: Pen, highlighter: Highlighter, eraser: Eraser, lasso: Lasso };

/** Narrower windows fold the width and colours behind one dot. */
const ROOM_FOR_ALL = 920;

export function Toolbar() {
  const styles = useStyles();
  const editor = useEditor();
  const { writing, pen } = useStores();
  const { width, isPhone } = useLayout();
  const { bottom } = useSafeAreaInsets();
  const settings = useStore(writing);
  const [chosen, rulerShown] = useEditorState((state) => [state.tool, state.rulerShown] as const);
  const [tray, setTray] = useState<'shapes' | 'style' | null>(null);
  const folded = width < ROOM_FOR_ALL;
  const trayPlace = [
    styles.tray,
    isPhone ? { bottom: size.bar + bottom + space.sm } : { top: size.bar + space.sm },
  ];

  useEffect(
    () => (tray ? pen.subscribe(({ isDown }) => isDown && setTray(null)) : undefined),
    [pen, tray]
  );

  const choose = (tool: Tool) => {
    editor.chooseTool(tool);
    setTray(tool === 'shape' && tray !== 'shapes' ? 'shapes' : null);
  };

  return (
    <View
      role="toolbar"
      aria-label={t('editor.toolbar')}
      style={[styles.toolbar, isPhone && { paddingBottom: bottom }]}
    >
      <View style={styles.row}>
        {TOOLS.map((tool) => (
          <View key={tool}>
            <IconButton
              glyph={tool === 'shape' ? SHAPE_GLYPHS[settings.shapeKind] : TOOL_GLYPHS[tool]}
              label={t(`editor.tools.${tool}`)}
              active={tool === chosen}
              onPress={() => choose(tool)}
            />
            {tool === chosen && tool !== 'eraser' && (
              <View style={[styles.colorBar, { backgroundColor: settings[tool].color }]} />
            )}
          </View>
        ))}
        <IconButton
          glyph={Ruler}
          label={t('editor.ruler')}
          active={rulerShown}
          onPress={editor.toggleRuler}
        />
        {!isPhone && <View style={styles.divider} />}
        {folded ? (
          <PressArea
            aria-label={t('editor.style')}
            aria-expanded={tray === 'style'}
            onPress={() => setTray(tray === 'style' ? null : 'style')}
            style={styles.dot}
          >
            <NibPreview />
          </PressArea>
        ) : (
          <>
            <WidthSlider />
            <View style={styles.divider} />
            <View style={styles.choices}>
              <ToolChoices />
            </View>
          </>
        )}
        {!isPhone && <View style={styles.divider} />}
        {!isPhone && <UndoRedo />}
      </View>

      {tray === 'style' && folded && (
        <Floating style={[trayPlace, styles.styleTray]}>
          <WidthSlider />
          <ToolChoices />
        </Floating>
      )}
      {tray === 'shapes' && chosen === 'shape' && (
        <Floating style={trayPlace}>
          {SHAPE_KINDS.map((shapeKind) => (
            <IconButton
              key={shapeKind}
              glyph={SHAPE_GLYPHS[shapeKind]}
              label={t(`editor.shapes.${shapeKind}`)}
              active={shapeKind === settings.shapeKind}
              onPress={() => {
                writing.setState({ shapeKind });
                setTray(null);
              }}
            />
          ))}
        </Floating>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  toolbar: {
    zIndex: 1,
    borderTopWidth: size.hairline,
    borderBottomWidth: size.hairline,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    height: size.bar - 2 * size.hairline,
  },
  colorBar: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    bottom: 2,
    height: 5,
    borderRadius: radius.round,
    borderWidth: size.hairline,
    borderColor: paper.tint,
    pointerEvents: 'none',
  },
  divider: {
    width: size.hairline,
    height: space.xl,
    marginHorizontal: space.md,
    backgroundColor: colors.hairline,
  },
  dot: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.control },
  // As wide as the widest choice, so that the tools stay put when it changes.
  choices: { minWidth: Object.keys(inkColors).length * size.target },
  tray: { alignSelf: 'center' },
  styleTray: { flexDirection: 'column', flexWrap: 'nowrap', paddingHorizontal: space.md },
}));
