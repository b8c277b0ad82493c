import { type NavigationAction, StackActions } from '@react-navigation/native';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import type { Flight } from '../../domain/airspace/check';
import { useSubmitPlanMutation } from '../../hooks/planFormQueries';
import { useCurrentMinuteMs } from '../../hooks/useCurrentMinuteMs';
import { useSaveToOutboxMutation } from '../../hooks/useOutbox';
import { useRecordId } from '../../hooks/useRecordId';
import { ApiError, hasErrorCode, isRetryableError } from '../../services/api/ApiError';
import { showSuccessToast } from '../../services/toasts';
import { closeSheets } from '../../store/mapSheetStore';
import { setPlanDefaults } from '../../store/planDefaultsStore';
import { showFieldErrors } from '../form/showFieldErrors';
import { SubmitBar } from '../form/SubmitBar';
import { useDiscardGuard } from '../form/useDiscardGuard';
import { Button } from '../ui/Button';
import { Section } from '../ui/Section';
import { StackScreen } from '../ui/StackScreen';
import { AreaCard } from './AreaCard';
import { BlockerList } from './BlockerList';
import { isListedBlocker, type PlanFormOverlay } from './blockers';
import { BookingWarnings } from './BookingWarnings';
import { FlightAreaEditor } from './FlightAreaEditor';
import { PlanFields } from './PlanFields';
import { PlanFormBanners } from './PlanFormBanners';
import { PlanFormDialog } from './PlanFormDialog';
import { buildPlanRequest, type PlanFormMode, type PlanFormValues } from './planFormValues';
import { usePlanForm } from './usePlanForm';

interface PlanFormProps {
  mode?: PlanFormMode;
  /** Only for the mode `edit`. */
  draftId?: string;
  initialValues: PlanFormValues;
  /** The reason for which the server refused the unsent draft. */
  rejectionError?: Error | null;
}

function isBlockerError(error: Error | null): boolean {
  return error instanceof ApiError && isListedBlocker(error.code);
}

export function PlanForm({
  mode = 'new',
  draftId,
  initialValues,
  rejectionError = null,
}: PlanFormProps): ReactElement {
  const { t } = useTranslation();
  const planId = useRecordId(draftId);
  const nowMs = useCurrentMinuteMs();
  const state = usePlanForm(planId, initialValues, mode);
  const { form, values, flight, blockers, needsOperator } = state;
  const submitMutation = useSubmitPlanMutation(planId);
  const saveMutation = useSaveToOutboxMutation();
  const { discardDialog, leaveForm } = useDiscardGuard(
    Object.keys(form.formState.dirtyFields).length > 0,
  );
  const [overlay, setOverlay] = useState<PlanFormOverlay | null>(null);

  const showRejection = useEffectEvent(() => showFieldErrors(form, rejectionError));
  useEffect(() => showRejection(), []);

  function changeOverlay(nextOverlay: PlanFormOverlay | null): void {
    Keyboard.dismiss();
    if (isBlockerError(submitMutation.error)) submitMutation.reset();
    setOverlay(nextOverlay);
  }

  function closeForm(action?: NavigationAction): void {
    setPlanDefaults(values);
    closeSheets();
    leaveForm(action);
  }

  function openPlan(): void {
    // `popTo` replaces the form unless the form was opened from the plan's screen.
    closeForm(StackActions.popTo('Plan', { planId }));
  }

  function handleDraftSaved(): void {
    showSuccessToast(t('planForm.draftSaved'));
    closeForm(
      draftId
        ? undefined
        : StackActions.popTo('Tabs', { screen: 'Plans', params: { tab: 'pending' } }),
    );
  }

  function saveDraft(): void {
    if (needsOperator) return changeOverlay('blockers');
    const body = buildPlanRequest(values, nowMs);
    saveMutation.mutate({ kind: 'planDraft', id: planId, body }, { onSuccess: handleDraftSaved });
  }

  function sendPlan(): void {
    submitMutation.mutate(buildPlanRequest(values, nowMs), {
      onSuccess: openPlan,
      onError: (error) =>
        isBlockerError(error) ? setOverlay('blockers') : showFieldErrors(form, error),
    });
  }

  function submitPlan(): void {
    // A retry goes to the server regardless: the first request may have submitted the plan.
    const isRetry = isRetryableError(submitMutation.error);
    if (!isRetry && state.areBlockersCurrent && blockers.length > 0) changeOverlay('blockers');
    else void form.handleSubmit(sendPlan)();
  }

  function applyEditedFlight({ area, maxHeightM }: Flight): void {
    form.setValue('area', area, { shouldDirty: true });
    form.setValue('maxHeightM', maxHeightM, { shouldDirty: true });
    setOverlay(null);
  }

  if (overlay === 'area') {
    return (
      <>
        <FlightAreaEditor
          initialFlight={flight}
          onConfirm={applyEditedFlight}
          onClose={() => setOverlay(null)}
        />
        {discardDialog}
      </>
    );
  }
  return (
    <StackScreen
      title={t(`planForm.${mode}Title`)}
      leaveAction="close"
      footer={
        <SubmitBar
          label={t('planForm.submit')}
          icon="paper-plane"
          mutation={submitMutation}
          onSubmit={submitPlan}
        >
          {hasErrorCode(submitMutation.error, 'planAlreadySubmitted') ? (
            <Button
              variant="secondary"
              label={t('planForm.openPlan')}
              onPress={openPlan}
              className="shrink"
            />
          ) : (
            <Button
              variant="secondary"
              label={t('planForm.saveDraft')}
              isDisabled={submitMutation.isPending}
              isLoading={saveMutation.isPending}
              onPress={saveDraft}
              className="shrink"
            />
          )}
        </SubmitBar>
      }
    >
      <PlanFormBanners rejectionError={rejectionError} />
      <AreaCard flight={flight} result={state.checkResult} onPress={() => changeOverlay('area')} />
      {blockers.length > 0 && overlay !== 'blockers' && (
        <Section title={t('planForm.labels.blockers')}>
          <BlockerList state={state} onOverlayChange={changeOverlay} onSaveDraft={saveDraft} />
        </Section>
      )}
      <BookingWarnings warnings={state.warnings} />
      <PlanFields
        state={state}
        onOpenPicker={(picker) => changeOverlay(needsOperator ? 'blockers' : picker)}
      />
      {overlay && (
        <PlanFormDialog
          overlay={overlay}
          state={state}
          onOverlayChange={changeOverlay}
          onSaveDraft={saveDraft}
        />
      )}
      {discardDialog}
    </StackScreen>
  );
}
