import { View, type ViewProps } from 'react-native';
import { themedStyles } from '@/theme/recipes';
import { radius, shadow, size, space } from '@/theme/tokens';

/** A strip of controls over the paper. Unlike a menu, it lets the pen carry on beside it. */
export function Floating({ style, ...props }: ViewProps) {
  return <View style={[useStyles().strip, style]} {...props} />;
}

const useStyles = themedStyles((colors) => ({
  strip: {
    ...shadow,
    position: 'absolute',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.xs,
    borderRadius: radius.control + space.xs,
    borderWidth: size.hairline,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
  },
}));
