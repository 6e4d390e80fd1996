import { Asset } from 'expo-asset';

import deepHand from '@assets/try-on/sample-hand-deep.jpg';
import lightHand from '@assets/try-on/sample-hand-light.jpg';
import mediumHand from '@assets/try-on/sample-hand-medium.jpg';
import tanHand from '@assets/try-on/sample-hand-tan.jpg';

export const sampleHands = [
  { skinTone: 'light', assetId: lightHand },
  { skinTone: 'medium', assetId: mediumHand },
  { skinTone: 'tan', assetId: tanHand },
  { skinTone: 'deep', assetId: deepHand },
] as const;

/** Returns the URI of a file that holds the bundled image `assetId`. */
export async function loadAssetUri(assetId: number): Promise<string> {
  // In an Android release, fromModule reports a drawable's name as localUri. A new Asset copies the drawable to a file.
  const { name, type, hash, uri } = Asset.fromModule(assetId);
  const { localUri } = await new Asset({ name, type, hash, uri }).downloadAsync();
  return localUri ?? uri;
}
