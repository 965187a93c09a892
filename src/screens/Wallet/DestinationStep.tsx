import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { SubmitButton } from '../../components/Button/SubmitButton';
import { Card } from '../../components/Card/Card';
import { REWARD_TYPES } from '../../components/Card/rewardTypes';
import { FormField } from '../../components/Input/FormField';
import { ListRow } from '../../components/List/ListRow';
import { RewardTile } from '../../components/Media/RewardTile';
import { Amount } from '../../components/Text/Amount';
import { hasFailureCode } from '../../store/api/failures';
import { type Reward, useCheckDestinationMutation } from '../../store/api/generatedApi';
import { formatMoney } from '../../utils/formatMoney';
import { DESTINATION_FIELDS } from './destinationFields';

interface DestinationStepProps {
  reward: Reward;
  initialDestination: string;
  onAccept(normalizedDestination: string): void;
}

export function DestinationStep({ reward, initialDestination, onAccept }: DestinationStepProps) {
  const { type } = reward;
  const { schema, refusalMessage, inputProps } = DESTINATION_FIELDS[type];
  const [checkDestination, { isLoading, error }] = useCheckDestinationMutation();
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(z.object({ destination: schema })),
    defaultValues: { destination: initialDestination },
  });

  const submitForm = handleSubmit(async ({ destination }) => {
    const result = await checkDestination({ destinationCheckRequest: { type, destination } });
    if (!result.error) {
      onAccept(result.data.destination);
    } else if (hasFailureCode(result.error, 'validation_failed')) {
      setError('destination', { message: refusalMessage });
    }
  });

  return (
    <>
      <Card tone="inset" className="px-3.5 py-1">
        <ListRow
          title={reward.name}
          subtitle={`Worth ${formatMoney(reward)}`}
          leading={<RewardTile type={type} />}
          trailing={<Amount value={reward.xpCost} />}
        />
      </Card>
      <FormField
        control={control}
        name="destination"
        label={REWARD_TYPES[type].destinationLabel}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={() => submitForm()}
        {...inputProps}
      />
      <SubmitButton
        label="Continue"
        isBusy={isLoading}
        error={hasFailureCode(error, 'validation_failed') ? undefined : error}
        onPress={submitForm}
      />
    </>
  );
}
