import { type ReactNode, useContext, useEffect, useLayoutEffect, useRef, useState } from 'react';
import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native';
import type { Box } from '@/contract/bodies';
import { opacity, radius, size } from '@/theme/tokens';
import { PageIdContext, useCanvas } from './canvas/useCanvas';

interface Props {
  label: string;
  /** What is drawn, in points from the page's corner. The target is grown to thumb size. */
  box: Box;
  onPress(): void;
  longPress?: { label: string; onPress(): void };
  children: ReactNode;
}

/** A button that lies on the paper: a still tap presses it, and a drag that starts on it draws. */
export function PageTarget({ label, box, onPress, longPress, children }: Props) {
  const { targets } = useCanvas();
  const pageId = useContext(PageIdContext);
  const [pressed, showPressed] = useState(false);
  const w = Math.max(box.w, size.target);
  const h = Math.max(box.h, size.target);
  const reach = { x: box.x - (w - box.w) / 2, y: box.y - (h - box.h) / 2, w, h };

  const target = { pageId, box, reach, onPress, onLongPress: longPress?.onPress, showPressed };
  const latest = useRef(target);
  useLayoutEffect(() => {
    latest.current = target;
  });
  useEffect(() => targets.add(latest), [targets]);

  // Pens, fingers and mice come through the stage. These are for keyboards and screen readers.
  const withoutPointer = {
    onClick: () => onPress(),
    onAccessibilityTap: onPress,
    accessibilityActions: [
      { name: 'activate', label },
      ...(longPress ? [{ name: 'longpress', label: longPress.label }] : []),
    ],
    onAccessibilityAction: ({ nativeEvent }: AccessibilityActionEvent) =>
      nativeEvent.actionName === 'activate' ? onPress() : longPress?.onPress(),
  };

  return (
    <View
      accessible
      role="button"
      aria-label={label}
      {...withoutPointer}
      style={[
        styles.target,
        { left: reach.x, top: reach.y, width: w, height: h },
        pressed && styles.pressed,
      ]}
    >
      <View style={{ width: box.w, height: box.h }}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  target: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    cursor: 'pointer',
  },
  pressed: { opacity: opacity.pressed },
});
