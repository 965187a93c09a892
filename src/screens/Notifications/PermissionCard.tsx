import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';

import { Button } from '../../components/Button/Button';
import { Card } from '../../components/Card/Card';
import { ListRow } from '../../components/List/ListRow';
import { IconTile } from '../../components/Media/IconTile';
import { useStoreDispatch, useStoreSelector } from '../../hooks/useStore';
import { useServices } from '../../services/ServicesContext';
import { requestPermission } from '../../store/notifications/preferences';
import { selectPermission } from '../../store/slices/notificationSlice';

/** Asks for the system's notification permission. Renders nothing once it is granted. */
export function PermissionCard() {
  const { pushGateway } = useServices();
  const dispatch = useStoreDispatch();
  const permission = useStoreSelector(selectPermission);
  if (permission === null || permission === 'granted') {
    return null;
  }

  const isDenied = permission === 'denied';
  return (
    <Card tone="reward" className="gap-2 px-4 pb-4 pt-2">
      <ListRow
        title={isDenied ? 'Your phone is blocking notifications' : 'Never miss a reward'}
        subtitle="Allow notifications for Playlode to hear when mining is done or your streak is at risk."
        leading={<IconTile icon={isDenied ? BellOff : BellRing} color="xp" />}
      />
      {isDenied ? (
        <Button
          label="Open system settings"
          size="medium"
          onPress={pushGateway.openSystemSettings}
        />
      ) : (
        <Button
          label="Allow notifications"
          size="medium"
          onPress={() => dispatch(requestPermission())}
        />
      )}
    </Card>
  );
}
