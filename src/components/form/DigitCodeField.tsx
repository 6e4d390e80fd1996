import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { createStylesHook, radius, useTheme } from '@/theme';
import { getErrorMessage } from '@/utils/feedback';

import { FieldError } from './FieldError';
import { Column, Row } from '../layout/Layout';
import { Text } from '../shared/Text';

export const DIGIT_CODE_LENGTH = 6;

interface Props {
  label: string;
  code: string;
  error: Error | null;
  onChange: (code: string) => void;
}

/** Draws one cell per digit under a single transparent input, so that paste and autofill work. */
export function DigitCodeField({ label, code, error, onChange }: Props): ReactElement {
  const styles = useStyles();
  const { colors, scheme } = useTheme();

  function handleChangeText(text: string): void {
    const digits = text.replace(/\D/g, '');
    // Typing or pasting after a complete code starts a new one.
    const newDigits =
      code.length === DIGIT_CODE_LENGTH && digits.startsWith(code) ? digits.slice(DIGIT_CODE_LENGTH) : digits;
    onChange(newDigits.slice(0, DIGIT_CODE_LENGTH));
  }

  return (
    <Column gap="md" align="center">
      <View style={styles.field}>
        <Row gap="sm" aria-hidden>
          {Array.from({ length: DIGIT_CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[styles.cell, index === code.length && styles.activeCell, error && styles.invalidCell]}
            >
              <Text variant="headline">{code[index]}</Text>
            </View>
          ))}
        </Row>
        <TextInput
          aria-label={label}
          value={code}
          onChangeText={handleChangeText}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          caretHidden
          keyboardAppearance={scheme}
          selectionColor={colors.transparent}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
      <FieldError message={error && getErrorMessage(error)} />
    </Column>
  );
}

const useStyles = createStylesHook((colors) => ({
  field: { alignSelf: 'stretch' },
  cell: {
    flex: 1,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
    borderWidth: 1.5,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  activeCell: { borderColor: colors.primary },
  invalidCell: { borderColor: colors.error },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, color: colors.surface },
}));
