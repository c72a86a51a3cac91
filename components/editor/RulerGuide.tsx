import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedReaction, useAnimatedStyle } from 'react-native-reanimated';
import { Path, Svg } from 'react-native-svg';
import { scheduleOnRN } from 'react-native-worklets';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useStores } from '@/hooks/useStores';
import { angleOf, degreesOf, LONGEST_RULER, RULER_BREADTH, RULER_GRIP } from '@/lib/stage/ruler';
import { t } from '@/locales';
import { paper } from '@/theme/paper';
import { radius, shadow, size } from '@/theme/tokens';
import { useCanvas } from './canvas/useCanvas';

const TICK_SPACING = 10;
const TICKS = Array.from({ length: LONGEST_RULER / TICK_SPACING }, (_, i) => {
  const length = i % 5 === 0 ? 12 : 6;
  return `M${i * TICK_SPACING - 0.5} 0v${length}m0 ${RULER_BREADTH - 2 * length - 2}v${length}`;
}).join('');

/** Shows the ruler. The stage moves it and draws along it. */
export function RulerGuide() {
  const { ruler } = useCanvas().stage;
  const { device } = useStores();
  const [degrees, setDegrees] = useState(0);

  const onTurn = (to: number) => {
    setDegrees(to);
    if (to % 45 === 0) device.tick?.();
  };
  useAnimatedReaction(
    () => {
      const now = ruler.get();
      return now && degreesOf(now);
    },
    (now, before) => {
      if (now !== null && now !== before) scheduleOnRN(onTurn, now);
    }
  );

  const place = useAnimatedStyle(() => {
    const now = ruler.get();
    if (!now) return { opacity: 0 };
    const transform = [
      { translateX: now.x - now.length / 2 },
      { translateY: now.y - RULER_BREADTH / 2 },
      { rotate: `${angleOf(now)}rad` },
    ];
    return { opacity: 1, width: now.length, transform };
  });
  const upright = useAnimatedStyle(() => {
    const now = ruler.get();
    return { transform: [{ rotate: `${now ? -angleOf(now) : 0}rad` }] };
  });

  const grip = (
    <View style={styles.grip}>
      <Icon glyph={RotateCw} color={paper.accent} small />
    </View>
  );
  return (
    <Animated.View style={[styles.ruler, place]}>
      <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Path d={TICKS} stroke={paper.accent} />
      </Svg>
      {grip}
      <Animated.View style={upright}>
        <Text variant="bodyStrong" maxFontSizeMultiplier={1.4} style={styles.angle}>
          {t('editor.angle', { degrees })}
        </Text>
      </Animated.View>
      {grip}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  ruler: {
    ...shadow,
    position: 'absolute',
    left: 0,
    top: 0,
    height: RULER_BREADTH,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    borderRadius: radius.paper,
    borderWidth: size.hairline,
    borderColor: paper.accent,
    backgroundColor: paper.ruler,
  },
  grip: { width: RULER_GRIP, alignItems: 'center' },
  angle: { color: paper.accent },
});
