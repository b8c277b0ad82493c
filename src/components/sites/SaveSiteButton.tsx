import { useFocusEffect } from '@react-navigation/native';
import { clsx } from 'clsx';
import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useIsSignedIn } from '../../store/sessionStore';
import type { Area } from '../../types/api';
import { Icon } from '../ui/Icon';
import { TINT_CLASSES } from '../ui/tones';
import { SiteNameDialog } from './SiteNameDialog';

interface SaveSiteButtonProps {
  /** Null while the drawn area is invalid. */
  area: Area | null;
  maxHeightM: number;
}

export function SaveSiteButton({ area, maxHeightM }: SaveSiteButtonProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const isSignedIn = useIsSignedIn();
  const [isDialogRequested, setIsDialogRequested] = useState(false);

  // A guest who returns without signing in has cancelled the request.
  useFocusEffect(
    useCallback(() => {
      if (!isSignedIn) setIsDialogRequested(false);
    }, [isSignedIn]),
  );

  function requestDialog(): void {
    setIsDialogRequested(true);
    if (!isSignedIn) navigation.navigate('SignIn', { skipsRegistration: true });
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label={t('sites.save.title')}
        disabled={area === null}
        onPress={requestDialog}
        className={clsx(
          'min-h-[52px] w-[52px] items-center justify-center rounded-button border active:opacity-70',
          area ? TINT_CLASSES.accent : 'border-border bg-surfaceRaised',
        )}
      >
        <Icon name="bookmark-outline" color={area ? 'accent' : 'textSecondary'} sizePx={22} />
      </Pressable>
      {isDialogRequested && isSignedIn && area && (
        <SiteNameDialog site={{ area, maxHeightM }} onClose={() => setIsDialogRequested(false)} />
      )}
    </>
  );
}
