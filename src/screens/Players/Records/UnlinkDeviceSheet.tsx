import { ConfirmSheet } from '../../../components/Sheet/ConfirmSheet';
import { useToasts } from '../../../hooks/useToasts';
import { useUnlinkDeviceMutation } from '../../../store/api/generatedApi';

interface UnlinkDeviceSheetProps {
  playerId: string;
  deviceId: string;
  onClose(): void;
}

export function UnlinkDeviceSheet({ playerId, deviceId, onClose }: UnlinkDeviceSheetProps) {
  const { announceSuccess } = useToasts();
  const [unlinkDevice, request] = useUnlinkDeviceMutation();

  async function confirmUnlink(): Promise<void> {
    const { error } = await unlinkDevice({ id: playerId, deviceUnlinkRequest: { deviceId } });
    if (!error) {
      announceSuccess('Device unlinked');
      onClose();
    }
  }

  return (
    <ConfirmSheet
      title="Unlink this device?"
      message="The player is signed out there, which makes room for another account. They can sign in on it again while it has room."
      confirmLabel="Unlink and sign out"
      isDestructive
      request={request}
      onConfirm={confirmUnlink}
      onClose={onClose}
    />
  );
}
