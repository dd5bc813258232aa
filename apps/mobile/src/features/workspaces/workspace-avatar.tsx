import { getAvatarColors } from '@inbox/design-tokens';
import type { Workspace } from '@inbox/domain';
import type { ReactNode } from 'react';
import { Circle } from '../../ui/display/circle';
import { Initials } from '../../ui/display/initials';
import { useTheme } from '../../ui/theme/theme';

interface WorkspaceAvatarProps {
  workspace: Pick<Workspace, 'id' | 'name'>;
  size: number;
  borderRadius?: number;
}

/** Has a solid color in both schemes, which tells it apart from a person's avatar. */
export function WorkspaceAvatar({ workspace, size, borderRadius = size / 2 }: WorkspaceAvatarProps): ReactNode {
  const { colors } = useTheme();
  const [initial = ''] = workspace.name;
  return (
    <Circle size={size} backgroundColor={getAvatarColors(workspace.id, 'light').foreground} style={{ borderRadius }}>
      <Initials initials={initial.toUpperCase()} containerSize={size} color={colors.onAccent} />
    </Circle>
  );
}
