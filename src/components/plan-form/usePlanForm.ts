import { useEffect, useMemo, useState } from 'react';
import { useForm, type UseFormReturn, useWatch } from 'react-hook-form';

import { checkAirspace, type CheckResult, type Flight } from '../../domain/airspace/check';
import { resolveTimeWindow, type TimeSelection } from '../../domain/flight/timeWindow';
import { useAccountQuery } from '../../hooks/accountQueries';
import { useFleetQueries, usePreflightQuery } from '../../hooks/planFormQueries';
import { useCurrentMinuteMs } from '../../hooks/useCurrentMinuteMs';
import { useAirspaceStore } from '../../store/airspaceStore';
import { useIsSignedIn } from '../../store/sessionStore';
import type { BookingWarning } from '../../types/api';
import { isListedBlocker, type ListedBlocker } from './blockers';
import { buildPlanRequest, type PlanFormMode, type PlanFormValues } from './planFormValues';
import { useFleetSelection } from './useFleetSelection';

export interface PlanFormState {
  form: UseFormReturn<PlanFormValues>;
  /** The form's values, with the drone and pilot of `useFleetSelection`. */
  values: PlanFormValues;
  flight: Flight;
  checkResult: CheckResult;
  needsOperator: boolean;
  blockers: ListedBlocker[];
  /** False while `blockers` belong to earlier values. */
  areBlockersCurrent: boolean;
  warnings: BookingWarning[];
  earliestStartMs: number | null;
  isStartPrefilled: boolean;
  selectTime: (selection: TimeSelection) => void;
}

/** The form's values and what follows from them: the verdict and the server's blockers. */
export function usePlanForm(
  planId: string,
  initialValues: PlanFormValues,
  mode: PlanFormMode,
): PlanFormState {
  const form = useForm({ defaultValues: initialValues });
  const values = useFleetSelection(
    useWatch({ control: form.control, compute: (current: PlanFormValues) => current }),
    mode,
  );
  const nowMs = useCurrentMinuteMs();
  const airspace = useAirspaceStore((state) => state.airspace);
  const isSignedIn = useIsSignedIn();
  const operator = useAccountQuery().data?.operator;
  const { dronesQuery, pilotsQuery } = useFleetQueries();
  const [canPrefillStart, setCanPrefillStart] = useState(mode === 'new');

  const { area, maxHeightM, category, startMs, durationMs } = values;
  const flight = useMemo(
    () => ({ area, maxHeightM, category, ...resolveTimeWindow({ startMs, durationMs }, nowMs) }),
    [area, category, durationMs, maxHeightM, nowMs, startMs],
  );
  const checkResult = useMemo(() => checkAirspace(airspace, flight), [airspace, flight]);

  const needsOperator = !isSignedIn || operator === null;
  const {
    data: preflight,
    isPlaceholderData,
    isFetching,
    isError,
  } = usePreflightQuery(
    // The texts are omitted, so that typing sends no request.
    { ...buildPlanRequest({ ...values, purpose: '', notes: '' }, nowMs), planId },
    Boolean(operator) && !dronesQuery.isLoading && !pilotsQuery.isLoading,
  );
  const blockers: ListedBlocker[] = needsOperator
    ? ['registrationRequired']
    : (preflight?.submissionBlockers.filter(isListedBlocker) ?? []);
  const earliestStartMs = preflight?.earliestStart ? Date.parse(preflight.earliestStart) : null;
  const needsPrefill = canPrefillStart && blockers.includes('startTooSoon');

  useEffect(() => {
    if (needsPrefill) form.setValue('startMs', earliestStartMs);
  }, [earliestStartMs, form, needsPrefill]);

  function selectTime(selection: TimeSelection): void {
    if (selection.startMs !== startMs) setCanPrefillStart(false);
    form.setValue('startMs', selection.startMs, { shouldDirty: true });
    form.setValue('durationMs', selection.durationMs, { shouldDirty: true });
  }

  return {
    form,
    values,
    flight,
    checkResult,
    needsOperator,
    blockers: needsPrefill ? blockers.filter((blocker) => blocker !== 'startTooSoon') : blockers,
    areBlockersCurrent: needsOperator || !(isPlaceholderData || isFetching || isError),
    warnings: preflight?.warnings ?? [],
    earliestStartMs,
    isStartPrefilled: canPrefillStart && startMs !== form.formState.defaultValues?.startMs,
    selectTime,
  };
}
