import { type ReactNode, useState } from 'react';
import { Pressable, View } from 'react-native';

import type { Competitor } from './competitors';
import { CompetitorSheet } from './CompetitorSheet';

interface CompetitorButtonProps {
  competitor: Competitor;
  className?: string;
  children: ReactNode;
}

/** Opens the details of another player or team. The player's own entry is not pressable. */
export function CompetitorButton({ competitor, className = '', children }: CompetitorButtonProps) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (competitor.isOwn) {
    return (
      <View accessible className={className}>
        {children}
      </View>
    );
  }
  return (
    <>
      <Pressable
        role="button"
        onPress={() => setIsSheetOpen(true)}
        className={`active:opacity-60 ${className}`}
      >
        {children}
      </Pressable>
      {isSheetOpen && (
        <CompetitorSheet competitor={competitor} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
