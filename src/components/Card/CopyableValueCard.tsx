import { CopyButton } from '../Button/CopyButton';
import { RowLayout } from '../Layout/RowLayout';
import { Typography } from '../Text/Typography';

/** The longest value that fits on one line in large type. */
const MAX_LARGE_VALUE_LENGTH = 20;

interface CopyableValueCardProps {
  label: string;
  value: string;
}

export function CopyableValueCard({ label, value }: CopyableValueCardProps) {
  return (
    <RowLayout
      trailing={<CopyButton label={label} value={value} />}
      className="rounded-card border border-dashed border-xp bg-surface px-4 py-3.5"
    >
      <Typography variant="caption" color="contentMuted">
        {label}
      </Typography>
      <Typography
        variant={value.length > MAX_LARGE_VALUE_LENGTH ? 'smallStrong' : 'heading'}
        selectable
      >
        {value}
      </Typography>
    </RowLayout>
  );
}
