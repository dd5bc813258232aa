import { radius, spacing } from '@inbox/design-tokens';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Skeleton, SkeletonGroup } from '../../../ui/feedback/skeleton';

export const CARD_AVATAR_SIZE = 76;

export function CardSkeleton(): ReactNode {
  return (
    <SkeletonGroup style={styles.skeleton}>
      <Skeleton width={CARD_AVATAR_SIZE} height={CARD_AVATAR_SIZE} />
      <Skeleton width="44%" height={18} />
      <Skeleton width="28%" />
      <Skeleton width="100%" height={60} radius={radius.card} />
      <Skeleton width="100%" height={146} radius={radius.card} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  skeleton: { alignItems: 'center', gap: spacing.lg, paddingTop: spacing.sm, paddingHorizontal: spacing.lg },
});
