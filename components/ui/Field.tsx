import type { ReactNode, Ref } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';
import { themedStyles, useColors } from '@/theme/recipes';
import { radius, size, space } from '@/theme/tokens';
import { typeScale } from '@/theme/type';
import { Text } from './Text';

interface Props extends TextInputProps {
  ref?: Ref<TextInput>;
  label: string;
  /** For a field whose surroundings already say what it is. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
  /** A button beside the field. */
  action?: ReactNode;
}

export function Field({ label, hideLabel, hint, error, action, ...props }: Props) {
  const styles = useStyles();
  const colors = useColors();
  const remark = error ?? hint;
  return (
    <View style={styles.field}>
      {!hideLabel && <Text variant="smallStrong">{label}</Text>}
      <View style={styles.line}>
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.muted}
          cursorColor={colors.accent}
          maxFontSizeMultiplier={2}
          style={[styles.input, error !== undefined && styles.invalid]}
          {...props}
        />
        {action}
      </View>
      {remark !== undefined && (
        <Text variant="small" tone={error ? 'danger' : 'muted'} aria-live="polite">
          {remark}
        </Text>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  field: { gap: space.xs },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.target,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.control,
    borderWidth: size.hairline,
    borderColor: colors.outline,
    outlineColor: colors.accent,
    backgroundColor: colors.surface,
    color: colors.text,
    fontFamily: typeScale.body.fontFamily,
    fontSize: typeScale.body.fontSize,
  },
  invalid: { borderColor: colors.danger, outlineColor: colors.danger },
}));
