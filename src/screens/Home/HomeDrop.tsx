import { Button } from '../../components/Button/Button';
import { DropRow } from '../../components/Card/DropRow';
import { useDropGrab } from '../../hooks/useDropGrab';
import type { PhasedDrop } from '../../hooks/usePhasedDrops';

interface HomeDropProps {
  drop: PhasedDrop;
}

export function HomeDrop({ drop }: HomeDropProps) {
  const { isBusy, lockReason, grabDrop } = useDropGrab(drop);
  return (
    <DropRow
      drop={drop}
      phase={drop.phase}
      lockReason={lockReason}
      action={
        <Button
          label="Grab"
          accessibilityLabel={`Grab ${drop.title}`}
          variant="reward"
          size="medium"
          isBusy={isBusy}
          isDisabled={lockReason !== null}
          onPress={grabDrop}
        />
      }
    />
  );
}
