import { StackActions } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormSegmentedField } from '../../components/form/FormSegmentedField';
import { FormTextField } from '../../components/form/FormTextField';
import { showFieldErrors } from '../../components/form/showFieldErrors';
import { SubmitBar } from '../../components/form/SubmitBar';
import { useDiscardGuard } from '../../components/form/useDiscardGuard';
import { FormCountryField } from '../../components/profile/FormCountryField';
import { StackScreen } from '../../components/ui/StackScreen';
import { Text } from '../../components/ui/Text';
import { FIELD_LIMITS } from '../../constants/fieldLimits.generated';
import { useAccountQuery } from '../../hooks/accountQueries';
import { useSaveOperatorMutation } from '../../hooks/operatorQueries';
import { useRecordId } from '../../hooks/useRecordId';
import { showSuccessToast } from '../../services/toasts';
import { useAirspaceStore } from '../../store/airspaceStore';
import type { OperatorRequest, OperatorType } from '../../types/api';
import type { RootScreenProps } from '../../types/navigation';

const OPERATOR_TYPES: OperatorType[] = ['individual', 'organization'];
const LIMITS = FIELD_LIMITS.OperatorRequest;

export function RegistrationScreen({ navigation }: RootScreenProps<'Registration'>): ReactElement {
  const { t } = useTranslation();
  const operator = useAccountQuery().data?.operator;
  const deploymentCountryCode = useAirspaceStore((state) => state.data?.country.code);
  const operatorId = useRecordId(operator?.id);
  const saveMutation = useSaveOperatorMutation();
  const form = useForm<Omit<OperatorRequest, 'id'>>({
    defaultValues: {
      type: operator?.type ?? 'individual',
      legalName: operator?.legalName ?? '',
      registrationNo: operator?.registrationNo ?? '',
      country: operator?.country ?? deploymentCountryCode ?? '',
    },
  });
  const { control } = form;
  const operatorType = useWatch({ control, name: 'type' });
  const { discardDialog, leaveForm } = useDiscardGuard(form.formState.isDirty);

  function closeSavedForm(): void {
    showSuccessToast(t('profile.registration.saved'));
    // Profile lists the next steps, but a form below this screen must stay open.
    const isAboveTabs = navigation.getState().routes.at(-2)?.name === 'Tabs';
    leaveForm(isAboveTabs ? StackActions.popTo('Tabs', { screen: 'Profile' }) : undefined);
  }

  const saveOperator = form.handleSubmit((values) =>
    saveMutation.mutate(
      { id: operatorId, ...values },
      { onSuccess: closeSavedForm, onError: (error) => showFieldErrors(form, error) },
    ),
  );

  return (
    <StackScreen
      title={t('profile.registration.title')}
      leaveAction="close"
      footer={
        <SubmitBar
          label={t(operator ? 'common.save' : 'profile.registration.create')}
          mutation={saveMutation}
          onSubmit={saveOperator}
        />
      }
    >
      <Text color="textSecondary">{t('profile.registration.intro')}</Text>
      <FormSegmentedField
        control={control}
        name="type"
        label={t('profile.registration.type')}
        hint={t(`profile.types.${operatorType}.description`)}
        options={OPERATOR_TYPES.map((value) => ({
          value,
          label: t(`profile.types.${value}.label`),
        }))}
      />
      <FormTextField
        control={control}
        name="legalName"
        label={t('profile.registration.legalName')}
        hint={t(`profile.types.${operatorType}.legalNameHint`)}
        autoCapitalize="words"
        autoComplete={operatorType === 'individual' ? 'name' : 'organization'}
        autoCorrect={false}
        maxLength={LIMITS.legalName.maxLength}
      />
      <FormTextField
        control={control}
        name="registrationNo"
        label={t('profile.registration.number')}
        hint={t('profile.registration.numberHint')}
        isData
        autoCapitalize="none"
        autoComplete="off"
        enterKeyHint="done"
        maxLength={LIMITS.registrationNo.maxLength}
      />
      <FormCountryField
        control={control}
        name="country"
        label={t('profile.registration.country')}
      />
      {discardDialog}
    </StackScreen>
  );
}
