import { useState } from 'react';
import { View } from 'react-native';

import { LinkButton } from '../../../components/Button/LinkButton';
import { Typography } from '../../../components/Text/Typography';
import type { PublicDraw } from '../../../store/api/generatedApi';
import { ProofValue } from './ProofValue';
import { buildAttemptMessage } from './verification';

interface ProofDetailsProps {
  draw: PublicDraw;
  seedHash: string;
}

/** Everything that a player needs to repeat the check with another tool. */
export function ProofDetails({ draw, seedHash }: ProofDetailsProps) {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View className="-mb-2.5 -mt-1 gap-2">
      {isExpanded && (
        <>
          <ProofValue label="Fingerprint" value={seedHash} />
          {draw.seed !== null && <ProofValue label="Secret code" value={draw.seed} />}
          {draw.attemptCount > 0 && (
            <ProofValue
              label="Draw message"
              value={buildAttemptMessage(draw, draw.attemptCount - 1)}
            />
          )}
          <Typography variant="caption" color="contentMuted">
            To check with another tool: the code is 32 bytes written in hex, and the fingerprint is
            their SHA-256. Take the HMAC-SHA256 of the message with the code as its key, divide it
            by the number of entries, and add 1 to the remainder.
          </Typography>
        </>
      )}
      <LinkButton
        label={isExpanded ? 'Hide the proof' : 'Show the proof'}
        onPress={() => setIsExpanded(!isExpanded)}
      />
    </View>
  );
}
