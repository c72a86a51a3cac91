import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/ui/Button';
import { t } from '@/locales';
import { radius, shadow, size, space } from '@/theme/tokens';

interface Props {
  onPress(): void;
  /** Over the bottom corner of the screen, under the thumb. */
  floating?: boolean;
}

export function NewNoteButton({ onPress, floating }: Props) {
  const { bottom, right } = useSafeAreaInsets();
  const corner = { bottom: bottom + space.lg, right: right + space.lg };
  return (
    <Button
      variant="filled"
      glyph={Plus}
      label={t('notes.new')}
      onPress={onPress}
      style={floating && [styles.floating, corner]}
    />
  );
}

const styles = StyleSheet.create({
  floating: {
    ...shadow,
    position: 'absolute',
    minHeight: size.bar,
    paddingRight: space.xl,
    borderRadius: radius.round,
  },
});
