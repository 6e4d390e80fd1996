import type { PathConfigMap } from '@react-navigation/native';

import { AdjustNailsScreen } from '@/features/try-on/screens/AdjustNailsScreen';
import { TryOnDetailScreen } from '@/features/try-on/screens/TryOnDetailScreen';
import { TryOnEditorScreen } from '@/features/try-on/screens/TryOnEditorScreen';
import { TryOnGalleryScreen } from '@/features/try-on/screens/TryOnGalleryScreen';
import type { TryOnRoutes } from '@/types/tryOnRoutes';

import { Stack } from './Stack';

export const tryOnScreens = (
  // A drag on a photo pans it or moves a nail, so the back gesture starts only at the screen's edge.
  <Stack.Group screenOptions={{ fullScreenGestureEnabled: false }}>
    <Stack.Screen name="TryOnEditor" component={TryOnEditorScreen} />
    <Stack.Screen name="AdjustNails" component={AdjustNailsScreen} />
    <Stack.Screen name="TryOnGallery" component={TryOnGalleryScreen} />
    <Stack.Screen name="TryOnDetail" component={TryOnDetailScreen} />
  </Stack.Group>
);

export const tryOnLinkPaths: PathConfigMap<TryOnRoutes> = {
  TryOnGallery: 'try-ons',
  TryOnDetail: 'try-ons/:tryOnId',
};
