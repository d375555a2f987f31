import type { Place } from '@windchill/core/places/place';
import type { Routine } from '@windchill/core/plan/choices';
import { type Decision, noticesOf } from '@windchill/core/plan/notices';
import Bell from 'lucide-react-native/icons/bell';
import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { notifyText } from '../../../i18n/catalogues/notify';
import { deviceTime } from '../../../i18n/format/time-format';
import { useForecast } from '../../../state/forecasts/use-forecast';
import { readDecisions } from '../../../state/notice-decisions';
import { useStore } from '../../../state/store-context';
import { useNow } from '../../../state/use-now';
import { useUserData } from '../../../state/user/use-user-data';
import { Icon } from '../../../ui/icon';
import { Fill } from '../../../ui/layout';
import { useColors, useFormat, useText } from '../../../ui/preferences';
import { Statement } from '../../../ui/statement';
import { Text } from '../../../ui/text';
import { radius, space } from '../../../ui/tokens';
import { noticeMessage } from '../../../weather/wording/notice';

/** The routine's next notification, by the forecast as it stands. */
export function NoticePreview({ routine, place }: { routine: Routine; place: Place }): ReactNode {
  const colors = useColors();
  const format = useFormat();
  const text = useText(notifyText);
  const data = useUserData((all) => all);
  const nowMs = useNow();
  const { forecast, fetching } = useForecast(place);
  const { ports } = useStore();
  const [earlier, setEarlier] = useState<Decision[]>();
  useEffect(() => void readDecisions(ports).then(setEarlier, () => setEarlier([])), [ports, nowMs]);
  const circumstances = { forecastOf: () => forecast, now: deviceTime(nowMs), earlier, assumeFresh: true };
  const [notice] = noticesOf({ ...data, routines: [routine] }, circumstances).notices;
  if (!earlier || (fetching && !forecast)) return null;
  if (!notice) return <Text size="secondary">{text.quiet}</Text>;

  const time = format.zoned(format.moment(notice.at, { ...notice.at, ms: nowMs }), notice.at);
  const caption = notice.outing ? text.next(time) : text.unlessUpdated(time);
  const { title, body } = noticeMessage(notice, format);
  return (
    <Statement says={format.aloud(caption, title, ...body.split('\n'))} live style={styles.preview}>
      <Text size="secondary" tone="muted">
        {caption}
      </Text>
      <View style={[styles.notice, { backgroundColor: colors.background }]}>
        <Icon of={Bell} size={18} tone="accent" />
        <Fill>
          <Text weight="semibold">{title}</Text>
          <Text size="secondary">{body}</Text>
        </Fill>
      </View>
    </Statement>
  );
}

const styles = StyleSheet.create({
  preview: { gap: 6 },
  notice: { flexDirection: 'row', gap: space.s, padding: space.m, borderRadius: radius.control },
});
