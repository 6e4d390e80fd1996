import { buildRewards } from '@dev/fakes/api/loyaltyRoutes';

import { findUnlockedTier } from './tiers';

test.each([
  [240, undefined],
  [241, 1000],
  [1240, 1000],
])(
  'an award of %d that leaves 1,240 points unlocks the tier with pointsCost=%s',
  (awardedPoints, expectedCost) => {
    expect(findUnlockedTier(buildRewards(), awardedPoints)?.pointsCost).toBe(expectedCost);
  },
);
