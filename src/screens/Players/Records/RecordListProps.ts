export interface RecordListProps {
  playerId: string;
}
