import { CopyButton } from '../Button/CopyButton';
import { RowLayout } from '../Layout/RowLayout';
import { Typography } from '../Text/Typography';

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
      <Typography variant="heading" selectable>
        {value}
      </Typography>
    </RowLayout>
  );
}
