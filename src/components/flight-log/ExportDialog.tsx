import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  EXPORT_PERIODS,
  type ExportPeriod,
  getPeriodRange,
} from '../../domain/flight-log/exportPeriods';
import { type ExportRequest, useFlightLogExportMutation } from '../../hooks/flightLogExport';
import { useIsConnected } from '../../hooks/useDeviceStatus';
import { i18n } from '../../i18n';
import { useFormatters } from '../../i18n/useFormatters';
import { ApiError } from '../../services/api/ApiError';
import { getErrorMessage } from '../../services/api/errorMessage';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { Field } from '../ui/Field';
import { FieldError } from '../ui/FieldError';
import { ListGroup } from '../ui/ListGroup';
import { OptionRow } from '../ui/OptionRow';
import { SegmentedControl } from '../ui/SegmentedControl';

const FORMATS = ['pdf', 'csv'] as const;

function getExportErrorMessage(error: Error): string {
  if (!(error instanceof ApiError)) return i18n.t('logExport.errors.fileFailed');
  const hasTooManyFlights = error.fieldErrors.some(({ code }) => code === 'tooManyFlights');
  return hasTooManyFlights ? i18n.t('logExport.errors.tooManyFlights') : getErrorMessage(error);
}

interface ExportDialogProps extends Omit<ExportRequest, 'format'> {
  onClose: () => void;
}

/** `filters` and `dateRange` are the list's. */
export function ExportDialog({
  filters,
  dateRange,
  formerOperatorId,
  onClose,
}: ExportDialogProps): ReactElement {
  const { t } = useTranslation();
  const { formatCalendarDate } = useFormatters();
  const isConnected = useIsConnected();
  const { mutate: exportLogs, isPending, error } = useFlightLogExportMutation();
  const [format, setFormat] = useState<ExportRequest['format']>('pdf');
  const defaultPeriod = formerOperatorId ? 'all' : 'thisMonth';
  const [period, setPeriod] = useState<ExportPeriod | 'dateFilter'>(
    dateRange ? 'dateFilter' : defaultPeriod,
  );
  const isFiltered = Object.values(filters).some((value) => value !== undefined);

  function startExport(): void {
    const range = period === 'dateFilter' ? dateRange : getPeriodRange(period, Date.now());
    exportLogs({ format, filters, dateRange: range, formerOperatorId });
  }

  const footer = (
    <>
      {!isConnected && <Banner severity="info" icon="cloud-offline" title={t('errors.offline')} />}
      {isConnected && error && <FieldError message={getExportErrorMessage(error)} />}
      <Button
        icon="share-outline"
        label={
          isPending
            ? t('logExport.preparing')
            : t('logExport.share', { fileType: format.toUpperCase() })
        }
        isDisabled={!isConnected}
        isLoading={isPending}
        onPress={startExport}
      />
    </>
  );

  return (
    <Dialog title={t('logExport.title')} footer={footer} onClose={onClose}>
      <Field label={t('logExport.period')} hint={isFiltered ? t('logExport.filtered') : undefined}>
        <View role="radiogroup" aria-label={t('logExport.period')}>
          <ListGroup>
            {dateRange && (
              <OptionRow
                label={t('logExport.periods.dateFilter')}
                description={[...new Set([dateRange.firstDate, dateRange.lastDate])]
                  .map(formatCalendarDate)
                  .join(' – ')}
                isSelected={period === 'dateFilter'}
                onPress={() => setPeriod('dateFilter')}
              />
            )}
            {EXPORT_PERIODS.map((option) => (
              <OptionRow
                key={option}
                label={t(`logExport.periods.${option}`)}
                isSelected={period === option}
                onPress={() => setPeriod(option)}
              />
            ))}
          </ListGroup>
        </View>
      </Field>
      <Field label={t('logExport.format')} hint={t(`logExport.formatHints.${format}`)}>
        <SegmentedControl
          accessibilityLabel={t('logExport.format')}
          options={FORMATS.map((value) => ({ value, label: value.toUpperCase() }))}
          value={format}
          onChange={setFormat}
        />
      </Field>
    </Dialog>
  );
}
