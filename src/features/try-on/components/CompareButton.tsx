import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { Icon } from '@/components/shared/Icon';
import { Text } from '@/components/shared/Text';
import { controlHeight, createStylesHook, radius, spacing } from '@/theme';

interface Props {
  isComparing: boolean;
  onChange: (isComparing: boolean) => void;
}

/** Shows the original photo while held. A screen reader's activation toggles it instead. */
export function CompareButton({ isComparing, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      accessibilityState={{ selected: isComparing }}
      accessibilityActions={[{ name: 'activate' }]}
      onAccessibilityAction={() => onChange(!isComparing)}
      onAccessibilityTap={() => onChange(!isComparing)}
      hitSlop={(controlHeight.touchTarget - controlHeight.chip) / 2}
      onPressIn={() => onChange(true)}
      onPressOut={() => onChange(false)}
      style={styles.button}
    >
      <Icon name={isComparing ? 'eye' : 'eye-outline'} size={16} color="onPhoto" />
      <Text variant="captionBold" color="onPhoto" selectable={false}>
        {t('tryOn.editor.compare')}
      </Text>
    </Pressable>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: 6,
    minHeight: controlHeight.chip,
    paddingHorizontal: spacing.md,
    borderRadius: radius.full,
    backgroundColor: colors.photoOverlay,
  },
}));
