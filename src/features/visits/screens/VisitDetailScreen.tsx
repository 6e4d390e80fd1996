import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EmptyState } from '@/components/feedback/EmptyState';
import { QueryScreen } from '@/components/feedback/QueryScreen';
import { Row } from '@/components/layout/Layout';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { SuccessLayout } from '@/components/layout/SuccessLayout';
import { Button } from '@/components/shared/Button';
import { CountUpText } from '@/components/shared/CountUpText';
import { GradientPanel } from '@/components/shared/GradientPanel';
import { Icon } from '@/components/shared/Icon';
import { Text } from '@/components/shared/Text';
import { PushPermissionCard } from '@/features/notifications/components/PushPermissionCard';
import { usePhoneCall } from '@/features/salons/hooks/usePhoneCall';
import type { Visit } from '@/services/api/schema';
import type { ScreenProps } from '@/types/routes';
import { formatLocalTime } from '@/utils/dateFormat';
import { joinDetails } from '@/utils/joinDetails';
import { formatCents, formatInteger } from '@/utils/numberFormat';

import { BalancePanel } from '../components/BalancePanel';
import { useVisit } from '../hooks/useVisits';

const componentsByStatus = { pending: PendingVisit, approved: ApprovedVisit, rejected: RejectedVisit };

export function VisitDetailScreen({ route }: ScreenProps<'VisitDetail'>): ReactElement {
  return (
    <QueryScreen query={useVisit(route.params.visitId)} skeletonHeights={[180, 96, 120]}>
      {(visit) => {
        const StatusComponent = componentsByStatus[visit.status];
        return <StatusComponent visit={visit} />;
      }}
    </QueryScreen>
  );
}

function PendingVisit({ visit }: { visit: Visit }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <SuccessLayout
      title={t('visits.pending.title')}
      message={joinDetails(visit.salon.name, formatLocalTime(visit.localCreatedAt))}
      primaryAction={{ label: t('common.done'), onPress: () => navigation.goBack() }}
    >
      <GradientPanel>
        <Row gap="md">
          <Icon name="hourglass-outline" size={24} color="gold" />
          <Text variant="bodySmall" color="onGradient">
            {t('visits.pending.message')}
          </Text>
        </Row>
      </GradientPanel>
      <PushPermissionCard />
    </SuccessLayout>
  );
}

function ApprovedVisit({ visit }: { visit: Visit }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { salon, amountCents = 0, pointsAwarded } = visit;
  return (
    <SuccessLayout
      figure={
        <CountUpText
          value={pointsAwarded}
          format={(points) => `+${formatInteger(points)}`}
          variant="balance"
          color="gold"
          align="center"
          allowFontScaling={false}
          style={styles.points}
        />
      }
      title={t('visits.approved.title')}
      message={t('visits.approved.message', { amount: formatCents(amountCents), salon: salon.name })}
      primaryAction={{
        label: t('visits.approved.bookNext'),
        onPress: () => navigation.dispatch(StackActions.replace('Book', { salonId: salon.id })),
      }}
      secondaryAction={{ label: t('common.done'), onPress: () => navigation.goBack() }}
    >
      <BalancePanel visit={visit} />
    </SuccessLayout>
  );
}

function RejectedVisit({ visit: { salon } }: { visit: Visit }): ReactElement {
  const { t } = useTranslation();
  const callSalon = usePhoneCall(salon.phone);
  return (
    <Screen>
      <ScreenHeader dismissal="close" />
      <ScrollContent>
        <EmptyState
          icon="alert"
          title={t('visits.rejected.title')}
          message={t('visits.rejected.message', { salon: salon.name })}
        >
          {salon.phone !== '' && (
            <Button
              icon="call-outline"
              label={t('salons.callNumber', { phone: salon.phone })}
              onPress={callSalon}
            />
          )}
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  points: { fontSize: 68, lineHeight: 80 },
});
