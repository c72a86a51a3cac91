import { Children, type ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles } from '@/theme/recipes';
import { radius, size, space } from '@/theme/tokens';
import { Text } from './Text';

interface Props {
  title?: string;
  footnote?: string;
  children: ReactNode;
}

/** A titled group, with a hairline between its children. */
export function Card({ title, footnote, children }: Props) {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      {title !== undefined && (
        <Text role="heading" aria-level={2} variant="smallStrong" tone="muted" style={styles.inset}>
          {title}
        </Text>
      )}
      <View style={styles.card}>
        {Children.map(Children.toArray(children), (child, index) => (
          <View style={index > 0 && styles.divided}>{child}</View>
        ))}
      </View>
      {footnote !== undefined && (
        <Text variant="small" tone="muted" style={styles.inset}>
          {footnote}
        </Text>
      )}
    </View>
  );
}

/** A part of a card that holds anything but a row. */
export function CardBody({ children }: { children: ReactNode }) {
  return <View style={useStyles().body}>{children}</View>;
}

const useStyles = themedStyles((colors) => ({
  group: { gap: space.sm },
  inset: { paddingHorizontal: space.lg },
  card: {
    borderRadius: radius.control,
    borderWidth: size.hairline,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
  },
  divided: { borderTopWidth: size.hairline, borderTopColor: colors.hairline },
  body: { padding: space.lg, gap: space.md },
}));
