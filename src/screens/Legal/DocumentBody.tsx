import { View } from 'react-native';

import { FeatureCard } from '../../components/Card/FeatureCard';
import { Typography } from '../../components/Text/Typography';
import { palette } from '../../theme/tokens';
import type { LegalDocument } from './LegalDocument';

export function DocumentBody({ icon: Icon, summary, sections }: LegalDocument) {
  return (
    <>
      <FeatureCard className="gap-2 p-[18px]">
        <View className="flex-row items-center gap-2">
          <Icon size={22} color={palette.xp} />
          <Typography variant="heading">In short</Typography>
        </View>
        <Typography variant="body">{summary}</Typography>
      </FeatureCard>
      {sections.map(({ heading, paragraphs }) => (
        <View key={heading} className="gap-2 pt-2">
          <Typography role="heading" variant="heading">
            {heading}
          </Typography>
          {paragraphs.map(paragraph => (
            <Typography key={paragraph} selectable color="contentMuted">
              {paragraph}
            </Typography>
          ))}
        </View>
      ))}
    </>
  );
}
