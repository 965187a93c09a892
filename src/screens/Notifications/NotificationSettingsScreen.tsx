import { ScreenHeader } from '../../components/Layout/ScreenHeader';
import { ScrollScreen } from '../../components/Layout/ScrollScreen';
import { useAccount } from '../../hooks/useHome';
import { PermissionCard } from './PermissionCard';
import { OPERATOR_TOGGLES, REMINDER_TOGGLES, UPDATE_TOGGLES } from './toggleGroups';
import { ToggleSection } from './ToggleSection';

export function NotificationSettingsScreen() {
  const { role } = useAccount();
  return (
    <ScrollScreen header={<ScreenHeader title="Notifications" />}>
      <PermissionCard />
      <ToggleSection
        title="Reminders"
        description="These reach you even when Playlode is closed."
        toggles={REMINDER_TOGGLES}
      />
      <ToggleSection
        title="Updates"
        description="These reach you while Playlode is running. On or off, they are kept in your inbox."
        toggles={UPDATE_TOGGLES}
      />
      {role === 'operator' && (
        <ToggleSection
          title="Operator console"
          description="Updates on the queues that you work on."
          toggles={OPERATOR_TOGGLES}
        />
      )}
    </ScrollScreen>
  );
}
