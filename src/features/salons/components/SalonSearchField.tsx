import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';

import { Row } from '@/components/layout/Layout';
import { Icon } from '@/components/shared/Icon';
import { IconButton } from '@/components/shared/IconButton';
import { controlHeight, createStylesHook, radius, shadows, spacing, typography, useTheme } from '@/theme';

const MAX_SEARCH_LENGTH = 100;

interface Props {
  text: string;
  onChange: (text: string) => void;
}

export function SalonSearchField({ text, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  return (
    <Row gap="sm" style={styles.field}>
      <Icon name="search-outline" color="onSurfaceVariant" />
      <TextInput
        aria-label={t('salons.search.label')}
        placeholder={t('salons.search.label')}
        placeholderTextColor={colors.onSurfaceVariant}
        cursorColor={colors.primary}
        keyboardAppearance={scheme}
        value={text}
        onChangeText={onChange}
        maxLength={MAX_SEARCH_LENGTH}
        maxFontSizeMultiplier={1.5}
        autoCorrect={false}
        returnKeyType="search"
        style={styles.input}
      />
      {text !== '' && (
        <IconButton
          variant="plain"
          icon="close-circle"
          color="onSurfaceVariant"
          label={t('salons.search.clear')}
          onPress={() => onChange('')}
        />
      )}
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  field: {
    marginHorizontal: spacing.lg,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderRadius: radius.full,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: controlHeight.button,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.onSurface,
  },
}));
