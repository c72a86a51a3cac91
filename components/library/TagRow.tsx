import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState } from 'react';
import { View } from 'react-native';
import { PressArea, type PressAreaProps } from '@/components/ui/PressArea';
import { Row } from '@/components/ui/Row';
import { toggleState } from '@/components/ui/toggleState';
import { TAG_COLORS, type Tag } from '@/lib/library/tags';
import { t } from '@/locales';
import { themedStyles } from '@/theme/recipes';
import { radius, size, space } from '@/theme/tokens';

interface Props {
  tag: Tag;
  /** Whether the note has the tag. */
  checked: boolean;
  onToggle(): void;
  onRecolor(color: string): void;
}

/** A tag to put on or take off the note. Its dot opens the choice of colours. */
export function TagRow({ tag, checked, onToggle, onRecolor }: Props) {
  const styles = useStyles();
  const [isColoring, setIsColoring] = useState(false);
  return (
    <View>
      <View style={styles.line}>
        <Row
          label={tag.name}
          glyph={checked ? CircleCheck : Circle}
          tone={checked ? 'accent' : 'text'}
          {...toggleState(checked)}
          style={styles.name}
          onPress={onToggle}
        />
        <Dot
          color={tag.color}
          aria-label={t('tags.colorOf', { name: tag.name })}
          aria-expanded={isColoring}
          onPress={() => setIsColoring(!isColoring)}
        />
      </View>
      {isColoring && (
        <View style={styles.colors}>
          {TAG_COLORS.map(({ name, color }) => (
            <Dot
              key={name}
              color={color}
              aria-label={t(`tags.colors.${name}`)}
              {...toggleState(color === tag.color)}
              style={color === tag.color && styles.chosen}
              onPress={() => onRecolor(color)}
            />
          ))}
        </View>
      )}
    </View>
  );
}

function Dot({ color, style, ...props }: PressAreaProps & { color: string }) {
  const styles = useStyles();
  return (
    <PressArea style={[styles.target, style]} {...props}>
      <View style={[styles.dot, { backgroundColor: color }]} />
    </PressArea>
  );
}

const useStyles = themedStyles((colors) => ({
  line: { flexDirection: 'row', alignItems: 'center' },
  name: { flex: 1, minHeight: size.target, paddingHorizontal: space.md },
  colors: {
    alignSelf: 'flex-end',
    flexDirection: 'row',
    flexWrap: 'wrap',
    maxWidth: '100%',
    borderRadius: size.target / 2,
    backgroundColor: colors.background,
  },
  target: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
  chosen: { borderWidth: size.hairline, borderColor: colors.accent, backgroundColor: colors.tint },
  dot: { width: size.icon, height: size.icon, borderRadius: radius.round },
}));
