import { size } from '@inbox/design-tokens';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Skeleton, SkeletonGroup } from '../../../ui/feedback/skeleton';
import { RowLayout, RowLine } from '../row/row-layout';

const LINE_WIDTHS = [
  { name: '42%', preview: '64%' },
  { name: '56%', preview: '82%' },
  { name: '48%', preview: '76%' },
  { name: '46%', preview: '62%' },
  { name: '52%', preview: '70%' },
  { name: '58%', preview: '80%' },
  { name: '44%', preview: '66%' },
] as const;

export function RowsSkeleton(): ReactNode {
  return (
    <SkeletonGroup>
      {LINE_WIDTHS.map(({ name, preview }, rowIndex) => (
        <View key={name} style={{ opacity: 1 - rowIndex / LINE_WIDTHS.length }}>
          <RowLayout avatar={<Skeleton width={size.avatarRow} height={size.avatarRow} />}>
            <RowLine trailing={<Skeleton width={34} />}>
              <Skeleton width={name} />
            </RowLine>
            <RowLine>
              <Skeleton width={preview} />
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
