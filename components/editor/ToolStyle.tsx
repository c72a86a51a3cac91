import Slider from '@react-native-community/slider';
import { Platform, View } from 'react-native';
import { useStore } from 'zustand';
import { Pill } from '@/components/ui/Pill';
import { useEditorState } from '@/hooks/editor/useEditor';
import { useStores } from '@/hooks/useStores';
import { clamp } from '@/lib/clamp';
import { MAX_TOOL_WIDTH, MIN_TOOL_WIDTH } from '@/lib/ink/tools';
import { t } from '@/locales';
import { paper } from '@/theme/paper';
import { themedStyles, useColors } from '@/theme/recipes';
import { radius, size, space } from '@/theme/tokens';
import { Swatches } from './Swatches';

const WIDTH_STEP = 0.5;
const SLIDER_LENGTH = 150;
const ARROW_KEYS: Partial<Record<string, number>> = {
  ArrowLeft: -1,
  ArrowDown: -1,
  ArrowRight: 1,
  ArrowUp: 1,
};

function useToolStyle() {
  const { writing } = useStores();
  const tool = useEditorState((state) => state.tool);
  const style = useStore(writing, (settings) => settings[tool]);
  return {
    tool,
    ...style,
    change: (to: Partial<typeof style>) => writing.setState({ [tool]: { ...style, ...to } }),
  };
}

/** The chosen tool's mark at its true size. */
export function NibPreview() {
  const styles = useStyles();
  const { tool, width, color } = useToolStyle();
  const side = Math.max(width, 3);
  return (
    <View style={styles.scrap}>
      <View
        style={[
          styles.nib,
          { width: side, height: side },
          tool === 'eraser' ? styles.hollow : { backgroundColor: color },
        ]}
      />
    </View>
  );
}

export function WidthSlider() {
  const styles = useStyles();
  const colors = useColors();
  const { tool, width, change } = useToolStyle();
  // In a browser the slider has no value or keys of its own.
  const keyboard = Platform.OS === 'web' && {
    tabIndex: 0 as const,
    'aria-valuemin': MIN_TOOL_WIDTH,
    'aria-valuemax': MAX_TOOL_WIDTH,
    'aria-valuenow': width,
    onKeyDown: ({ nativeEvent }: { nativeEvent: { key: string } }) =>
      change({
        width: clamp(
          width + WIDTH_STEP * (ARROW_KEYS[nativeEvent.key] ?? 0),
          MIN_TOOL_WIDTH,
          MAX_TOOL_WIDTH
        ),
      }),
  };
  return (
    <View style={styles.row}>
      <Slider
        key={tool}
        accessibilityLabel={t('editor.width')}
        minimumValue={MIN_TOOL_WIDTH}
        maximumValue={MAX_TOOL_WIDTH}
        step={WIDTH_STEP}
        value={width}
        onValueChange={(to) => change({ width: to })}
        tapToSeek
        thumbTintColor={colors.accent}
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors.outline}
        style={styles.slider}
        {...keyboard}
      />
      <NibPreview />
    </View>
  );
}

/** The tool's colours, or for the eraser what it takes. */
export function ToolChoices() {
  const styles = useStyles();
  const { writing } = useStores();
  const { tool, color, change } = useToolStyle();
  const highlightsOnly = useStore(writing, (settings) => settings.eraseHighlightsOnly);
  if (tool !== 'eraser')
    return (
      <Swatches
        highlights={tool === 'highlighter'}
        value={color}
        onChange={(to) => change({ color: to })}
      />
    );
  return (
    <View style={styles.row}>
      <Pill
        label={t('editor.eraseAll')}
        selected={!highlightsOnly}
        onPress={() => writing.setState({ eraseHighlightsOnly: false })}
      />
      <Pill
        label={t('editor.eraseHighlights')}
        selected={highlightsOnly}
        onPress={() => writing.setState({ eraseHighlightsOnly: true })}
      />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  slider: { width: SLIDER_LENGTH, height: size.target },
  scrap: {
    width: space.xxl,
    height: space.xxl,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: size.hairline,
    borderColor: colors.hairline,
    backgroundColor: paper.sheet,
  },
  nib: { borderRadius: radius.round },
  hollow: { borderWidth: size.hairline, borderColor: paper.accent },
}));
