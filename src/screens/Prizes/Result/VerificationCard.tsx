import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';

import { Button } from '../../../components/Button/Button';
import { Card } from '../../../components/Card/Card';
import { Notice } from '../../../components/Feedback/Notice';
import { usePlayerNavigation } from '../../../hooks/useNavigators';
import { useServices } from '../../../services/ServicesContext';
import type { PublicDraw } from '../../../store/api/generatedApi';
import { formatEntryCount, formatEntryNumber } from '../../../utils/formatDraws';
import { formatInteger } from '../../../utils/formatNumbers';
import { IconHeading } from '../IconHeading';
import { getSavedSeedHash } from '../savedSeedHashes';
import { CheckRow } from './CheckRow';
import { ProofDetails } from './ProofDetails';
import { type DrawVerification, verifyDraw } from './verification';

interface VerificationCardProps {
  /** In the state `drawn`. */
  draw: PublicDraw;
}

function describeSkippedNumbers({ skippedCount, skippedNumbers }: DrawVerification): string {
  const unlistedCount = skippedCount - skippedNumbers.length;
  const suffix = unlistedCount > 0 ? ` and ${formatInteger(unlistedCount)} more` : '';
  return `${skippedNumbers.map(formatEntryNumber).join(', ')}${suffix} came up first. An entry is skipped when its account can no longer win.`;
}

export function VerificationCard({ draw }: VerificationCardProps) {
  const navigation = usePlayerNavigation();
  const savedSeedHash = getSavedSeedHash(useServices().keyValueStore, draw.id);
  const seedHash = savedSeedHash ?? draw.seedHash;
  const seedHashSource = savedSeedHash
    ? 'your phone saved when you entered'
    : 'published with this draw';

  const verification = verifyDraw(draw, seedHash);
  const { isSeedValid, computedNumber } = verification;
  const isNumberValid = computedNumber === draw.winningNumber;
  const isValid = isSeedValid && isNumberValid;

  return (
    <Card tone={isValid ? 'success' : 'danger'} className="gap-3.5 p-4">
      {isValid ? (
        <IconHeading icon={ShieldCheck} iconColor="success" title="Checked on your phone" />
      ) : (
        <IconHeading icon={ShieldAlert} iconColor="danger" title="This result doesn't check out" />
      )}
      <CheckRow
        hasPassed={isSeedValid}
        title={isSeedValid ? 'The secret code matches' : "The secret code doesn't match"}
        explanation={`The code behind this draw ${isSeedValid ? 'fits' : "doesn't fit"} the fingerprint ${seedHashSource}.`}
      />
      {computedNumber !== null && (
        <CheckRow
          hasPassed={isNumberValid}
          title={isNumberValid ? 'The winning number matches' : "The winning number doesn't match"}
          explanation={`Your phone ran the draw again with that code and ${formatEntryCount(draw.totalEntryCount)}, and got ${formatEntryNumber(computedNumber)}.`}
        />
      )}
      {verification.skippedCount > 0 && (
        <Notice tone="inset" message={describeSkippedNumbers(verification)} />
      )}
      {!isValid && (
        <Button
          label="Tell support"
          variant="danger"
          size="medium"
          onPress={() => navigation.navigate('NewTicket')}
        />
      )}
      <ProofDetails draw={draw} seedHash={seedHash} />
    </Card>
  );
}
