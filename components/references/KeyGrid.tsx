import type { ReactNode } from 'react';
import { View } from 'react-native';
import { PressArea, type PressAreaProps } from '@/components/ui/PressArea';
import { toggleState } from '@/components/ui/toggleState';
import { themedStyles } from '@/theme/recipes';
import { radius, space } from '@/theme/tokens';

const HALF_GAP = space.xs / 2;

/** Rows of `Key`s that share out the height of their parent. */
export function KeyGrid({ children }: { children: ReactNode }) {
  return <View style={useStyles().grid}>{children}</View>;
}

interface KeyProps extends PressAreaProps {
  /** How many such keys make a row. */
  across: number;
  selected?: boolean;
}

export function Key({ across, selected, ...props }: KeyProps) {
  const styles = useStyles();
  return (
    // Rounded down, since a row that adds up to a hair over 100% wraps early.
    <View style={[styles.cell, { width: `${Math.floor(10_000 / across - 1) / 100}%` }]}>
      <PressArea
        {...toggleState(selected)}
        style={[styles.key, selected && styles.selected]}
        {...props}
      />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  grid: { flexGrow: 1, flexDirection: 'row', flexWrap: 'wrap', alignContent: 'stretch' },
  cell: { padding: HALF_GAP },
  key: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    backgroundColor: colors.background,
  },
  selected: { backgroundColor: colors.accent },
}));
