import { CopyButton } from '../../../components/Button/CopyButton';
import { RowLayout } from '../../../components/Layout/RowLayout';
import { Typography } from '../../../components/Text/Typography';

interface ProofValueProps {
  label: string;
  value: string;
}

export function ProofValue({ label, value }: ProofValueProps) {
  return (
    <RowLayout
      trailing={<CopyButton label={label} value={value} />}
      className="rounded-input bg-canvas p-3"
    >
      <Typography variant="captionStrong">{label}</Typography>
      <Typography variant="caption" color="contentMuted" isTabular>
        {value}
      </Typography>
    </RowLayout>
  );
}
