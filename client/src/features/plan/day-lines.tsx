import type { LocalTime } from '@windchill/core/forecast/local-time';
import type { ReactNode } from 'react';

import { dayLines } from './wording';
import { useFormat } from '../../ui/preferences';
import { Text } from '../../ui/text';

/** Which days stay short of the limit. */
export function DayLines({ days, now }: { days: Parameters<typeof dayLines>[0]; now: LocalTime }): ReactNode {
  return <Text size={14}>{dayLines(days, now, useFormat()).join('\n')}</Text>;
}
