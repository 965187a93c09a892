import { View } from 'react-native';

import { CopyButton } from '../../components/Button/CopyButton';
import { FeatureCard } from '../../components/Card/FeatureCard';
import { Decoration } from '../../components/Layout/Decoration';
import { RowLayout } from '../../components/Layout/RowLayout';
import { Artwork } from '../../components/Media/Artwork';
import { Typography } from '../../components/Text/Typography';
import { useHome } from '../../hooks/useHome';
import { formatXp } from '../../utils/formatNumbers';

export function InviteCard() {
  const { user, referralTerms } = useHome();
  const bonus = formatXp(referralTerms.bonusXp);

  return (
    <FeatureCard gradient="prize" className="gap-2.5 p-[18px] pt-3">
      <View className="flex-row items-center">
        <Typography role="heading" variant="title" className="flex-1">
          {`Give ${bonus},\nget ${bonus}`}
        </Typography>
        <Decoration>
          <View className="-mr-2.5">
            <Artwork name="gift" size={84} />
          </View>
        </Decoration>
      </View>
      <RowLayout
        trailing={<CopyButton label="Code" value={user.referralCode} />}
        className="rounded-input border border-dashed border-xp/70 bg-canvasDeep/50 py-2.5 pl-4 pr-2.5"
      >
        <Typography variant="caption" color="brandPale">
          Your code
        </Typography>
        <Typography
          selectable
          variant="subtitle"
          color="xp"
          style={{ letterSpacing: 2 }}
          aria-label={[...user.referralCode].join(' ')}
        >
          {user.referralCode}
        </Typography>
      </RowLayout>
    </FeatureCard>
  );
}
