import { type ReactNode, useState } from 'react';
import { Platform, ScrollView, View } from 'react-native';
import { t } from '@/locales';
import { themedStyles } from '@/theme/recipes';
import { radius, shadow, size, space } from '@/theme/tokens';
import { Button } from './Button';
import { Overlay } from './Overlay';
import { Text } from './Text';

interface Props {
  title: string;
  message?: string;
  cancelLabel?: string;
  onCancel(): void;
  confirm?: { label: string; destructive?: boolean; onPress(): void };
  children?: ReactNode;
}

/** A question, open while it is mounted. To ask from a sheet, mount it inside that sheet. */
export function Dialog({ title, message, cancelLabel, onCancel, confirm, children }: Props) {
  const styles = useStyles();
  // On iOS, a sheet that closes together with its dialog stays on the screen.
  const [leaving, setLeaving] = useState(false);
  return (
    <Overlay
      label={title}
      visible={!leaving}
      onClose={onCancel}
      onGone={leaving ? confirm?.onPress : undefined}
    >
      <View style={styles.card}>
        <ScrollView style={styles.words} contentContainerStyle={styles.content}>
          <Text role="heading" aria-level={2} variant="title">
            {title}
          </Text>
          {message !== undefined && <Text tone="muted">{message}</Text>}
          {children}
        </ScrollView>
        <View style={styles.buttons}>
          <Button label={cancelLabel ?? t('app.cancel')} onPress={onCancel} />
          {confirm && (
            <Button
              label={confirm.label}
              variant={confirm.destructive ? 'danger' : 'filled'}
              onPress={Platform.OS === 'ios' ? () => setLeaving(true) : confirm.onPress}
            />
          )}
        </View>
      </View>
    </Overlay>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    ...shadow,
    width: '90%',
    maxWidth: size.dialog,
    maxHeight: '85%',
    gap: space.xl,
    padding: space.xl,
    borderRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  words: { outlineWidth: 0, outlineStyle: 'solid' },
  content: { gap: space.md, paddingBottom: space.xs },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: space.sm },
}));
