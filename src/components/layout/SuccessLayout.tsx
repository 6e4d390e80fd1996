import { type ReactElement, type ReactNode, useEffect } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { spacing } from '@/theme';
import { playSuccessHaptic } from '@/utils/feedback';
import nailFanGold from '@assets/artwork/nail-fan-gold.png';

import { Column } from './Layout';
import { Screen } from './Screen';
import { ScrollContent } from './ScrollContent';
import { Artwork } from '../shared/Artwork';
import { Button } from '../shared/Button';
import { Text } from '../shared/Text';

/** The window height that the text and the actions need. The artwork takes half of the remainder. */
const CONTENT_HEIGHT = 470;

interface Action {
  label: string;
  onPress: () => void;
}

interface Props {
  /** A large number above the title. */
  figure?: ReactNode;
  title: string;
  message: string;
  primaryAction: Action;
  secondaryAction?: Action;
  children?: ReactNode;
}

/** The full screen that ends a booking, check-in, points award, redemption or purchase. */
export function SuccessLayout({
  figure,
  title,
  message,
  primaryAction,
  secondaryAction,
  children,
}: Props): ReactElement {
  const artworkHeight = (useWindowDimensions().height - CONTENT_HEIGHT) / 2;
  useEffect(playSuccessHaptic, []);

  return (
    <Screen variant="gradient">
      <ScrollContent>
        <Column gap="lg" justify="space-evenly" style={styles.content}>
          <Artwork source={nailFanGold} style={{ height: artworkHeight, marginHorizontal: -spacing.xl }} />
          <Column gap="xs">
            {figure}
            <Text variant={figure ? 'headline' : 'display'} color="onGradient" role="heading" align="center">
              {title}
            </Text>
            <Text color="onGradientVariant" align="center">
              {message}
            </Text>
          </Column>
          <Column gap="md">{children}</Column>
        </Column>
        <Column gap="xs" style={styles.actions}>
          <Button variant="onGradient" {...primaryAction} />
          {secondaryAction && <Button variant="onGradientText" {...secondaryAction} />}
        </Column>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.sm },
  actions: { paddingHorizontal: spacing.sm },
});
