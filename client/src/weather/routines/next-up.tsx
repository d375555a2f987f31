import type { View as ForecastView } from '@windchill/core/forecast/view';
import type { Place } from '@windchill/core/places/place';
import { bestWindows } from '@windchill/core/plan/best-windows';
import { upcoming } from '@windchill/core/plan/routines';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { OtherCredit } from './other-credit';
import { OutingPill } from './outing-pill';
import { useSchedules } from './use-schedules';
import { useUserData } from '../../state/user/use-user-data';
import { Icon } from '../../ui/icon';
import { goTo } from '../../ui/navigation';
import { useFormat } from '../../ui/preferences';
import { space } from '../../ui/tokens';
import { SummaryRow } from '../summary-row';
import { useLimit } from '../use-limit';
import { bestTimeWords, nextRoutineWords } from '../wording/next-up';

interface NextUpProps {
  place: Place;
  view: ForecastView;
}

const toPlan = { icon: <Icon of={CalendarClock} tone="muted" />, onPress: (): void => goTo('/plan') };

/** The person's best window, but of the next 24 hours. */
function BestTime({ place, view }: NextUpProps): ReactNode {
  const format = useFormat();
  const limit = useLimit();
  const search = useUserData((data) => data.windowSearch);
  const windows = bestWindows(view, place, { ...search, aheadHours: 24 }, limit);
  const [best] = windows.best;
  return (
    <SummaryRow {...toPlan} {...bestTimeWords(windows, limit, view.now, format)} style={styles.inset}>
      {best ? <OutingPill outing={best} limit={limit} /> : <Icon of={ChevronRight} tone="muted" />}
    </SummaryRow>
  );
}

/** Rows for a `ListCard`: the next two routines, or with none, the best time out. */
export function NextUpRows({ place, view }: NextUpProps): ReactNode {
  const format = useFormat();
  const coming = upcoming(useSchedules(view)).slice(0, 2);
  if (coming.length === 0) return <BestTime place={place} view={view} />;
  return coming.map(({ schedule, next }) => (
    <View key={schedule.routine.id} style={styles.inset}>
      <SummaryRow
        {...toPlan}
        {...nextRoutineWords(next, schedule, schedule.view?.forecast !== view.forecast, format)}
      >
        <OutingPill outing={next} limit={schedule.limit} />
      </SummaryRow>
      <OtherCredit viewed={view} view={schedule.view} outings={[next]} />
    </View>
  ));
}

const styles = StyleSheet.create({ inset: { marginHorizontal: space.l } });
