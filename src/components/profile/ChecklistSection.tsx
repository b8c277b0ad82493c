import { clsx } from 'clsx';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Account } from '../../types/api';
import { ListGroup } from '../ui/ListGroup';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import { ChecklistRow } from './ChecklistRow';
import { SubmitRegistrationDialog } from './SubmitRegistrationDialog';

/** Lists the remaining steps. Renders nothing once all are done. */
export function ChecklistSection({ account }: { account: Account }): ReactElement | null {
  const { t } = useTranslation();
  const [isSubmitDialogOpen, setIsSubmitDialogOpen] = useState(false);
  const { checklist, operator } = account;
  const remainingItems = checklist.filter(({ isDone }) => !isDone);
  const doneCount = checklist.length - remainingItems.length;

  if (remainingItems.length === 0) return null;
  return (
    <Section
      title={t(`profile.checklist.${operator?.status === 'active' ? 'activeTitle' : 'title'}`)}
    >
      <ListGroup>
        <View className="flex-row items-center gap-1 px-3.5 py-3">
          {checklist.map(({ step }, index) => (
            <View
              key={step}
              className={clsx(
                'h-1.5 flex-1 rounded-full',
                index < doneCount ? 'bg-accent' : 'bg-border',
              )}
            />
          ))}
          <Text variant="dataStrong" color="textSecondary" className="ml-2">
            {t('profile.checklist.progress', { doneCount, stepCount: checklist.length })}
          </Text>
        </View>
        {remainingItems.map(({ step }) => (
          <ChecklistRow
            key={step}
            step={step}
            account={account}
            onSubmitRegistration={() => setIsSubmitDialogOpen(true)}
          />
        ))}
      </ListGroup>
      {isSubmitDialogOpen && (
        <SubmitRegistrationDialog onClose={() => setIsSubmitDialogOpen(false)} />
      )}
    </Section>
  );
}
