import { type ReactElement, type ReactNode, useState } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { controlHeight, createStylesHook, radius, spacing, typography, useTheme } from '@/theme';

import { FieldError } from './FieldError';
import { Column, Row } from '../layout/Layout';
import { Icon, type IconName } from '../shared/Icon';
import { Text } from '../shared/Text';

export interface TextFieldProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  label: string;
  /** Shows `label` as the placeholder, for a form with one field. */
  isLabelInside?: boolean;
  icon?: IconName;
  /** A unit before the text, such as "$". */
  prefix?: string;
  trailing?: ReactNode;
  hint?: string;
  errorMessage?: string;
  onBlur?: () => void;
}

export function TextField({
  label,
  isLabelInside = false,
  icon,
  prefix,
  trailing,
  hint,
  errorMessage,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  function handleBlur(): void {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <Column gap="sm">
      {!isLabelInside && <Text variant="bodySmallBold">{label}</Text>}
      <Row
        gap="sm"
        style={[styles.frame, isFocused && styles.focused, errorMessage !== undefined && styles.invalid]}
      >
        {icon && <Icon name={icon} color="onSurfaceVariant" />}
        {prefix !== undefined && <Text color="onSurfaceVariant">{prefix}</Text>}
        <TextInput
          aria-label={label}
          placeholder={isLabelInside ? label : undefined}
          placeholderTextColor={colors.onSurfaceVariant}
          cursorColor={colors.primary}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={2}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          style={[styles.input, inputProps.multiline && styles.multiline]}
          {...inputProps}
        />
        {trailing}
      </Row>
      <FieldError message={errorMessage} />
      {hint !== undefined && errorMessage === undefined && (
        <Text variant="caption" color="onSurfaceVariant">
          {hint}
        </Text>
      )}
    </Column>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: {
    paddingHorizontal: spacing.lg,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.error },
  // A lineHeight would misalign single-line text on iOS.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: controlHeight.button - 2,
    paddingVertical: spacing.md,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.onSurface,
  },
  multiline: { minHeight: 88, textAlignVertical: 'top' },
}));
