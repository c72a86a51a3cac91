import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Path, Rect, Svg } from 'react-native-svg';
import { paper } from '@/theme/paper';
import { radius, shadow, size, space } from '@/theme/tokens';
import { Text } from './Text';

interface Props {
  title: string;
  message?: string;
  /** What to do next: usually one button. */
  children?: ReactNode;
}

/** Fills a screen or pane that has nothing to show, or that failed to load. */
export function EmptyState({ title, message, children }: Props) {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.state}>
      <RuledPage />
      <Text role="heading" aria-level={2} variant="title" style={styles.words}>
        {title}
      </Text>
      {message !== undefined && (
        <Text tone="muted" style={styles.words}>
          {message}
        </Text>
      )}
      <View style={styles.next}>{children}</View>
    </ScrollView>
  );
}

function RuledPage() {
  return (
    <View aria-hidden style={styles.page}>
      <Svg width={84} height={112}>
        <Path d="M0 34h84M0 50h84M0 66h84M0 82h84M0 98h84" stroke={paper.ruling} />
        <Path
          d="M13 46c3-1 6-8 4-9s-3 9 1 9 3-6 6-6-1 6 3 6 5-12 3-11-2 11 3 11c3 0 3-5 6-5s0 5 4 5 5-3 7-4"
          fill="none"
          stroke={paper.text}
          strokeWidth={1.5}
          strokeLinecap="round"
        />
        <Rect x={13} y={19} width={30} height={10} rx={5} fill={paper.tint} stroke={paper.accent} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.xl,
  },
  page: {
    ...shadow,
    marginBottom: space.lg,
    borderRadius: radius.paper,
    backgroundColor: paper.sheet,
    transform: [{ rotate: '-4deg' }],
  },
  words: { maxWidth: size.dialog, textAlign: 'center' },
  next: { alignItems: 'center', gap: space.lg, maxWidth: '100%', marginTop: space.md },
});
