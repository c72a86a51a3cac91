import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';
import type { Ruling } from '@/contract/bodies';
import { useStores } from '@/hooks/useStores';
import { PAGE_HEIGHT, PAGE_WIDTH, RULE_THICKNESS, ruleHeights } from '@/lib/ink/page';
import { paper } from '@/theme/paper';
import { radius, shadow } from '@/theme/tokens';
import { drawThumbnail } from './drawThumbnail';

export const thumbnailHeight = (width: number) => Math.round((width * PAGE_HEIGHT) / PAGE_WIDTH);

interface Props {
  /** Null shows blank paper. */
  pageId: string | null;
  ruling: Ruling;
  width: number;
  /** A list that mounts pages before they are seen sets this to false on those, so that they wait. */
  inView?: boolean;
}

/** A small picture of a page. It does no work while another screen covers its own. */
export function PageThumbnail({ pageId, ruling, width, inView = true }: Props) {
  const { thumbnails } = useStores();
  const isFocused = useIsFocused();
  const isInView = useEffectEvent(() => inView);
  const [picture, setPicture] = useState<{ pageId: string; uri: string }>();

  useEffect(() => {
    if (!pageId || !isFocused) return;
    return thumbnails.watch({ pageId, ruling }, drawThumbnail, {
      isInView: () => isInView(),
      show: (uri) => setPicture({ pageId, uri }),
    });
  }, [thumbnails, pageId, ruling, isFocused]);

  const box = { width, height: thumbnailHeight(width) };
  return (
    <View aria-hidden style={[styles.sheet, box]}>
      {picture?.pageId === pageId ? (
        <Image source={{ uri: picture.uri }} fadeDuration={0} style={[styles.picture, box]} />
      ) : (
        <Rules ruling={ruling} />
      )}
    </View>
  );
}

function Rules({ ruling }: { ruling: Ruling }) {
  const lines = ruleHeights(ruling).map((y) => `M0 ${y}H${PAGE_WIDTH}`);
  return (
    <Svg width="100%" height="100%" viewBox={`0 0 ${PAGE_WIDTH} ${PAGE_HEIGHT}`}>
      <Path d={lines.join('')} stroke={paper.ruling} strokeWidth={RULE_THICKNESS} />
    </Svg>
  );
}

const styles = StyleSheet.create({
  // A browser would answer a long press on the picture with its own image menu.
  sheet: {
    ...shadow,
    borderRadius: radius.paper,
    backgroundColor: paper.sheet,
    pointerEvents: 'none',
  },
  picture: { borderRadius: radius.paper },
});
