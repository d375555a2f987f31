import { addDays, localDate } from '@windchill/core/forecast/local-time';
import { FORECAST_DAYS } from '@windchill/core/forecast/schema';
import type { View as ForecastView } from '@windchill/core/forecast/view';
import { MAX_ROUTINES } from '@windchill/core/plan/choices';
import { type Template, TEMPLATES } from '@windchill/core/plan/presets';
import type { PlacedSchedule } from '@windchill/core/plan/routines';
import type { LucideIcon } from 'lucide-react-native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactNode, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { HazardKey } from './hazard-key';
import { BLEED, RoutineRow } from './routine-row';
import { columnName } from './words';
import { planText } from '../../../i18n/catalogues/plan';
import { useStore } from '../../../state/store-context';
import { Button, IconButton } from '../../../ui/button';
import { Card, Fill, Row } from '../../../ui/layout';
import { LowPriority } from '../../../ui/low-priority';
import { useFormat, useText } from '../../../ui/preferences';
import { Text } from '../../../ui/text';
import { useTextScale } from '../../../ui/text-scale';
import { useToast } from '../../../ui/toast';
import { space, TARGET } from '../../../ui/tokens';
import { CardAction } from '../card-action';

/** Rows after these are below the fold on a phone. */
const ROWS_IN_SIGHT = 5;
/** A browser then lays a row out only near the screen. That clips it, so it takes in the card's padding. */
const paintedInSight = Platform.select<object>({
  web: {
    contentVisibility: 'auto',
    containIntrinsicHeight: 'auto 91px',
    marginHorizontal: -space.l,
    paddingHorizontal: space.l,
  },
});

interface RoutinesCardProps {
  schedules: PlacedSchedule[];
  viewed: ForecastView | undefined;
  onEdit: (id: string, template?: Template) => void;
}

/** The ten days, and any other that a night shift under way or another time zone brings. */
function datesOf(schedules: PlacedSchedule[], today: string): string[] {
  const coming = Array.from({ length: FORECAST_DAYS }, (_, index) => addDays(today, index));
  return [
    ...new Set([...coming, ...schedules.flatMap(({ occurrences }) => occurrences.map(({ date }) => date))]),
  ].sort();
}

/** One table of routines by days, with as many days at a time as a thumb can hit. */
export function RoutinesCard({ schedules, viewed, onEdit }: RoutinesCardProps): ReactNode {
  const { ports } = useStore();
  const format = useFormat();
  const text = useText(planText);
  const toast = useToast();
  const scale = useTextScale();
  const [width, setWidth] = useState(7 * TARGET);
  const [wantedFirst, setFirst] = useState(0);

  const now = (viewed ?? schedules.find(({ view }) => view) ?? schedules[0])?.now;
  const all = now ? datesOf(schedules, localDate(now)) : [];
  const count = Math.max(1, Math.floor(width / (TARGET * Math.max(1, scale))));
  const first = Math.max(0, Math.min(wantedFirst, all.length - count));
  const dates = all.slice(first, first + count);
  const add = (template?: Template): void =>
    schedules.length < MAX_ROUTINES ? onEdit(ports.newId(), template) : toast({ message: text.hoursFull });

  const step = (label: string, icon: LucideIcon, to: number, disabled: boolean): ReactNode => (
    <IconButton
      label={label}
      icon={icon}
      tone={disabled ? 'muted' : 'accent'}
      disabled={disabled}
      onPress={() => setFirst(to)}
    />
  );
  const aside = (
    <>
      {schedules.length > 0 && count < all.length && (
        <Row gap="xs" style={styles.steps}>
          {step(text.earlierDays, ChevronLeft, first - count, first === 0)}
          {step(text.laterDays, ChevronRight, first + count, first + count === all.length)}
        </Row>
      )}
      <CardAction label={text.add} name={text.addHours} onPress={add} />
    </>
  );

  if (schedules.length === 0 || !now) {
    return (
      <Card title={text.myHours} aside={aside}>
        <Text size={14} tone="muted">
          {text.noHours}
        </Text>
        <Row wrap style={styles.templates}>
          {TEMPLATES.map((template) => (
            <Button
              key={template}
              kind="secondary"
              label={text.template[template]}
              onPress={() => add(template)}
              style={styles.template}
            />
          ))}
        </Row>
      </Card>
    );
  }
  return (
    <Card title={text.myHours} aside={aside} style={styles.card}>
      <View>
        {/* A screen that is out of sight measures zero, and keeps what it had. */}
        <View
          aria-hidden
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
          style={styles.days}
        >
          {dates.map((date) => (
            <Fill key={date}>
              <Text size="fine" tone="muted" center>
                {columnName(date, now, format)}
              </Text>
            </Fill>
          ))}
        </View>
        {schedules.map((schedule, index) => (
          <LowPriority key={schedule.routine.id} when={index >= ROWS_IN_SIGHT}>
            <View style={index >= ROWS_IN_SIGHT && paintedInSight}>
              <RoutineRow
                schedule={schedule}
                viewed={viewed}
                dates={dates}
                onEdit={() => onEdit(schedule.routine.id)}
              />
            </View>
          </LowPriority>
        ))}
        <HazardKey
          cells={schedules.flatMap(({ occurrences }) =>
            occurrences.filter(({ date }) => dates.includes(date)),
          )}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: space.xs },
  steps: { marginVertical: -space.m, marginLeft: 'auto', marginRight: space.xs },
  days: { flexDirection: 'row', marginHorizontal: -BLEED, paddingVertical: space.s },
  templates: { rowGap: space.s },
  template: { flexGrow: 1, minHeight: TARGET, paddingHorizontal: space.m },
});
