import { View } from 'react-native';
import { Path, Svg } from 'react-native-svg';
import { PressArea } from '@/components/ui/PressArea';
import { Text } from '@/components/ui/Text';
import { RULINGS, type Ruling } from '@/contract/bodies';
import { ruleHeights } from '@/lib/ink/page';
import { t } from '@/locales';
import { paper } from '@/theme/paper';
import { themedStyles } from '@/theme/recipes';
import { radius, shadow, size, space } from '@/theme/tokens';

/** A miniature shows the page's top corner, where the rulings can be told apart. */
const MINIATURE = { width: 48, height: 64, viewBox: '0 60 288 384' };

interface Props {
  label: string;
  value: Ruling;
  onChange(ruling: Ruling): void;
}

export function RulingPicker({ label, value, onChange }: Props) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.choices}>
      {RULINGS.map((ruling) => (
        <PressArea
          key={ruling}
          role="radio"
          aria-checked={ruling === value}
          onPress={() => onChange(ruling)}
          style={[styles.choice, ruling === value && styles.chosen]}
        >
          <View aria-hidden style={styles.sheet}>
            <Svg {...MINIATURE}>
              {ruleHeights(ruling).map((y) => (
                <Path key={y} d={`M0 ${y}H288`} stroke={paper.ruling} strokeWidth={8} />
              ))}
            </Svg>
          </View>
          <Text variant="smallStrong" tone={ruling === value ? 'accent' : 'muted'}>
            {t(`ruling.${ruling}`)}
          </Text>
        </PressArea>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  choice: {
    flexGrow: 1,
    minWidth: '22%',
    paddingHorizontal: space.xs,
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.md,
    borderRadius: radius.control,
    borderWidth: size.hairline,
    borderColor: colors.surface,
  },
  chosen: { borderColor: colors.accent, backgroundColor: colors.tint },
  sheet: { ...shadow, borderRadius: radius.paper, backgroundColor: paper.sheet },
}));
