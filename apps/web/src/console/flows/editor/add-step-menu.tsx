import { MAX_FLOW_STEP_COUNT } from '@inbox/domain';
import { Button, Menu } from '@mantine/core';
import { Plus } from 'lucide-react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../ui/notice';
import { createStep, stepIcons, stepTypes } from '../step-types';
import { useFlowFormContext } from './flow-form';

export function AddStepMenu(): ReactElement {
  const { t } = useTranslation();
  const form = useFlowFormContext();
  if (form.values.steps.length >= MAX_FLOW_STEP_COUNT) {
    return <Notice tone="info">{t('flowEditor.stepLimit', { limit: MAX_FLOW_STEP_COUNT })}</Notice>;
  }
  return (
    <Menu position="bottom" width={240}>
      <Menu.Target>
        <Button variant="default" leftSection={<Plus size={18} />}>
          {t('flowEditor.addStep')}
        </Button>
      </Menu.Target>
      <Menu.Dropdown>
        {stepTypes.map((type) => {
          const Icon = stepIcons[type];
          return (
            <Menu.Item
              key={type}
              leftSection={<Icon size={16} />}
              onClick={() => form.insertListItem('steps', createStep(type))}
            >
              {t(`flowEditor.stepTypes.${type}`)}
            </Menu.Item>
          );
        })}
      </Menu.Dropdown>
    </Menu>
  );
}
