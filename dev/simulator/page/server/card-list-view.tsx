import { Paper, Stack } from '@mantine/core';
import type { ReactElement } from 'react';
import layout from '../layout.module.css';
import { TwoLineLabel } from '../two-line-label';

interface CardListViewProps<Item> {
  title: string;
  description: string;
  emptyState: ReactElement;
  /** Oldest first. The view shows the newest first. */
  items: Item[];
  renderItem: (item: Item) => ReactElement;
}

export function CardListView<Item>({
  title,
  description,
  emptyState,
  items,
  renderItem,
}: CardListViewProps<Item>): ReactElement {
  const cards = items.map((item, index) => (
    <Paper key={index} p="md" radius="lg" withBorder>
      {renderItem(item)}
    </Paper>
  ));

  return (
    <>
      <header className={layout.header}>
        <TwoLineLabel size="md" title={title} description={description} />
      </header>
      <section className={layout.content}>
        {cards.length === 0 ? (
          emptyState
        ) : (
          <Stack p={20} gap="sm" maw={760}>
            {cards.toReversed()}
          </Stack>
        )}
      </section>
    </>
  );
}
