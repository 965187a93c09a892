import { View } from 'react-native';

import { Card } from '../../components/Card/Card';
import { SwitchRow } from '../../components/Input/SwitchRow';
import { SectionHeader } from '../../components/Layout/SectionHeader';
import { IconTile } from '../../components/Media/IconTile';
import { KIND_ICONS } from '../../components/Notification/kindIcons';
import { Typography } from '../../components/Text/Typography';
import { useAccount } from '../../hooks/useHome';
import { useStoreDispatch, useStoreSelector } from '../../hooks/useStore';
import { saveKindToggle } from '../../store/notifications/preferences';
import { selectDisabledKinds, selectPermission } from '../../store/slices/notificationSlice';
import type { KindToggle } from './toggleGroups';

interface ToggleSectionProps {
  title: string;
  description: string;
  toggles: KindToggle[];
}

export function ToggleSection({ title, description, toggles }: ToggleSectionProps) {
  const dispatch = useStoreDispatch();
  const userId = useAccount().id;
  const disabledKinds = useStoreSelector(selectDisabledKinds);
  const isDenied = useStoreSelector(selectPermission) === 'denied';
  return (
    <View>
      <SectionHeader title={title} />
      <Typography variant="caption" color="contentMuted">
        {description}
      </Typography>
      <Card className="mb-1 mt-3 px-4 py-1.5">
        {toggles.map(toggle => (
          <SwitchRow
            key={toggle.kind}
            label={toggle.title}
            description={isDenied ? 'Off in system settings' : toggle.description}
            leading={<IconTile {...KIND_ICONS[toggle.kind]} />}
            isOn={!isDenied && !disabledKinds.includes(toggle.kind)}
            isDisabled={isDenied}
            onChange={isOn => dispatch(saveKindToggle(userId, toggle.kind, isOn))}
          />
        ))}
      </Card>
    </View>
  );
}
