import { useState } from 'react';

import { EmptyState } from '../../../components/Feedback/EmptyState';
import { PagedList } from '../../../components/List/PagedList';
import { usePlayerDevicePagesInfiniteQuery } from '../../../store/api/consolePages';
import { DeviceCard } from './DeviceCard';
import type { RecordListProps } from './RecordListProps';
import { UnlinkDeviceSheet } from './UnlinkDeviceSheet';

export function DeviceList({ playerId }: RecordListProps) {
  const query = usePlayerDevicePagesInfiniteQuery(playerId);
  const [selectedDeviceId, setSelectedDeviceId] = useState<string | null>(null);
  return (
    <>
      <PagedList
        query={query}
        skeletonRowHeight={160}
        renderItem={device => (
          <DeviceCard device={device} onUnlink={() => setSelectedDeviceId(device.id)} />
        )}
        emptyState={
          <EmptyState
            artwork="parachute"
            title="No devices"
            message="A device is linked when the player signs in on it."
          />
        }
      />
      {selectedDeviceId !== null && (
        <UnlinkDeviceSheet
          playerId={playerId}
          deviceId={selectedDeviceId}
          onClose={() => setSelectedDeviceId(null)}
        />
      )}
    </>
  );
}
