import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, Row } from '@/components/layout/Layout';
import { Icon, type IconName } from '@/components/shared/Icon';
import { IconButton } from '@/components/shared/IconButton';
import { Text } from '@/components/shared/Text';
import { Touchable } from '@/components/shared/Touchable';
import { controlHeight, spacing } from '@/theme';
import { formatCents, formatSigned } from '@/utils/numberFormat';

interface AppliedDeductionProps {
  icon: IconName;
  label: string;
  caption?: string;
  /** Undefined without a preview. */
  amountCents: number | undefined;
  onRemove: () => void;
}

export function AppliedDeductionRow({
  icon,
  label,
  caption,
  amountCents,
  onRemove,
}: AppliedDeductionProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Row gap="sm">
      <Icon name={icon} size={18} color="success" />
      <Column flex={1}>
        <Text variant="bodySmall" color="success">
          {label}
        </Text>
        {caption !== undefined && (
          <Text variant="caption" color="onSurfaceVariant">
            {caption}
          </Text>
        )}
      </Column>
      <Row style={styles.trailing}>
        {amountCents !== undefined && (
          <Text variant="bodySmallBold" color="success">
            {formatSigned(-amountCents, formatCents)}
          </Text>
        )}
        <IconButton
          variant="plain"
          icon="close-circle-outline"
          color="onSurfaceVariant"
          label={t('checkout.deductions.remove', { label })}
          onPress={onRemove}
        />
      </Row>
    </Row>
  );
}

interface DeductionActionProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

export function DeductionActionRow({ icon, label, onPress }: DeductionActionProps): ReactElement {
  return (
    <Touchable onPress={onPress}>
      <Row gap="sm" style={styles.action}>
        <Icon name={icon} size={18} color="primary" />
        <Text variant="bodySmallBold" color="primary">
          {label}
        </Text>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  trailing: { marginRight: -spacing.md },
  action: { minHeight: controlHeight.touchTarget },
});
