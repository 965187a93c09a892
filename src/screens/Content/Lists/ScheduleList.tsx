import { useState } from 'react';

import { EmptyState } from '../../../components/Feedback/EmptyState';
import { SegmentedControl } from '../../../components/Input/SegmentedControl';
import { PagedList } from '../../../components/List/PagedList';
import type { ScheduleView } from '../../../store/api/generatedApi';
import type { PagedQueryState } from '../../../store/api/queryState';
import { ContentActionSheet, type ContentAction } from './ContentActionSheet';
import { ContentListFrame } from './ContentListFrame';
import { ContentRow, type ContentSummary } from './ContentRow';
import {
  listOccurrenceActions,
  listSeriesActions,
  type ScheduleCommands,
  type ScheduledRecord,
} from './scheduleActions';
import { ScheduleBadges } from './ScheduleBadges';

const VIEW_OPTIONS: { value: ScheduleView; label: string }[] = [
  { value: 'current', label: 'Schedule' },
  { value: 'repeating', label: 'Repeating' },
  { value: 'past', label: 'Past' },
];

const EMPTY_TEXTS: Record<ScheduleView, { title: string; message: string }> = {
  current: {
    title: 'Nothing scheduled',
    message: 'Add one below. Make it repeat, and no day stays empty while you are away.',
  },
  repeating: {
    title: 'Nothing repeats',
    message: 'Choose how often it repeats when you add one, and it is scheduled for you.',
  },
  past: {
    title: 'Nothing has ended yet',
    message: 'What has ended or was cancelled stays here, ready to duplicate.',
  },
};

interface ScheduleListProps<Content> extends ScheduleCommands<Content> {
  query: PagedQueryState<Content>;
  view: ScheduleView;
  onViewChange(view: ScheduleView): void;
  summarizeRecord(record: Content): ContentSummary;
  formatTiming(record: NoInfer<Content>): string;
}

/** The list screen of tasks, drops, draws or arenas. */
export function ScheduleList<Content extends ScheduledRecord>({
  query,
  view,
  onViewChange,
  summarizeRecord,
  formatTiming,
  ...commands
}: ScheduleListProps<Content>) {
  const { kind, onOpenForm } = commands;
  const [selectedRecord, setSelectedRecord] = useState<Content | null>(null);

  function listActions(record: Content): ContentAction[] {
    const occurrenceActions = view === 'repeating' ? [] : listOccurrenceActions(record, commands);
    const seriesActions = view === 'past' ? [] : listSeriesActions(record, commands);
    return [...occurrenceActions, ...seriesActions];
  }

  return (
    <ContentListFrame kind={kind} query={query} onCreate={() => onOpenForm({ mode: 'create' })}>
      <PagedList
        query={query}
        header={<SegmentedControl options={VIEW_OPTIONS} value={view} onChange={onViewChange} />}
        skeletonRowHeight={104}
        renderItem={record => (
          <ContentRow summary={summarizeRecord(record)} onPress={() => setSelectedRecord(record)}>
            <ScheduleBadges record={record} timing={formatTiming(record)} />
          </ContentRow>
        )}
        emptyState={<EmptyState artwork={kind.artwork} {...EMPTY_TEXTS[view]} />}
      />
      {selectedRecord && (
        <ContentActionSheet
          title={summarizeRecord(selectedRecord).title}
          subtitle={formatTiming(selectedRecord)}
          actions={listActions(selectedRecord)}
          onClose={() => setSelectedRecord(null)}
        />
      )}
    </ContentListFrame>
  );
}
