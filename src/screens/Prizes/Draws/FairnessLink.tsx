import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { Pressable, View } from 'react-native';

import { Typography } from '../../../components/Text/Typography';
import { palette } from '../../../theme/tokens';

interface FairnessLinkProps {
  onPress(): void;
}

export function FairnessLink({ onPress }: FairnessLinkProps) {
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className="min-h-11 flex-row items-center gap-3 px-1.5 active:opacity-60"
    >
      <View>
        <ShieldCheck size={26} color={palette.success} />
      </View>
      <Typography variant="caption" color="contentMuted" className="flex-1">
        Your entries are numbered, and you can check every result yourself.{' '}
        <Typography variant="captionStrong" color="xp">
          See how
        </Typography>
      </Typography>
    </Pressable>
  );
}
