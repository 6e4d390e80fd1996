import type { ReactElement } from 'react';
import { Trans, useTranslation } from 'react-i18next';

import { Text } from '@/components/shared/Text';
import type { Rewards } from '@/services/api/schema';
import { formatInteger } from '@/utils/numberFormat';

import { formatRewardValue } from '../utils/tiers';

/** "760 more for $20 off", on the brand gradient. */
export function NextTierText({ rewards: { nextTier } }: { rewards: Rewards }): ReactElement {
  const { t } = useTranslation();
  return (
    <Text variant="caption" color="onGradient">
      {nextTier ? (
        <Trans
          i18nKey="rewards.nextTier"
          values={{ points: formatInteger(nextTier.missingPoints), reward: formatRewardValue(nextTier) }}
          components={{ bold: <Text variant="captionBold" color="onGradient" /> }}
        />
      ) : (
        t('rewards.allTiersUnlocked')
      )}
    </Text>
  );
}
