import { useLiveOutcome } from '@/hooks/use-live-outcome';
import { tabulated } from '@/lib/plot/sampling';

/** The values of a `tabulate` line. Undefined while it runs, and where it is refused. */
export function useTable(line: string | undefined): readonly number[] | undefined {
  const live = useLiveOutcome(line, 0);
  return live?.outcome.ok && live.line === line ? tabulated(live.outcome) : undefined;
}
