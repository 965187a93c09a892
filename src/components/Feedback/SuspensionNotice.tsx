import ShieldAlert from 'lucide-react-native/icons/shield-alert';

import { useAccount } from '../../hooks/useHome';
import { usePlayerNavigation } from '../../hooks/useNavigators';
import { Button } from '../Button/Button';
import { Card } from '../Card/Card';
import { RowLayout } from '../Layout/RowLayout';
import { IconTile } from '../Media/IconTile';
import { Typography } from '../Text/Typography';

/** Renders nothing unless the account is suspended. */
export function SuspensionNotice() {
  const navigation = usePlayerNavigation();
  const { status, suspensionReason } = useAccount();
  if (status !== 'suspended') {
    return null;
  }
  return (
    <Card tone="danger" className="gap-3 p-4">
      <RowLayout leading={<IconTile icon={ShieldAlert} color="danger" />}>
        <Typography role="heading" variant="heading">
          Account suspended
        </Typography>
        <Typography variant="caption" color="contentMuted">
          You can't earn or redeem for now.
        </Typography>
      </RowLayout>
      {suspensionReason !== null && (
        <Card tone="inset" className="gap-0.5 px-4 py-3">
          <Typography variant="caption" color="contentMuted">
            Reason
          </Typography>
          <Typography>{suspensionReason}</Typography>
        </Card>
      )}
      <Button
        label="Appeal"
        variant="outline"
        size="medium"
        onPress={() => navigation.navigate('NewTicket', { isAppeal: true })}
      />
    </Card>
  );
}
