import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { NotamDetail } from '../../types/api';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';

/** Says where the map is less exact than the NOTAM. Renders nothing when it is not. */
export function NotamNotes({ notam }: { notam: NotamDetail }): ReactElement | null {
  const { t } = useTranslation();
  const { isApproximate, supplementReference } = notam;

  if (!isApproximate && !supplementReference) return null;
  return (
    <ListGroup>
      {isApproximate && (
        <ListRow icon="scan-outline" {...t('zone.notam.approximate', { returnObjects: true })} />
      )}
      {supplementReference ? (
        <ListRow
          icon="document-text"
          title={supplementReference}
          subtitle={t('zone.notam.supplement')}
        />
      ) : null}
    </ListGroup>
  );
}
