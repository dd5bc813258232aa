import { getAvatarColors } from '@inbox/design-tokens';
import { getInitials } from '@inbox/domain';
import { Center, useComputedColorScheme } from '@mantine/core';
import type { ReactElement } from 'react';

export function PersonAvatar({ id, name }: { id: string; name: string }): ReactElement {
  const colorScheme = useComputedColorScheme('light', { getInitialValueInEffect: false });
  const { background, foreground } = getAvatarColors(id, colorScheme);
  return (
    <Center aria-hidden w={36} h={36} flex="none" bdrs="50%" bg={background} c={foreground} fz={13} fw={600}>
      {getInitials(name)}
    </Center>
  );
}
