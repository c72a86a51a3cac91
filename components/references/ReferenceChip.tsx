import BookOpen from 'lucide-react-native/icons/book-open';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { PageTarget } from '@/components/editor/PageTarget';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { Box } from '@/contract/bodies';
import { useOpenPassage } from '@/hooks/references/useOpenPassage';
import { useStores } from '@/hooks/useStores';
import { needsCheck, type Reference } from '@/lib/references/reference';
import { formatPassage } from '@/lib/scripture/passage';
import { t } from '@/locales';
import { paper } from '@/theme/paper';
import { radius, size, space } from '@/theme/tokens';
import { typeScale } from '@/theme/type';

export const CHIP_HEIGHT = 28;

/** The most that the label can grow within that height. The drawer's rows grow further. */
const MAX_FONT_SCALE = 1.5;

/** A chip is placed before it is drawn, so its label is measured from Inter's rough widths, in ems. */
function emsOf(char: string) {
  if (/[ :ijlI]/.test(char)) return 0.3;
  if (/[-1frt]/.test(char)) return 0.45;
  return /[mwMGHNO]/.test(char) ? 0.9 : 0.65;
}

export function chipWidth(reference: Reference, fontScale: number): number {
  const ems = [...formatPassage(reference.passage)].reduce((sum, char) => sum + emsOf(char), 0);
  const label = ems * typeScale.captionStrong.fontSize * Math.min(fontScale, MAX_FONT_SCALE);
  return label + (needsCheck(reference) ? size.smallIcon + space.xs : 0) + space.md + space.sm;
}

/** Its box is in points, and spread out so that a chip that has not moved is not drawn again. */
interface Props extends Box {
  reference: Reference;
  isIcon: boolean;
}

export const ReferenceChip = memo(function ReferenceChip({ reference, isIcon, ...box }: Props) {
  const { correction } = useStores();
  const openPassage = useOpenPassage();
  const passage = formatPassage(reference.passage);
  const isAmber = needsCheck(reference);
  const color = isAmber ? paper.text : paper.accent;
  const correct = () => correction.getState().open(reference);
  const actions = isAmber
    ? { label: t('references.check', { passage }), onPress: correct }
    : {
        label: passage,
        onPress: () => openPassage(reference.passage),
        longPress: { label: t('references.correct', { passage }), onPress: correct },
      };
  return (
    <PageTarget box={box} {...actions}>
      <View style={[styles.chip, isAmber && styles.amber, { width: box.w }]}>
        {(isAmber || isIcon) && (
          <Icon glyph={isAmber ? TriangleAlert : BookOpen} color={color} small />
        )}
        {!isIcon && (
          <Text
            variant="captionStrong"
            numberOfLines={1}
            selectable={false}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={{ color }}
          >
            {passage}
          </Text>
        )}
      </View>
    </PageTarget>
  );
});

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    height: CHIP_HEIGHT,
    borderRadius: radius.round,
    backgroundColor: paper.tint,
  },
  amber: {
    borderWidth: size.hairline,
    borderColor: paper.warningEdge,
    backgroundColor: paper.warning,
  },
});
