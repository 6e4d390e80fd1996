import { formatDiscount } from '@/features/offers/utils/formatDiscount';
import type { Rewards, RewardTier } from '@/services/api/schema';

/** Returns the balance as a fraction of the next tier's cost, or 1 when it covers every tier. */
export function calculateTierProgress({ pointsBalance, nextTier }: Rewards): number {
  return nextTier ? pointsBalance / nextTier.pointsCost : 1;
}

/** Returns the highest tier that the balance covers only with the last `awardedPoints`. */
export function findUnlockedTier(
  { pointsBalance, tiers }: Rewards,
  awardedPoints: number,
): RewardTier | undefined {
  const previousBalance = pointsBalance - awardedPoints;
  return tiers.filter((tier) => tier.missingPoints === 0 && tier.pointsCost > previousBalance).at(-1);
}

/** Gives "$10 off" for a tier or a voucher. */
export function formatRewardValue({ valueCents }: { valueCents: number }): string {
  return formatDiscount({ discountCents: valueCents });
}
