import { OfficialRulesLink } from '../../../components/Button/OfficialRulesLink';
import { SubmitButton } from '../../../components/Button/SubmitButton';
import { Sheet } from '../../../components/Sheet/Sheet';
import { useAccount } from '../../../hooks/useHome';
import { usePlayerNavigation } from '../../../hooks/useNavigators';
import type { PlayerDraw } from '../../../store/api/generatedApi';
import { formatInteger } from '../../../utils/formatNumbers';
import { EntryCountStepper } from './EntryCountStepper';
import { EntryReceipt } from './EntryReceipt';
import { countAffordableEntries, countRemainingEntries } from './entryRules';
import { EntrySummary } from './EntrySummary';
import { useDrawEntry } from './useDrawEntry';

interface EntrySheetProps {
  draw: PlayerDraw;
  onClose(): void;
}

export function EntrySheet({ draw, onClose }: EntrySheetProps) {
  const navigation = usePlayerNavigation();
  const { ticketBalance } = useAccount();
  const { entryCount, receipt, error, isBusy, lockReason, changeEntryCount, submitEntry } =
    useDrawEntry(draw);

  if (receipt !== undefined) {
    return (
      <Sheet onClose={onClose}>
        <EntryReceipt receipt={receipt} onClose={onClose} />
      </Sheet>
    );
  }
  return (
    <Sheet
      title={draw.prizeTitle}
      subtitle="How many entries?"
      isDismissible={!isBusy}
      onClose={onClose}
    >
      <EntryCountStepper
        value={entryCount}
        maxValue={countRemainingEntries(draw)}
        maxAffordableValue={countAffordableEntries(draw, ticketBalance)}
        isDisabled={isBusy}
        onChange={changeEntryCount}
      />
      <EntrySummary draw={draw} entryCount={entryCount} ticketBalance={ticketBalance} />
      <SubmitButton
        label={entryCount === 1 ? 'Enter once' : `Enter ${formatInteger(entryCount)} times`}
        variant="reward"
        isBusy={isBusy}
        error={error}
        lockReason={lockReason}
        onPress={submitEntry}
      />
      <OfficialRulesLink className="-my-2" onPress={() => navigation.navigate('OfficialRules')} />
    </Sheet>
  );
}
