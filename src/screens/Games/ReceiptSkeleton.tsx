import { Skeleton } from '../../components/Feedback/Skeleton';

export function ReceiptSkeleton() {
  return (
    <>
      <Skeleton height={80} radius={40} className="mt-5 w-20 self-center" />
      <Skeleton height={36} className="w-36 self-center" />
      <Skeleton height={16} className="mb-3 w-44 self-center" />
      <Skeleton height={150} />
    </>
  );
}
