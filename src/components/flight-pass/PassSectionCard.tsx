import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '../ui/Card';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import type { PassSection } from './passSections';

/** On a narrow screen, most values do not fit beside their label, so all of them move below it. */
export function PassSectionCard({ title, rows }: PassSection): ReactElement {
  return (
    <Section title={title}>
      <Card className="gap-2.5 p-3.5">
        {rows.map(({ label, value }) => (
          <View key={label} accessible className="flex-row flex-wrap items-center gap-x-2">
            <Text variant="label" color="textTertiary" className="narrow:w-full">
              {label}
            </Text>
            <Text variant="dataValue" className="grow text-right narrow:text-left">
              {value}
            </Text>
          </View>
        ))}
      </Card>
    </Section>
  );
}
