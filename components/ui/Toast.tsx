import X from 'lucide-react-native/icons/x';
import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { t } from '@/locales';
import { themedStyles } from '@/theme/recipes';
import { radius, shadow, size, space } from '@/theme/tokens';
import { Button } from './Button';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface Props {
  message: string;
  action?: { label: string; onPress(): void };
  onHide(): void;
}

export function Toast({ message, action, onHide }: Props) {
  const styles = useStyles();
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  const act = () => {
    onHide();
    action?.onPress();
  };
  return (
    <View role="alert" style={styles.toast}>
      <Text variant="small" style={styles.message}>
        {message}
      </Text>
      {action && <Button variant="plain" label={action.label} onPress={act} />}
      <IconButton label={t('app.hideMessage')} glyph={X} tone="muted" onPress={onHide} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  toast: {
    ...shadow,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    padding: space.xs,
    borderRadius: radius.control,
    borderWidth: size.hairline,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  message: { flexShrink: 1, paddingHorizontal: space.md, paddingVertical: space.sm },
}));
