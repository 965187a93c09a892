import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Users from 'lucide-react-native/icons/users';
import { View } from 'react-native';

import { Card } from '../../components/Card/Card';
import { IconTile } from '../../components/Media/IconTile';
import { CompactText } from '../../components/Text/CompactText';
import { Typography } from '../../components/Text/Typography';
import { useOperatorNavigation } from '../../hooks/useNavigators';

const SECTIONS = [
  { label: 'Content', icon: LayoutGrid, routeName: 'Content' },
  { label: 'Players', icon: Users, routeName: 'PlayerSearch' },
  { label: 'Audit log', icon: ScrollText, routeName: 'AuditLog' },
] as const;

export function SectionLinks() {
  const navigation = useOperatorNavigation();
  return (
    <CompactText>
      <View className="flex-row gap-3">
        {SECTIONS.map(({ label, icon, routeName }) => (
          <Card
            key={routeName}
            className="flex-1 items-center gap-2 px-1 py-3"
            onPress={() => navigation.navigate(routeName)}
          >
            <IconTile icon={icon} />
            <Typography variant="captionStrong" className="text-center">
              {label}
            </Typography>
          </Card>
        ))}
      </View>
    </CompactText>
  );
}
