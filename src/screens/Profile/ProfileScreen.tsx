import Pencil from 'lucide-react-native/icons/pencil';

import { IconButton } from '../../components/Button/IconButton';
import { QueryContent } from '../../components/Feedback/QueryContent';
import { SkeletonList } from '../../components/Feedback/SkeletonList';
import { SuspensionNotice } from '../../components/Feedback/SuspensionNotice';
import { ScreenHeader } from '../../components/Layout/ScreenHeader';
import { ScrollScreen } from '../../components/Layout/ScrollScreen';
import { Glow } from '../../components/Media/Glow';
import { Typography } from '../../components/Text/Typography';
import { useServices } from '../../services/ServicesContext';
import { useGetLifetimeFiguresQuery } from '../../store/api/generatedApi';
import type { PlayerScreenProps } from '../../types/playerStack';
import { LifetimeSummary } from './LifetimeSummary';
import { ProfileIdentity } from './ProfileIdentity';
import { ProfileMenu } from './ProfileMenu';

export function ProfileScreen({ navigation }: PlayerScreenProps<'Profile'>) {
  const { device } = useServices();
  const figuresQuery = useGetLifetimeFiguresQuery();
  const editButton = (
    <IconButton
      icon={Pencil}
      label="Edit name and avatar"
      onPress={() => navigation.navigate('EditProfile')}
    />
  );

  return (
    <ScrollScreen
      header={<ScreenHeader title="Profile" trailing={editButton} />}
      background={<Glow className="-inset-x-20 -top-32 h-[520px]" />}
      query={figuresQuery}
    >
      <ProfileIdentity />
      <SuspensionNotice />
      <QueryContent query={figuresQuery} skeleton={<SkeletonList heights={[128, 72]} />}>
        {figures => <LifetimeSummary figures={figures} />}
      </QueryContent>
      <ProfileMenu />
      <Typography variant="caption" color="contentMuted" className="text-center">
        Playlode {device.getAppVersion()}
      </Typography>
    </ScrollScreen>
  );
}
