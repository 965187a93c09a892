import { secondsInHour } from 'date-fns/constants';

import { updateHome } from '../store/api/cacheTags';
import { hasFailureCode } from '../store/api/failures';
import {
  type MiningRun,
  useClaimMiningMutation,
  useStartMiningMutation,
} from '../store/api/generatedApi';
import { formatXp } from '../utils/formatNumbers';
import { getRemainingSeconds } from '../utils/formatTimes';
import { useHome } from './useHome';
import { useHasPassed, useServerClock } from './useServerClock';
import { useStoreDispatch } from './useStore';
import { useToasts } from './useToasts';

export interface MiningControls {
  phase: 'idle' | 'running' | 'ready';
  run: MiningRun | null;
  ratePerHour: number;
  durationSeconds: number;
  fullRunXp: number;
  accruedXp: number;
  isBusy: boolean;
  startRun(): Promise<void>;
  claimRun(): Promise<void>;
}

/** The figures are for display; the server computes what a claim pays. */
export function useMining(): MiningControls {
  const { run, durationSeconds, ratePerHour: newRunRate } = useHome().mining;
  const dispatch = useStoreDispatch();
  const [startMining, startRequest] = useStartMiningMutation();
  const [claimMining, claimRequest] = useClaimMiningMutation();
  const { announceReward, announceFailure } = useToasts();

  const ratePerHour = run?.ratePerHour ?? newRunRate;
  const calculateXp = (seconds: number) => Math.floor((seconds * ratePerHour) / secondsInHour);
  const runPhase = useHasPassed(run?.endsAt) ? 'ready' : 'running';
  const accruedXp = useServerClock(nowMs =>
    run ? calculateXp(Math.max(0, durationSeconds - getRemainingSeconds(run.endsAt, nowMs))) : 0,
  );

  function setCachedRun(newRun: MiningRun | null): void {
    dispatch(
      updateHome(home => {
        home.mining.run = newRun;
      }),
    );
  }

  async function startRun(): Promise<void> {
    const result = await startMining();
    if (!result.error) {
      setCachedRun(result.data);
    } else if (!hasFailureCode(result.error, 'mining_in_progress')) {
      announceFailure(result.error);
    }
  }

  async function claimRun(): Promise<void> {
    const result = await claimMining();
    if (result.error) {
      announceFailure(result.error);
    } else {
      setCachedRun(null);
      announceReward(`Mined: +${formatXp(result.data.xpGranted)}`);
    }
  }

  return {
    phase: run ? runPhase : 'idle',
    run,
    ratePerHour,
    durationSeconds,
    fullRunXp: calculateXp(durationSeconds),
    accruedXp,
    isBusy: startRequest.isLoading || claimRequest.isLoading,
    startRun,
    claimRun,
  };
}
