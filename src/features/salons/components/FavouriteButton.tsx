import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

import { IconButton } from '@/components/shared/IconButton';
import { OfferPushPrompt } from '@/features/notifications/components/OfferPushPrompt';
import { useIsOnline } from '@/hooks/useIsOnline';
import { durationMs } from '@/theme';
import { playSelectionHaptic } from '@/utils/feedback';

import { useFavourite } from '../hooks/useFavourite';

interface Props {
  salon: { id: string; name: string; isFavourite: boolean };
}

export function FavouriteButton({ salon }: Props): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [isPromptOpen, setIsPromptOpen] = useState(false);
  const { isFavourite, toggleFavourite } = useFavourite(salon, () => setIsPromptOpen(true));
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  function handlePress(): void {
    playSelectionHaptic();
    scale.set(
      withSequence(
        withTiming(0.8, { duration: 0 }),
        withSpring(1, { duration: durationMs.medium, dampingRatio: 0.4 }),
      ),
    );
    toggleFavourite();
  }

  return (
    <Animated.View style={scaleStyle}>
      <IconButton
        icon={isFavourite ? 'heart' : 'heart-outline'}
        color="primary"
        label={t(isFavourite ? 'salons.favourites.remove' : 'salons.favourites.add', { name: salon.name })}
        isDisabled={!isOnline}
        onPress={handlePress}
      />
      {isPromptOpen && <OfferPushPrompt onClose={() => setIsPromptOpen(false)} />}
    </Animated.View>
  );
}
