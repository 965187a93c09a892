import { useState } from 'react';

import { Button } from '../../../components/Button/Button';
import { DrawCard } from '../../../components/Card/DrawCard';
import { DrawRow } from '../../../components/Card/DrawRow';
import type { PlayerDraw } from '../../../store/api/generatedApi';
import { CardAction } from '../CardAction';
import { DrawingIndicator } from './DrawingIndicator';
import { EntrySheet } from './EntrySheet';
import { useEntryLock } from './useEntryLock';

interface CurrentDrawProps {
  draw: PlayerDraw;
  isFeatured: boolean;
  onPress?: () => void;
}

/** A draw that is open or awaits its result, with its entry sheet. */
export function CurrentDraw({ draw, isFeatured, onPress }: CurrentDrawProps) {
  const { isDrawing, lockReason } = useEntryLock(draw);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const buttonProps = {
    label: 'Enter',
    accessibilityLabel: `Enter ${draw.prizeTitle}`,
    onPress: () => setIsSheetOpen(true),
  };

  return (
    <>
      {isFeatured ? (
        <DrawCard
          draw={draw}
          isDrawing={isDrawing}
          action={
            isDrawing ? (
              <DrawingIndicator />
            ) : (
              <CardAction lockReason={lockReason} {...buttonProps} />
            )
          }
          onPress={onPress}
        />
      ) : (
        <DrawRow
          draw={draw}
          isDrawing={isDrawing}
          lockReason={lockReason}
          action={
            <Button
              variant="outline"
              size="medium"
              isDisabled={lockReason !== null}
              {...buttonProps}
            />
          }
          onPress={onPress}
        />
      )}
      {isSheetOpen && <EntrySheet draw={draw} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
