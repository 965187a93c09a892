import { View } from 'react-native';

import { Card } from '../../components/Card/Card';
import { ListRow } from '../../components/List/ListRow';
import { Avatar } from '../../components/Media/Avatar';
import { useHome } from '../../hooks/useHome';
import { usePlayerNavigation } from '../../hooks/useNavigators';
import { formatXp } from '../../utils/formatNumbers';

export function ReferCard() {
  const navigation = usePlayerNavigation();
  const { bonusXp } = useHome().referralTerms;
  const illustration = (
    <View className="flex-row items-center">
      <Avatar avatarKey="avatar-03" size={36} />
      <View className="-ml-3.5 rounded-full border-2 border-surface">
        <Avatar avatarKey="avatar-02" size={36} />
      </View>
    </View>
  );

  return (
    <Card tone="reward" className="px-3.5 py-1.5">
      <ListRow
        leading={illustration}
        title="Invite friends"
        subtitle={`A ${formatXp(bonusXp)} bonus for each of you`}
        onPress={() => navigation.navigate('Refer')}
      />
    </Card>
  );
}
