import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { Column, Row } from '@/components/layout/Layout';
import { Icon } from '@/components/shared/Icon';
import { Text } from '@/components/shared/Text';
import { Touchable } from '@/components/shared/Touchable';
import { controlHeight, createStylesHook, radius, typography } from '@/theme';
import { playSelectionHaptic } from '@/utils/feedback';

import { type KeypadKey, keypadRows } from '../utils/keypadInput';

const SHORT_WINDOW_HEIGHT = 750;
const KEY_HEIGHT = 54;

export function Keypad({ onPressKey }: { onPressKey: (key: KeypadKey) => void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isShort = useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
  const gap = isShort ? 'xs' : 'sm';
  const labelsByKey: Partial<Record<KeypadKey, string>> = {
    '.': t('checkout.keypad.decimalPoint'),
    backspace: t('checkout.keypad.backspace'),
  };

  function handlePress(key: KeypadKey): void {
    playSelectionHaptic();
    onPressKey(key);
  }

  return (
    <Column gap={gap}>
      {keypadRows.map((keys) => (
        <Row key={keys[0]} gap={gap}>
          {keys.map((key) => (
            <Touchable
              key={key}
              aria-label={labelsByKey[key] ?? key}
              onPress={() => handlePress(key)}
              style={[styles.key, { height: isShort ? controlHeight.touchTarget : KEY_HEIGHT }]}
            >
              {key === 'backspace' ? (
                <Icon name="backspace-outline" size={24} />
              ) : (
                <Text variant="headline" style={styles.digit}>
                  {key}
                </Text>
              )}
            </Touchable>
          ))}
        </Row>
      ))}
    </Column>
  );
}

const useStyles = createStylesHook((colors) => ({
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
    backgroundColor: colors.surfaceVariant,
  },
  digit: { fontFamily: typography.caption.fontFamily },
}));
