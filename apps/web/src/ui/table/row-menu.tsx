import { ActionIcon, Menu } from '@mantine/core';
import { Ellipsis, Pencil, Trash2, type LucideIcon } from 'lucide-react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

export interface RowAction {
  label: string;
  icon: LucideIcon;
  isDestructive?: boolean;
  onSelect: () => void;
}

export function RowMenu({ rowName, actions }: { rowName: string; actions: RowAction[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <Menu>
      <Menu.Target>
        <ActionIcon aria-label={t('common.rowActions', { name: rowName })}>
          <Ellipsis size={20} />
        </ActionIcon>
      </Menu.Target>
      <Menu.Dropdown miw={180}>
        {actions.map(({ label, icon: Icon, isDestructive, onSelect }) => (
          <Menu.Item
            key={label}
            color={isDestructive ? 'red' : undefined}
            leftSection={<Icon size={16} />}
            onClick={onSelect}
          >
            {label}
          </Menu.Item>
        ))}
      </Menu.Dropdown>
    </Menu>
  );
}

interface EditDeleteMenuProps {
  rowName: string;
  onEdit: () => void;
  onDelete: () => void;
}

export function EditDeleteMenu({ rowName, onEdit, onDelete }: EditDeleteMenuProps): ReactElement {
  const { t } = useTranslation();
  const actions = [
    { label: t('common.edit'), icon: Pencil, onSelect: onEdit },
    { label: t('common.delete'), icon: Trash2, isDestructive: true, onSelect: onDelete },
  ];
  return <RowMenu rowName={rowName} actions={actions} />;
}
