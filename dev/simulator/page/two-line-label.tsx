import { Box, Text } from '@mantine/core';
import type { ReactElement } from 'react';

interface TwoLineLabelProps {
  title: string;
  description: string;
  size?: 'sm' | 'md';
}

export function TwoLineLabel({ title, description, size = 'sm' }: TwoLineLabelProps): ReactElement {
  return (
    <Box flex={1} miw={0} ta="left">
      <Text size={size} fw={600} dir="auto" truncate>
        {title}
      </Text>
      <Text fz={13} c="dimmed" dir="auto" truncate>
        {description}
      </Text>
    </Box>
  );
}
