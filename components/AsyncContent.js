import { ErrorState } from './ErrorState';
import { ListSkeleton } from './ListSkeleton';

/**
 * Renders a data hook's `state`: `skeleton`, an error with Retry, or `children(data)`. `empty`, if set, replaces the
 * children when `data` is null.
 */
export function AsyncContent({ state, skeleton = <ListSkeleton />, empty, isCompact, children }) {
  if (state.status === 'loading') return skeleton;
  if (state.status === 'ready') return state.data === null && empty ? empty : children(state.data);

  return (
    <ErrorState
      error={state.error}
      isOffline={state.status === 'offline'}
      onRetry={state.refresh}
      isRetrying={state.isRefreshing}
      isCompact={isCompact}
    />
  );
}
