import ExternalLink from 'lucide-react-native/icons/external-link';
import Pencil from 'lucide-react-native/icons/pencil';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';
import { InkCrop } from '@/components/ink/InkCrop';
import { AlsoInNotes } from '@/components/search/AlsoInNotes';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { PressArea } from '@/components/ui/PressArea';
import { Text } from '@/components/ui/Text';
import { useOpenPassage } from '@/hooks/references/useOpenPassage';
import { needsCheck, type Reference } from '@/lib/references/reference';
import { formatPassage } from '@/lib/scripture/passage';
import { t } from '@/locales';
import { paper } from '@/theme/paper';
import { themedStyles } from '@/theme/recipes';
import { radius, size, space } from '@/theme/tokens';

export interface RowActions {
  onShow(reference: Reference): void;
  onCorrect(reference: Reference): void;
  onLeave(): void;
}

function remarkOn(reference: Reference) {
  if (needsCheck(reference)) return t('references.unclear');
  return reference.source === 'device' ? undefined : t(`references.by.${reference.source}`);
}

export function ReferenceRow({ reference, ...actions }: RowActions & { reference: Reference }) {
  const styles = useStyles();
  const openPassage = useOpenPassage();
  const { noteId, pageId, box, strokeIds } = reference;
  const passage = formatPassage(reference.passage);
  const remark = remarkOn(reference);
  const isAmber = needsCheck(reference);
  const correct = () => actions.onCorrect(reference);
  return (
    <View style={styles.row}>
      <View style={styles.line}>
        <PressArea
          aria-label={t('references.show', { passage })}
          accessibilityHint={remark}
          onPress={() => actions.onShow(reference)}
          style={styles.main}
        >
          <View style={styles.words}>
            <Text variant="bodyStrong">{passage}</Text>
            {remark && (
              <Text variant="caption" tone="muted">
                {remark}
              </Text>
            )}
          </View>
          <InkCrop pageId={pageId} box={box} strokeIds={strokeIds} height={size.target} />
        </PressArea>
        {isAmber ? (
          <PressArea
            aria-label={t('references.review', { passage })}
            onPress={correct}
            style={styles.check}
          >
            <Icon glyph={TriangleAlert} color={paper.text} small />
            <Text variant="captionStrong" style={styles.onAmber}>
              {t('references.reviewShort')}
            </Text>
          </PressArea>
        ) : (
          <View style={styles.buttons}>
            <IconButton
              label={t('references.correct', { passage })}
              glyph={Pencil}
              tone="muted"
              onPress={correct}
            />
            <IconButton
              label={t('references.open', { passage })}
              glyph={ExternalLink}
              tone="accent"
              onPress={() => openPassage(reference.passage)}
            />
          </View>
        )}
      </View>
      {!isAmber && (
        <AlsoInNotes noteId={noteId} passage={reference.passage} onLeave={actions.onLeave} />
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    marginHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: size.hairline,
    borderTopColor: colors.hairline,
  },
  line: { flexDirection: 'row', alignItems: 'flex-end', gap: space.sm },
  main: { flex: 1, gap: space.xs },
  words: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.sm },
  buttons: { flexDirection: 'row' },
  check: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    minWidth: 2 * size.target,
    paddingHorizontal: space.sm,
    borderRadius: radius.control,
    backgroundColor: paper.warning,
  },
  onAmber: { color: paper.text },
}));
