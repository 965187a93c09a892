import Copy from 'lucide-react-native/icons/copy';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { useState } from 'react';

import { Badge } from '../../../components/Feedback/Badge';
import { EmptyState } from '../../../components/Feedback/EmptyState';
import { PagedList } from '../../../components/List/PagedList';
import type { PagedQueryState } from '../../../store/api/queryState';
import type { ContentKind } from '../contentKinds';
import type { ContentFormParams } from '../contentStack';
import type { PendingRequest } from '../useTrackedRequest';
import { ContentActionSheet, type ContentAction } from './ContentActionSheet';
import { ContentListFrame } from './ContentListFrame';
import { ContentRow, type ContentSummary } from './ContentRow';

interface ActivatableListProps<Content> {
  kind: ContentKind;
  query: PagedQueryState<Content>;
  summarizeRecord(record: Content): ContentSummary;
  deactivationMessage: string;
  onOpenForm(params: ContentFormParams<Content>): void;
  onUpdate(record: Content): PendingRequest;
}

/** The list screen of games or catalogue items, which stay until they are deactivated. */
export function ActivatableList<Content extends { id: string; active: boolean }>({
  kind,
  query,
  summarizeRecord,
  deactivationMessage,
  onOpenForm,
  onUpdate,
}: ActivatableListProps<Content>) {
  const [selectedRecord, setSelectedRecord] = useState<Content | null>(null);

  function listActions(record: Content): ContentAction[] {
    const { title } = summarizeRecord(record);
    const deactivation: ContentAction = {
      label: 'Deactivate',
      icon: EyeOff,
      isDestructive: true,
      confirmation: {
        title: `Deactivate ${title}?`,
        message: deactivationMessage,
        successMessage: 'Hidden from players',
        sendRequest: () => onUpdate({ ...record, active: false }),
      },
    };
    const activation: ContentAction = {
      label: 'Activate',
      icon: Eye,
      confirmation: {
        title: `Activate ${title}?`,
        message: 'Players will see it straight away.',
        successMessage: 'Visible to players',
        sendRequest: () => onUpdate({ ...record, active: true }),
      },
    };
    return [
      { label: 'Edit', icon: PencilLine, openForm: () => onOpenForm({ mode: 'edit', record }) },
      { label: 'Duplicate', icon: Copy, openForm: () => onOpenForm({ mode: 'create', record }) },
      record.active ? deactivation : activation,
    ];
  }

  return (
    <ContentListFrame kind={kind} query={query} onCreate={() => onOpenForm({ mode: 'create' })}>
      <PagedList
        query={query}
        skeletonRowHeight={104}
        renderItem={record => (
          <ContentRow summary={summarizeRecord(record)} onPress={() => setSelectedRecord(record)}>
            {!record.active && <Badge tone="reward">Hidden from players</Badge>}
          </ContentRow>
        )}
        emptyState={
          <EmptyState
            artwork={kind.artwork}
            title={`No ${kind.noun}s yet`}
            message={`Add the first ${kind.noun}, and players will see it straight away.`}
          />
        }
      />
      {selectedRecord && (
        <ContentActionSheet
          {...summarizeRecord(selectedRecord)}
          actions={listActions(selectedRecord)}
          onClose={() => setSelectedRecord(null)}
        />
      )}
    </ContentListFrame>
  );
}
