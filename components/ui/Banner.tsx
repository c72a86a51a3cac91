import type { ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles } from '@/theme/recipes';
import { radius, size, space } from '@/theme/tokens';
import { type Glyph, Icon } from './Icon';
import { Text } from './Text';

interface Props {
  message: string;
  glyph?: Glyph;
  /** Something is wrong and stays wrong until the user acts. */
  urgent?: boolean;
  /** Buttons after the message. */
  children?: ReactNode;
}

export function Banner({ message, glyph, urgent, children }: Props) {
  const styles = useStyles();
  return (
    <View role={urgent ? 'alert' : 'status'} style={[styles.banner, urgent && styles.urgent]}>
      {glyph && <Icon glyph={glyph} tone={urgent ? 'danger' : 'accent'} small />}
      <Text
        variant={urgent ? 'smallStrong' : 'small'}
        tone={urgent ? 'danger' : 'text'}
        style={styles.message}
      >
        {message}
      </Text>
      {children}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: size.target,
    paddingLeft: space.lg,
    paddingRight: space.xs,
    borderRadius: radius.control,
    backgroundColor: colors.tint,
  },
  urgent: {
    borderWidth: size.hairline,
    borderColor: colors.danger,
    backgroundColor: colors.surface,
  },
  message: { flex: 1, paddingVertical: space.sm, paddingRight: space.sm },
}));
