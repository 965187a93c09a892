import { RowLayout } from '../../components/Layout/RowLayout';
import { Amount } from '../../components/Text/Amount';
import { Typography } from '../../components/Text/Typography';
import { formatInteger } from '../../utils/formatNumbers';
import { CompetitorButton } from './CompetitorButton';
import { CompetitorImage } from './CompetitorImage';
import type { RankedCompetitor } from './competitors';

interface RankRowProps {
  competitor: RankedCompetitor;
}

export function RankRow({ competitor }: RankRowProps) {
  const { rank, name, caption, score, isOwn } = competitor;
  return (
    <CompetitorButton
      competitor={competitor}
      className={`-mx-2 flex-row items-center gap-2.5 rounded-input px-2 py-[7px] ${isOwn ? 'bg-surfaceRaised' : ''}`}
    >
      <Typography
        variant="figure"
        color={isOwn ? 'content' : 'contentMuted'}
        isTabular
        className="min-w-6 text-center"
      >
        {formatInteger(rank)}
      </Typography>
      <RowLayout
        leading={<CompetitorImage competitor={competitor} />}
        trailing={<Amount value={score} />}
        userText={name}
        className="flex-1"
      >
        <Typography variant="smallStrong">{name}</Typography>
        {caption !== undefined && (
          <Typography variant="caption" color="contentMuted">
            {caption}
          </Typography>
        )}
      </RowLayout>
    </CompetitorButton>
  );
}
