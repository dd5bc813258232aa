import { roleSchema } from '@inbox/domain';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceCards } from '../../ui/forms/choice-cards';

export function RoleChoice(inputProps: Omit<ComponentProps<typeof ChoiceCards>, 'choices'>): ReactElement {
  const { t } = useTranslation();
  const choices = roleSchema.options.toReversed().map((value) => ({
    value,
    label: t(`team.roles.${value}`),
    description: t(`team.roleDescriptions.${value}`),
  }));
  return <ChoiceCards label={t('team.role')} choices={choices} {...inputProps} />;
}
