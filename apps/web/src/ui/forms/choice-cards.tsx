import { Group, Radio, Stack, Text, type RadioGroupProps } from '@mantine/core';
import type { ReactElement } from 'react';

interface ChoiceCardsProps extends Omit<RadioGroupProps, 'children'> {
  choices: { value: string; label: string; description: string }[];
}

export function ChoiceCards({ choices, ...groupProps }: ChoiceCardsProps): ReactElement {
  return (
    <Radio.Group {...groupProps}>
      <Stack gap="xs">
        {choices.map(({ value, label, description }) => (
          <Radio.Card key={value} value={value} p="sm" ta="start">
            <Group wrap="nowrap" gap="sm">
              <Radio.Indicator />
              <div>
                <Text fw={500}>{label}</Text>
                <Text size="sm" c="dimmed">
                  {description}
                </Text>
              </div>
            </Group>
          </Radio.Card>
        ))}
      </Stack>
    </Radio.Group>
  );
}
