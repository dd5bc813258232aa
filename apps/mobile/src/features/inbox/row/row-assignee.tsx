import { size } from '@inbox/design-tokens';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useMember } from '../../../store/server-api';
import { Avatar, UnassignedAvatar } from '../../../ui/display/avatar';
import { LabeledGraphic } from '../../../ui/display/labeled-graphic';
import { MAX_COMPACT_FONT_SCALE, Text } from '../../../ui/text/text';
import { useMemberFirstName } from '../../members/use-member-first-name';

export function RowAssignee({ assigneeId }: { assigneeId: string | null }): ReactNode {
  const { t } = useTranslation(['inbox', 'common']);
  const member = useMember(assigneeId);
  const firstName = useMemberFirstName(assigneeId);

  if (assigneeId === null) {
    return (
      <LabeledGraphic label={t('common:unassigned')}>
        <UnassignedAvatar />
      </LabeledGraphic>
    );
  }
  return (
    <LabeledGraphic label={t('row.assignedTo', { name: firstName })} style={styles.assignee}>
      <Text
        variant="caption"
        color="textSecondary"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={styles.name}
      >
        {firstName}
      </Text>
      <Avatar
        id={assigneeId}
        name={member?.displayName ?? ''}
        imageUrl={member?.avatarUrl}
        size={size.avatarAssignee}
      />
    </LabeledGraphic>
  );
}

const styles = StyleSheet.create({
  assignee: { flexDirection: 'row', alignItems: 'center', gap: 6, maxWidth: '36%' },
  name: { flexShrink: 1 },
});
