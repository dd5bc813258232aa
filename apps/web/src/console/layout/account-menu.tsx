import { Menu, UnstyledButton, useMantineColorScheme } from '@mantine/core';
import { Check, Languages, LogOut, Monitor, Moon, Sun } from 'lucide-react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSubmit } from 'react-router';
import { useLanguageSwitch } from '../../i18n/language-preference';
import { PersonAvatar } from '../../ui/person-avatar';
import { RowTitle } from '../../ui/table/row-title';
import { useConsoleSession } from '../session/console-context';
import { SIGN_OUT_PATH } from '../session/sign-out-route';
import styles from './layout.module.css';

const themeChoices = [
  { scheme: 'auto', icon: Monitor },
  { scheme: 'light', icon: Sun },
  { scheme: 'dark', icon: Moon },
] as const;

export function AccountMenu(): ReactElement {
  const { t } = useTranslation();
  const submit = useSubmit();
  const { user } = useConsoleSession();
  const { colorScheme, setColorScheme } = useMantineColorScheme();
  const { otherLanguageName, switchLanguage } = useLanguageSwitch();

  return (
    <Menu width="target" position="top">
      <Menu.Target>
        <UnstyledButton className={styles.item}>
          <RowTitle
            icon={<PersonAvatar id={user.id} name={user.displayName} />}
            title={user.displayName}
            subtitle={t('team.roles.admin')}
          />
        </UnstyledButton>
      </Menu.Target>
      <Menu.Dropdown>
        {themeChoices.map(({ scheme, icon: Icon }) => (
          <Menu.Item
            key={scheme}
            leftSection={<Icon size={16} />}
            rightSection={scheme === colorScheme && <Check size={16} />}
            onClick={() => setColorScheme(scheme)}
          >
            {t(`navigation.themes.${scheme}`)}
          </Menu.Item>
        ))}
        <Menu.Divider />
        <Menu.Item leftSection={<Languages size={16} />} onClick={switchLanguage}>
          {otherLanguageName}
        </Menu.Item>
        <Menu.Item
          leftSection={<LogOut size={16} className="mirrored-icon" />}
          onClick={() => void submit(null, { method: 'post', action: SIGN_OUT_PATH })}
        >
          {t('navigation.signOut')}
        </Menu.Item>
      </Menu.Dropdown>
    </Menu>
  );
}
