import type { PaletteColor } from '../../theme/tokens';
import { CompactText } from '../Text/CompactText';
import { Typography } from '../Text/Typography';
import { Card } from './Card';

interface StatTileProps {
  label: string;
  value: string;
  color?: PaletteColor;
}

/** One of two or three equal tiles in a row. */
export function StatTile({ label, value, color }: StatTileProps) {
  return (
    <CompactText>
      <Card className="flex-1 items-center justify-center gap-0.5 px-1.5 py-3.5">
        <Typography variant="caption" color="contentMuted" className="text-center">
          {label}
        </Typography>
        <Typography variant="heading" color={color} isTabular className="text-center">
          {value}
        </Typography>
      </Card>
    </CompactText>
  );
}
