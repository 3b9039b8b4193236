import { ActionIcon, Button, Code, Group, ScrollArea, Text } from '@mantine/core';
import { modals } from '@mantine/modals';
import type { LookupKey } from '@watchlamp/contract/administration/agency';
import { Pencil, Plus, Trash2 } from 'lucide-react';
import type { ReactNode } from 'react';
import { useRemoveLookup } from '../../api/agency';
import { confirmAction } from '../../components/ui/confirmAction';
import { EmptyState } from '../../components/ui/EmptyState';
import { SectionCard } from '../../components/ui/SectionCard';
import { showErrorToast, showSuccessToast } from '../../components/ui/toasts';
import { ICON_SIZE } from '../../styles/theme';
import { LookupForm } from './LookupForm';
import { LOOKUP_LISTS, type LookupItem } from './lookupLists';

export function LookupCard({
  list,
  items,
}: {
  list: LookupKey['list'];
  items: LookupItem[];
}): ReactNode {
  const { title, description, icon, noun, emptyHint, removalConsequence } = LOOKUP_LISTS[list];
  const removal = useRemoveLookup();

  function openForm(item?: LookupItem): void {
    modals.open({
      title: `${item ? 'Rename' : 'Add'} ${noun}`,
      closeOnClickOutside: false,
      children: (
        <LookupForm
          list={list}
          item={item}
          existingIds={items.map(({ id }) => id)}
          onSaved={() => modals.closeAll()}
        />
      ),
    });
  }

  function confirmRemoval({ id, label }: LookupItem): void {
    confirmAction(
      {
        title: `Remove ${label}?`,
        consequence: removalConsequence,
        confirmLabel: `Remove ${noun}`,
      },
      () => {
        removal
          .mutateAsync({ list, id })
          .then(() => showSuccessToast(`${label} removed`), showErrorToast);
      },
    );
  }

  return (
    <SectionCard
      title={title}
      description={description}
      action={
        <Button
          variant="light"
          aria-label={`Add ${noun}`}
          leftSection={<Plus size={ICON_SIZE.medium} />}
          onClick={() => openForm()}
        >
          Add
        </Button>
      }
    >
      {items.length === 0 && <EmptyState icon={icon} title={`No ${list} yet`} hint={emptyHint} />}
      <ScrollArea.Autosize mah={420} type="auto" offsetScrollbars="present">
        {items.map((item) => (
          <Group key={item.id} gap="xs" wrap="nowrap" py={2}>
            <Code miw={48} ta="center">
              {item.id}
            </Code>
            <Text size="sm" flex={1}>
              {item.label}
            </Text>
            <ActionIcon.Group>
              <ActionIcon
                variant="subtle"
                color="gray"
                c="dimmed"
                size={40}
                aria-label={`Rename ${item.label}`}
                onClick={() => openForm(item)}
              >
                <Pencil size={ICON_SIZE.medium} />
              </ActionIcon>
              <ActionIcon
                variant="subtle"
                color="gray"
                c="dimmed"
                size={40}
                aria-label={`Remove ${item.label}`}
                onClick={() => confirmRemoval(item)}
              >
                <Trash2 size={ICON_SIZE.medium} />
              </ActionIcon>
            </ActionIcon.Group>
          </Group>
        ))}
      </ScrollArea.Autosize>
    </SectionCard>
  );
}
