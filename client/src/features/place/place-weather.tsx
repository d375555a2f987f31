import { outlookOf } from '@windchill/core/forecast/outlook';
import type { Place } from '@windchill/core/places/place';
import { limitOutlookOf } from '@windchill/core/plan/limit';
import { router, useNavigation } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import { type ReactNode, useDeferredValue, useEffect, useEffectEvent, useMemo, useState } from 'react';
import { Platform, RefreshControl } from 'react-native';

import { AlertCards, alertStatus } from './alerts';
import { DayList } from './day-list';
import { Disclaimer, GuidanceNote, Provenance } from './fine-print';
import { Headline } from './headline';
import type { PlaceParts } from './parts';
import { Skeleton } from './placeholders';
import { PlanCard } from './plan-card';
import { SaveStar } from './save-star';
import { commonText } from '../../i18n/catalogues/common';
import { placeText } from '../../i18n/catalogues/place';
import { dotted } from '../../i18n/format/format';
import { useAlerts, useForecast } from '../../state/forecasts/use-forecast';
import { useNow } from '../../state/use-now';
import { useLimit } from '../../state/user/use-limit';
import { IconButton } from '../../ui/button';
import { Columns } from '../../ui/layout';
import { useColors, useFormat, useText } from '../../ui/preferences';
import { Screen } from '../../ui/screen';
import { useToast } from '../../ui/toast';
import { HoursCard } from '../../weather/hours-card';
import { StaleBanner } from '../../weather/stale-banner';
import { Unavailable } from '../../weather/unavailable';
import { limitAnswer } from '../../weather/wording/limit';

interface PlaceWeatherProps {
  place: Place;
  parts: PlaceParts;
  onSettled: () => void;
}

export function PlaceWeather({ place, parts, onSettled }: PlaceWeatherProps): ReactNode {
  const colors = useColors();
  const format = useFormat();
  const text = useText(placeText);
  const common = useText(commonText);
  const toast = useToast();
  const navigation = useNavigation();
  const nowMs = useNow();
  const weather = useForecast(place);
  const alerts = useAlerts(place, format.language);
  const limit = useLimit();
  // The days are below the fold on a phone, so the number does not wait for them.
  const pastFirstFrame = useDeferredValue(weather.forecast !== undefined, false);
  const [pulled, setPulled] = useState(false);

  const { forecast, fetching, trouble } = weather;
  const outlook = useMemo(() => forecast && outlookOf(forecast, nowMs), [forecast, nowMs]);
  const limitOutlook = limit && forecast && outlook && limitOutlookOf(forecast, outlook, limit);
  const now = outlook?.now;
  const loading = !forecast && (fetching || !trouble);

  useEffect(() => {
    if (!loading) onSettled();
  }, [loading, onSettled]);

  const failedBehindCache = forecast !== undefined && trouble === 'failed';
  const reportFailure = useEffectEvent(
    () => navigation.isFocused() && toast({ message: text.refreshFailed }),
  );
  useEffect(() => {
    if (failedBehindCache) reportFailure();
  }, [failedBehindCache]);

  async function refresh(): Promise<void> {
    setPulled(true);
    alerts.refresh();
    const outcome = await weather.refresh();
    setPulled(false);
    if (forecast && outcome !== 'fetched')
      toast({ message: outcome === 'reused' ? text.reused : text.refreshFailed });
  }
  const onRefresh = (): void => void refresh();
  const disclaimer = (
    <Disclaimer
      elevationM={forecast?.elevationM}
      alertStatus={alertStatus(alerts, forecast, nowMs, format)}
    />
  );

  return (
    <Screen
      columns
      title={place.name}
      subtitle={dotted(format.area(place), now && format.zoned(format.weekdayTime(now), now))}
      actions={
        <>
          <IconButton label={common.search} icon={Search} onPress={() => router.navigate('/search')} />
          <SaveStar place={{ ...place, timezone: forecast?.timezone ?? place.timezone }} />
        </>
      }
      refreshControl={
        Platform.OS === 'web' ? undefined : (
          <RefreshControl refreshing={pulled} onRefresh={onRefresh} tintColor={colors.muted} />
        )
      }
    >
      {outlook && <StaleBanner present={outlook} offline={trouble === 'offline'} />}
      <AlertCards report={alerts.report} forecast={forecast} nowMs={nowMs} />
      {loading && <Skeleton />}
      {!loading && !forecast && <Unavailable offline={trouble === 'offline'} onRetry={onRefresh} />}
      {!loading && !forecast && disclaimer}
      {forecast && outlook && (
        <Columns
          first={
            <>
              <Headline outlook={outlook} />
              <Provenance
                forecast={forecast}
                present={outlook}
                refreshing={fetching}
                onRefresh={onRefresh}
                share={<parts.Share place={place} forecast={forecast} present={outlook} />}
              />
              <HoursCard
                title={text.next24}
                slots={outlook.next24}
                coldest={outlook.coldest}
                now={outlook.now}
                limit={limit}
                Chart={parts.Chart}
              />
              <PlanCard
                outlook={outlook}
                limit={limitOutlook && limitAnswer(limit, limitOutlook, outlook.now, format)}
              />
              <GuidanceNote />
            </>
          }
          second={
            pastFirstFrame && (
              <>
                <DayList outlook={outlook} verdictByDate={limitOutlook?.days} />
                {disclaimer}
              </>
            )
          }
        />
      )}
    </Screen>
  );
}
