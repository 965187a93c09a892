import { lazy, Suspense } from 'react';

const OperatorNavigator = lazy(async () => ({
  default: (await import('./OperatorNavigator')).OperatorNavigator,
}));

/** Keeps the operator's screens from being evaluated until the console is opened. */
export function LazyOperatorNavigator() {
  return (
    <Suspense>
      <OperatorNavigator />
    </Suspense>
  );
}
