import type { LocalTime } from '@windchill/core/forecast/local-time';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { dayText } from '../../i18n/catalogues/day';
import { listed } from '../../i18n/format/format';
import { Button } from '../../ui/button';
import { Row } from '../../ui/layout';
import { useFormat, useText } from '../../ui/preferences';
import { space } from '../../ui/tokens';

interface DayStepsProps {
  before?: string;
  after?: string;
  now: LocalTime;
  onStep: (date: string) => void;
}

export function DaySteps({ before, after, now, onStep }: DayStepsProps): ReactNode {
  const format = useFormat();
  const text = useText(dayText);
  const steps = [
    { date: before, name: text.previousDay, icon: ChevronLeft },
    { date: after, name: text.followingDay, icon: ChevronRight, style: styles.after },
  ];
  return (
    <Row wrap style={styles.steps}>
      {steps.map(
        ({ date, name, ...look }) =>
          date && (
            <Button
              key={name}
              {...look}
              kind="plain"
              label={format.day(date, now)}
              aria-label={listed(name, format.day(date, now))}
              onPress={() => onStep(date)}
            />
          ),
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  steps: { marginBottom: -space.s },
  after: { flexDirection: 'row-reverse', marginLeft: 'auto' },
});
