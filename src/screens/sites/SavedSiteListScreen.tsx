import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryContent } from '../../components/query/QueryContent';
import { SiteList } from '../../components/sites/SiteList';
import { SiteListSkeleton } from '../../components/sites/SiteListSkeleton';
import { StackScreen } from '../../components/ui/StackScreen';
import { useSitesQuery } from '../../hooks/siteQueries';

export function SavedSiteListScreen(): ReactElement {
  const { t } = useTranslation();
  const sitesQuery = useSitesQuery();

  return (
    <StackScreen title={t('sites.title')} onRefresh={sitesQuery.refetch}>
      <QueryContent query={sitesQuery} skeleton={<SiteListSkeleton />}>
        {(sites) => <SiteList sites={sites} />}
      </QueryContent>
    </StackScreen>
  );
}
