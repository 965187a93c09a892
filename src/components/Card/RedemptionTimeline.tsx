import type { RedemptionSummary } from '../../store/api/generatedApi';
import { formatXp } from '../../utils/formatNumbers';
import { formatDateTime } from '../../utils/formatTimes';
import { type TimelineStep, TimelineRow } from '../List/TimelineRow';
import { Card } from './Card';

interface RedemptionTimelineProps {
  redemption: RedemptionSummary;
}

export function RedemptionTimeline({ redemption }: RedemptionTimelineProps) {
  const steps = listSteps(redemption);
  return (
    <Card>
      {steps.map((step, index) => (
        <TimelineRow key={step.title} step={step} nextStep={steps[index + 1]} />
      ))}
    </Card>
  );
}

function listSteps(redemption: RedemptionSummary): TimelineStep[] {
  const { state, createdAt, approvedAt, closedAt, xpCost } = redemption;
  const pastSteps = [buildCompletedStep('Requested', createdAt)];
  if (approvedAt !== null) {
    pastSteps.push(buildCompletedStep('Approved', approvedAt));
  }

  if (state === 'pending') {
    return [
      ...pastSteps,
      { title: 'Review', detail: 'Waiting for our team', status: 'current' },
      { title: 'Delivery', detail: 'After approval', status: 'upcoming' },
    ];
  }
  if (closedAt === null) {
    return [...pastSteps, { title: 'Delivery', detail: 'Being prepared', status: 'current' }];
  }
  if (state === 'paid') {
    return [...pastSteps, buildCompletedStep('Paid', closedAt)];
  }
  return [
    ...pastSteps,
    {
      title: state === 'rejected' ? 'Rejected' : 'Cancelled',
      detail: formatDateTime(closedAt),
      status: 'stopped',
    },
    buildCompletedStep(`${formatXp(xpCost)} refunded`, closedAt),
  ];
}

function buildCompletedStep(title: string, timestamp: string): TimelineStep {
  return { title, detail: formatDateTime(timestamp), status: 'completed' };
}
