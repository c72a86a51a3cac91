import { View } from 'react-native';
import { themedStyles } from '@/theme/recipes';
import { radius, space } from '@/theme/tokens';

/** `done` runs from 0 to 1. */
export function ProgressBar({ label, done }: { label: string; done: number }) {
  const styles = useStyles();
  const percent = Math.round(done * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: { borderRadius: radius.round, backgroundColor: colors.hairline, overflow: 'hidden' },
  fill: { height: space.xs, backgroundColor: colors.accent },
}));
