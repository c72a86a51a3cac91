import { View } from 'react-native';
import { PressArea } from '@/components/ui/PressArea';
import { toggleState } from '@/components/ui/toggleState';
import { t } from '@/locales';
import { highlighterColors, inkColors, paper } from '@/theme/paper';
import { themedStyles } from '@/theme/recipes';
import { radius, space } from '@/theme/tokens';

type ColorName = keyof typeof inkColors | keyof typeof highlighterColors;

interface Props {
  highlights: boolean;
  value: string | undefined;
  onChange(color: string): void;
}

export function Swatches({ highlights, value, onChange }: Props) {
  const styles = useStyles();
  const palette = Object.entries(highlights ? highlighterColors : inkColors) as [
    ColorName,
    string,
  ][];
  return (
    <View style={styles.swatches}>
      {palette.map(([name, color]) => (
        <PressArea
          key={name}
          aria-label={t(`editor.colors.${name}`)}
          {...toggleState(color === value)}
          onPress={() => onChange(color)}
          style={styles.swatch}
        >
          <View style={[styles.ring, color === value && styles.chosen]}>
            <View style={[styles.dot, { backgroundColor: color }]} />
          </View>
        </PressArea>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  swatches: { flexDirection: 'row' },
  swatch: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
  ring: { padding: 1, borderRadius: radius.round, borderWidth: 2, borderColor: 'transparent' },
  chosen: { borderColor: colors.accent },
  // A rim of paper keeps dark ink visible on a dark toolbar.
  dot: {
    width: space.xl + 2,
    height: space.xl + 2,
    borderRadius: radius.round,
    borderWidth: 1.5,
    borderColor: paper.sheet,
  },
}));
