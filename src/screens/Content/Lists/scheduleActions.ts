import Ban from 'lucide-react-native/icons/ban';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import Copy from 'lucide-react-native/icons/copy';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Repeat from 'lucide-react-native/icons/repeat';

import type { ScheduledDrop } from '../../../store/api/generatedApi';
import type { ContentKind } from '../contentKinds';
import type { ScheduledFormParams } from '../contentStack';
import type { PendingRequest } from '../useTrackedRequest';
import type { ContentAction } from './ContentActionSheet';

/** The fields that tasks, drops, draws and arenas have in common. */
export type ScheduledRecord = Pick<
  ScheduledDrop,
  'id' | 'opensAt' | 'closesAt' | 'status' | 'series'
>;

export interface ScheduleCommands<Content> {
  kind: ContentKind;
  /** What a cancellation means for players. */
  cancellationMessage: string;
  onOpenForm(params: ScheduledFormParams<Content>): void;
  onCancel(target: { id: string }): PendingRequest;
  onStopSeries(target: { id: string }): PendingRequest;
}

export function listOccurrenceActions<Content extends ScheduledRecord>(
  record: Content,
  { kind: { noun }, cancellationMessage, onOpenForm, onCancel }: ScheduleCommands<Content>,
): ContentAction[] {
  const duplication = {
    label: 'Duplicate',
    icon: Copy,
    openForm: () => onOpenForm({ mode: 'create', record }),
  };
  if (record.status === 'ended' || record.status === 'cancelled') {
    return [duplication];
  }
  return [
    {
      label: `Edit this ${noun}`,
      icon: PencilLine,
      openForm: () => onOpenForm({ mode: 'edit', record }),
    },
    duplication,
    {
      label: `Cancel this ${noun}`,
      icon: Ban,
      isDestructive: true,
      confirmation: {
        title: `Cancel this ${noun}?`,
        message: `${cancellationMessage} This can't be undone.`,
        successMessage: `The ${noun} is cancelled`,
        sendRequest: () => onCancel({ id: record.id }),
      },
    },
  ];
}

export function listSeriesActions<Content extends ScheduledRecord>(
  record: Content,
  { kind: { noun }, onOpenForm, onStopSeries }: ScheduleCommands<Content>,
): ContentAction[] {
  if (record.series === null) {
    return [];
  }
  const seriesId = record.series.id;
  return [
    {
      label: 'Edit the series',
      icon: Repeat,
      openForm: () => onOpenForm({ mode: 'editSeries', record, seriesId }),
    },
    {
      label: 'Stop the series',
      icon: CircleStop,
      isDestructive: true,
      confirmation: {
        title: 'Stop the series?',
        message: `Its upcoming ${noun}s are cancelled. One that is live runs to its end.`,
        successMessage: 'The series is stopped',
        sendRequest: () => onStopSeries({ id: seriesId }),
      },
    },
  ];
}
