import { radius } from '@inbox/design-tokens';
import type { Tag } from '@inbox/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_COMPACT_FONT_SCALE, Text } from '../../../ui/text/text';
import { useTagColors } from './tag-colors';

export function TagChip({ tag }: { tag: Tag }): ReactNode {
  const { background, foreground } = useTagColors(tag);
  return (
    <View style={[styles.chip, { backgroundColor: background }]}>
      <Text
        variant="caption"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={{ color: foreground }}
      >
        {tag.label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: { flexShrink: 1, justifyContent: 'center', minHeight: 20, paddingHorizontal: 6, borderRadius: radius.chip },
});
