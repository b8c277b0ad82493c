import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '../ui/Dialog';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';

const OPEN_FONT_LICENSE = 'SIL Open Font License 1.1';

const CREDITS = [
  { name: 'Fraunces', copyrightHolder: 'The Fraunces Project Authors', license: OPEN_FONT_LICENSE },
  { name: 'Inter', copyrightHolder: 'The Inter Project Authors', license: OPEN_FONT_LICENSE },
  {
    name: 'JetBrains Mono',
    copyrightHolder: 'The JetBrains Mono Project Authors',
    license: OPEN_FONT_LICENSE,
  },
  { name: 'DSEG', copyrightHolder: 'keshikan', license: OPEN_FONT_LICENSE },
  { name: 'Ionicons', copyrightHolder: 'Ionic', license: 'MIT License' },
];

export function CreditsDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();

  return (
    <Dialog title={t('settings.about.credits')} onClose={onClose}>
      <ListGroup>
        {CREDITS.map(({ name, copyrightHolder, license }) => (
          <ListRow key={name} title={name} subtitle={`© ${copyrightHolder}\n${license}`} />
        ))}
      </ListGroup>
    </Dialog>
  );
}
