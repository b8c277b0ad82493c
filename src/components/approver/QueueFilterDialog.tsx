import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { PlanQueueFilter } from '../../hooks/planReviewQueries';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { ListGroup } from '../ui/ListGroup';
import { OptionRow } from '../ui/OptionRow';
import { Section } from '../ui/Section';

const REQUIREMENTS = ['atsCoordination', 'needsClearance'] as const;
const CATEGORIES = [undefined, 'open', 'specific', 'certified'] as const;

interface QueueFilterDialogProps {
  filter: PlanQueueFilter;
  onChange: (filter: PlanQueueFilter) => void;
  onClose: () => void;
}

export function QueueFilterDialog({
  filter,
  onChange,
  onClose,
}: QueueFilterDialogProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Dialog
      title={t('approver.queue.filters.title')}
      footer={
        <View className="flex-row flex-wrap gap-2.5">
          <Button
            variant="secondary"
            label={t('approver.queue.filters.reset')}
            onPress={() => onChange({})}
            className="grow"
          />
          <Button label={t('common.done')} onPress={onClose} className="grow" />
        </View>
      }
      onClose={onClose}
    >
      <ListGroup>
        {REQUIREMENTS.map((requirement) => (
          <OptionRow
            key={requirement}
            role="checkbox"
            label={t(`approver.queue.filters.${requirement}`)}
            isSelected={filter[requirement] === true}
            onPress={() =>
              onChange({ ...filter, [requirement]: filter[requirement] ? undefined : true })
            }
          />
        ))}
      </ListGroup>
      <Section title={t('plans.fields.category')}>
        <ListGroup>
          {CATEGORIES.map((category) => (
            <OptionRow
              key={category ?? 'any'}
              label={t(
                category ? `plans.categories.${category}` : 'approver.queue.filters.anyCategory',
              )}
              isSelected={filter.category === category}
              onPress={() => onChange({ ...filter, category })}
            />
          ))}
        </ListGroup>
      </Section>
    </Dialog>
  );
}
