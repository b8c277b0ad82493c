import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CachedPlan } from '../../domain/plans/cachedPlan';
import { getCurrentLanguage } from '../../i18n';
import { useAdapters } from '../../platform/AdaptersContext';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { renderPassHtml } from './passHtml';
import { usePassContent } from './usePassContent';

export function SharePassButton({ plan }: { plan: CachedPlan }): ReactElement {
  const { t } = useTranslation();
  const { sharing } = useAdapters();
  const pass = usePassContent(plan);
  const shareMutation = useMutation({
    async mutationFn() {
      const baseName = `${t('flightPass.fileName')}_${pass.reference}`;
      const html = renderPassHtml(pass, getCurrentLanguage(), t);
      sharing.deleteExportFiles();
      await sharing.shareFile(await sharing.createPdfFile(baseName, html));
    },
  });

  return (
    <>
      {shareMutation.isError && (
        <Banner severity="error" icon="alert-circle" title={t('flightPass.shareFailed')} />
      )}
      <Button
        variant="secondary"
        icon="share-outline"
        label={t('flightPass.share')}
        isLoading={shareMutation.isPending}
        onPress={() => shareMutation.mutate()}
      />
    </>
  );
}
