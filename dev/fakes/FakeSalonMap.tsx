import type { ReactElement } from 'react';
import { View } from 'react-native';

export function FakeSalonMap(): ReactElement {
  return <View />;
}
