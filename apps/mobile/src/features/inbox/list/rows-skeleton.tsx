import { size } from '@inbox/design-tokens';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Skeleton, SkeletonGroup } from '../../../ui/feedback/skeleton';
import { RowLayout, RowLine } from '../row/row-layout';

const NAME_WIDTH_PERCENTAGES = [42, 56, 48, 46, 52, 58, 44];
const PREVIEW_WIDTH_RATIO = 1.5;

export function RowsSkeleton(): ReactNode {
  return (
    <SkeletonGroup>
      {NAME_WIDTH_PERCENTAGES.map((nameWidth, rowIndex) => (
        <View key={nameWidth} style={{ opacity: 1 - rowIndex / NAME_WIDTH_PERCENTAGES.length }}>
          <RowLayout avatar={<Skeleton width={size.avatarRow} height={size.avatarRow} />}>
            <RowLine trailing={<Skeleton width={34} />}>
              <Skeleton width={`${nameWidth}%`} />
            </RowLine>
            <RowLine>
              <Skeleton width={`${nameWidth * PREVIEW_WIDTH_RATIO}%`} />
            </RowLine>
            <RowLine>
              <Skeleton width={48} />
            </RowLine>
          </RowLayout>
        </View>
      ))}
    </SkeletonGroup>
  );
}
