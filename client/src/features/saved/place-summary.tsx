import { placeTime } from '@windchill/core/forecast/hours';
import { localDate } from '@windchill/core/forecast/local-time';
import { type View as ForecastView, viewOf } from '@windchill/core/forecast/view';
import type { SavedPlace } from '@windchill/core/places/place';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode, use } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChosenAtContext } from './chosen-at';
import { DayStrip } from './day-strip';
import { describeRow } from './row-wording';
import { listed } from '../../i18n/format/format';
import { FORECAST } from '../../state/forecasts/resources';
import { useResource } from '../../state/forecasts/use-resource';
import { useNow } from '../../state/use-now';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { useFormat } from '../../ui/preferences';
import { StatementButton } from '../../ui/statement-button';
import { Text } from '../../ui/text';
import { useTextScale } from '../../ui/text-scale';
import { radius, space } from '../../ui/tokens';
import { Pill } from '../../weather/pill';
import { HourSkyIcon } from '../../weather/sky-icon';
import { useAlerts } from '../../weather/use-alerts';
import { useLimit } from '../../weather/use-limit';
import { describeAlerts } from '../../weather/wording/alerts';

interface PlaceSummaryProps {
  place: SavedPlace;
  onPress: () => void;
  onLongPress: () => void;
}

interface AtChosenTimeProps
  extends PlaceSummaryProps, Pick<ReturnType<typeof describeAlerts>, 'summary' | 'caveat'> {
  view: ForecastView | undefined;
  failed: boolean;
}

/** A place at the chosen time, with that day's hours and any alert. Where there is no number, it says why. */
export function PlaceSummary(props: PlaceSummaryProps): ReactNode {
  const format = useFormat();
  const nowMs = useNow();
  const { data: forecast, failed } = useResource(FORECAST, props.place, { fetch: false });
  const { summary, caveat } = describeAlerts(useAlerts(props.place, { fetch: false }), format, forecast);
  return (
    <AtChosenTime
      {...props}
      view={forecast && viewOf(forecast, nowMs)}
      failed={failed}
      summary={summary}
      caveat={caveat}
    />
  );
}

/** Only this part is drawn again at each step of the slider. */
function AtChosenTime({
  place,
  view,
  failed,
  summary: alert,
  caveat,
  onPress,
  onLongPress,
}: AtChosenTimeProps): ReactNode {
  const format = useFormat();
  const scale = useTextScale();
  const chosenAt = use(ChosenAtContext);
  const limit = useLimit();
  const row = describeRow({ place, view, chosenAt, limit, failed }, format);

  const at = view && placeTime(view.forecast, (chosenAt ?? view.now).ms);
  const date = at && localDate(at);
  const slots = view?.days.find((day) => day.date === date)?.slots;
  const { hour } = row;

  return (
    <StatementButton
      onPress={onPress}
      onLongPress={onLongPress}
      says={listed(row.spoken, alert?.spoken, caveat)}
      style={styles.target}
    >
      <View style={styles.summary}>
        <View style={[styles.lines, { flexBasis: 120 * scale }]}>
          <Row wrap gap="xs" style={styles.title}>
            <Text testID="saved-name" size="heading" weight="semibold">
              {place.name}
            </Text>
            <Text size="secondary" tone="muted">
              {row.area}
            </Text>
          </Row>
          <Row style={styles.iconLine}>
            {hour && <HourSkyIcon hour={hour} place={place} size={16} tone="muted" />}
            <Text size="secondary">{row.conditions}</Text>
          </Row>
          <Text size="fine" tone={row.stale ? 'stale' : 'muted'}>
            {row.age}
          </Text>
        </View>
        {hour && <Pill large exposure={hour} past={row.past} />}
      </View>
      {at && slots && <DayStrip slots={slots} atMs={at.ms} />}
      {alert && (
        <Row style={styles.iconLine}>
          <Icon of={TriangleAlert} size={16} tone="danger" />
          <Text size="secondary" weight="semibold">
            {[alert.name, alert.when, alert.more].filter(Boolean).join(' ')}
          </Text>
        </Row>
      )}
      {caveat !== undefined && (
        <Text size="fine" tone="stale">
          {caveat}
        </Text>
      )}
    </StatementButton>
  );
}

const styles = StyleSheet.create({
  // The horizontal padding is room for the focus ring.
  target: {
    flex: 1,
    gap: 6,
    paddingVertical: space.m,
    paddingHorizontal: 6,
    marginHorizontal: -6,
    borderRadius: radius.control,
  },
  summary: {
    flexDirection: 'row',
    // With large text the number goes above the words.
    flexWrap: 'wrap-reverse',
    alignItems: 'center',
    gap: 6,
  },
  lines: { flexGrow: 1, flexShrink: 1, gap: 1 },
  title: { alignItems: 'baseline', rowGap: 0 },
  iconLine: { columnGap: 6 },
});
