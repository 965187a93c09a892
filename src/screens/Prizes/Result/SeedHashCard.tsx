import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';

import { Card } from '../../../components/Card/Card';
import { Typography } from '../../../components/Text/Typography';
import { IconHeading } from '../IconHeading';
import { ProofValue } from './ProofValue';

interface SeedHashCardProps {
  seedHash: string;
}

export function SeedHashCard({ seedHash }: SeedHashCardProps) {
  return (
    <Card className="gap-3 p-4">
      <IconHeading icon={LockKeyhole} title="Sealed until the draw" />
      <Typography color="contentMuted">
        A secret code picks the winner. This is its fingerprint. After the draw we reveal the code,
        and your phone checks that it wasn't swapped.
      </Typography>
      <ProofValue label="Fingerprint" value={seedHash} />
    </Card>
  );
}
