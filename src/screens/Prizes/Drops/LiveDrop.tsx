import { DropCard } from '../../../components/Card/DropCard';
import { useDropGrab } from '../../../hooks/useDropGrab';
import type { PlayerDrop } from '../../../store/api/generatedApi';
import { CardAction } from '../CardAction';

interface LiveDropProps {
  drop: PlayerDrop;
}

export function LiveDrop({ drop }: LiveDropProps) {
  const { isBusy, lockReason, grabDrop } = useDropGrab(drop);
  return (
    <DropCard
      drop={drop}
      action={
        <CardAction
          label="Grab"
          accessibilityLabel={`Grab ${drop.title}`}
          isBusy={isBusy}
          lockReason={lockReason}
          onPress={grabDrop}
        />
      }
    />
  );
}
