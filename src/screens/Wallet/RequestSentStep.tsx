import { View } from 'react-native';

import { Button } from '../../components/Button/Button';
import { LinkButton } from '../../components/Button/LinkButton';
import { Card } from '../../components/Card/Card';
import { RedemptionRow } from '../../components/List/RedemptionRow';
import { Artwork } from '../../components/Media/Artwork';
import { Typography } from '../../components/Text/Typography';
import type { RedemptionSummary } from '../../store/api/generatedApi';

interface RequestSentStepProps {
  redemption: RedemptionSummary;
  onOpen(redemptionId: string): void;
  onClose(): void;
}

export function RequestSentStep({ redemption, onOpen, onClose }: RequestSentStepProps) {
  // A retry returns the first attempt's redemption, which can have left `pending` since.
  const isPending = redemption.state === 'pending';
  return (
    <>
      <View aria-live="polite" className="items-center gap-1.5">
        <Artwork name="gift" size={104} />
        <Typography role="heading" variant="title" className="text-center">
          {isPending ? 'Request sent' : 'Already sent'}
        </Typography>
        <Typography color="contentMuted" className="text-center">
          {isPending
            ? "Our team reviews every request. We'll tell you at each step."
            : "Your earlier request went through, so you weren't charged again."}
        </Typography>
      </View>
      <Card tone="inset" className="px-3.5 py-1">
        <RedemptionRow redemption={redemption} />
      </Card>
      <Button label="Track request" onPress={() => onOpen(redemption.id)} />
      <LinkButton label="Done" className="-mt-1.5" onPress={onClose} />
    </>
  );
}
