import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CodeScanner } from '@/components/form/CodeScanner';
import { DIGIT_CODE_LENGTH, DigitCodeField } from '@/components/form/DigitCodeField';
import { FieldError } from '@/components/form/FieldError';
import { SegmentedControl } from '@/components/form/SegmentedControl';
import { Column } from '@/components/layout/Layout';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { Button } from '@/components/shared/Button';
import { Text } from '@/components/shared/Text';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { ScreenProps } from '@/types/routes';
import { getErrorMessage, showToast } from '@/utils/feedback';

import { useCreateVisit } from '../hooks/useVisits';
import { parseCheckinLink } from '../utils/parseCheckinLink';

const inputModes = ['scan', 'type'] as const;

export function CheckInScreen({ navigation, route }: ScreenProps<'CheckIn'>): ReactElement {
  const { t } = useTranslation();
  const linkCode = route.params?.code;
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const createVisit = useCreateVisit();
  const [inputMode, setInputMode] = useState<(typeof inputModes)[number]>(linkCode ? 'type' : 'scan');
  const [typedCode, setTypedCode] = useState(linkCode ?? '');

  function submitCode(code: string): void {
    if (createVisit.isPending || !isOnline) return;
    createVisit.mutate(code, { onSuccess: ({ id }) => navigation.replace('VisitDetail', { visitId: id }) });
  }

  // The phone's own camera app opens the QR code as a link.
  const submitLinkCode = useEffectEvent(submitCode);
  useEffect(() => {
    if (linkCode) submitLinkCode(linkCode);
  }, [linkCode]);

  function handleScan(content: string): void {
    const code = parseCheckinLink(content);
    if (code) submitCode(code);
    else showToast({ type: 'error', title: t('visits.checkIn.unknownQrCode') });
  }

  function handleCodeChange(code: string): void {
    if (createVisit.isPending) return;
    setTypedCode(code);
    if (code.length === DIGIT_CODE_LENGTH) submitCode(code);
    else createVisit.reset();
  }

  return (
    <Screen>
      <ScreenHeader title={t('visits.checkIn.title')} dismissal="close" />
      <ScrollContent>
        <SegmentedControl
          options={inputModes.map((value) => ({ value, label: t(`visits.checkIn.${value}.label`) }))}
          selectedValue={inputMode}
          onSelect={setInputMode}
        />
        <Column gap="xs">
          <Text variant="headline" role="heading" align="center">
            {t('visits.checkIn.heading')}
          </Text>
          <Text color="onSurfaceVariant" align="center">
            {t(`visits.checkIn.${inputMode}.message`)}
          </Text>
        </Column>
        {inputMode === 'scan' && createVisit.error && (
          <Column align="center">
            <FieldError message={getErrorMessage(createVisit.error)} />
          </Column>
        )}
        {inputMode === 'scan' && isFocused && (
          <CodeScanner
            instruction={t(createVisit.isPending ? 'visits.checkIn.pending' : 'visits.checkIn.instruction')}
            onScan={handleScan}
          />
        )}
        {inputMode === 'type' && (
          <>
            <DigitCodeField
              label={t('visits.checkIn.code')}
              code={typedCode}
              error={createVisit.error}
              onChange={handleCodeChange}
            />
            <Button
              label={t('visits.checkIn.title')}
              isDisabled={typedCode.length < DIGIT_CODE_LENGTH}
              isPending={createVisit.isPending}
              requiresNetwork
              onPress={() => submitCode(typedCode)}
            />
          </>
        )}
      </ScrollContent>
    </Screen>
  );
}
