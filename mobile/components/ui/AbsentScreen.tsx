import type { ReactElement } from 'react';
import { Screen } from './Screen';
import { EmptyState, ErrorState, Loading, type EmptyStateProps } from './States';
import type { PressHandler } from './usePress';

interface AbsentScreenProps {
  title: string;
  loading: boolean;
  error?: unknown;
  onRetry?: PressHandler;
  /** What to say once it is known that this device does not hold the record. */
  missing: EmptyStateProps;
}

/** Stands in for a record's screen until the record has been read. */
export function AbsentScreen(props: AbsentScreenProps): ReactElement {
  const { title, loading, error, onRetry, missing } = props;
  const waiting = loading ? <Loading /> : <EmptyState {...missing} />;
  return <Screen title={title}>{error ? <ErrorState {...{ error, onRetry }} /> : waiting}</Screen>;
}
