import { Skeleton } from '../Feedback/Skeleton';

export function ThreadSkeleton() {
  return (
    <>
      <Skeleton height={76} className="mb-6" />
      <Skeleton height={88} className="w-3/4 self-end" />
      <Skeleton height={112} className="w-3/4" />
      <Skeleton height={64} className="w-1/2 self-end" />
    </>
  );
}
