import { radius, spacing } from '@inbox/design-tokens';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Skeleton, SkeletonGroup } from '../../../ui/feedback/skeleton';
import { OverflowScrollView } from '../../../ui/layout/overflow-scroll-view';
import { RequestErrorState } from '../../requests/request-error-state';
import type { ThreadRequest } from './use-open-thread';

const SKELETON_BUBBLES = [
  { width: '58%', height: 52, alignSelf: 'flex-start' },
  { width: '72%', height: 74, alignSelf: 'flex-end' },
  { width: '40%', height: 52, alignSelf: 'flex-start' },
  { width: '66%', height: 74, alignSelf: 'flex-start' },
  { width: '52%', height: 52, alignSelf: 'flex-end' },
] as const;

/** Replaces a thread that has not loaded: a skeleton, or the error with Retry. */
export function ThreadFallback({ request }: { request: ThreadRequest }): ReactNode {
  if (request.error) {
    return (
      <OverflowScrollView>
        <RequestErrorState error={request.error} onRetry={request.retry} />
      </OverflowScrollView>
    );
  }
  return (
    <SkeletonGroup style={styles.skeleton}>
      {SKELETON_BUBBLES.map(({ width, height, alignSelf }) => (
        <Skeleton key={width} width={width} height={height} radius={radius.bubble} style={{ alignSelf }} />
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  skeleton: { flex: 1, justifyContent: 'flex-end', gap: spacing.sm, padding: spacing.md, overflow: 'hidden' },
});
