import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { MarkerGroup } from './use-markers';
import { mapText } from '../../../i18n/catalogues/map';
import { briefText } from '../../../i18n/catalogues/plan-brief';
import { listed } from '../../../i18n/format/format';
import { useDistinctName } from '../../../state/user/use-user-data';
import { Icon } from '../../../ui/icon';
import { useColors, useFormat, useText } from '../../../ui/preferences';
import { StatementButton } from '../../../ui/statement-button';
import { Text } from '../../../ui/text';
import { useTextScale } from '../../../ui/text-scale';
import { radius, space, TARGET } from '../../../ui/tokens';
import { Pill } from '../../../weather/pill';
import { describeReading } from '../../../weather/wording/reading';
import { useFloating } from '../use-floating';

const RIM = 2;

interface SavedMarkerProps {
  group: MarkerGroup;
  /** Its sheet is open. */
  picked: boolean;
  onPress: () => void;
}

/** The worst number of one or more saved places. One that is not a fresh reading of all of them says so. */
export function SavedMarker({ group, picked, onPress }: SavedMarkerProps): ReactNode {
  const colors = useColors();
  const floating = useFloating();
  const format = useFormat();
  const text = useText(mapText);
  // Room for the badges, which a phone's map would cut off at the marker's edge.
  const padding = 7 * useTextScale();
  const { verdict } = useText(briefText);

  const [{ place, glance, exposure }] = group;
  const name = useDistinctName(place);
  const hours = group.flatMap((marker) => marker.glance?.hour ?? []);
  const past = group.some((marker) => marker.glance?.past);
  const stale = group.some((marker) => marker.glance?.hour && marker.glance.stale);
  const unknown =
    hours.length > 0 && hours.length < group.length && text.unknown(group.length - hours.length);
  const caption =
    unknown ||
    (stale && text.old) ||
    (glance?.hour?.colderEstimate && text.estimate) ||
    (glance?.hour && glance.remark && text.forecast);
  const says = listed(
    group.length > 1 && text.worstOf(group.length),
    name,
    glance?.hour
      ? listed(describeReading(glance.hour, format).spoken, glance.remark, glance.updated)
      : text.noWeather,
    past && verdict.past,
    stale && !glance?.stale && text.old,
    unknown,
  );

  return (
    <StatementButton says={says} onPress={onPress} style={[styles.target, { padding }]}>
      <View style={[styles.ring, picked && { borderColor: colors.text }]}>
        <View style={[styles.rim, floating, stale && { backgroundColor: colors.staleBackground }]}>
          {exposure ? (
            <Pill exposure={exposure} past={past} />
          ) : (
            <View style={styles.star}>
              <Icon of={Star} size={18} tone="accent" filled />
            </View>
          )}
          {caption && (
            <Text size={11} weight="semibold" tone={stale ? 'stale' : 'muted'} center style={styles.caption}>
              {caption}
            </Text>
          )}
        </View>
      </View>
      {group.length > 1 && (
        <View style={[styles.count, floating, past ? { left: 0 } : { right: 0 }]}>
          <Text size="fine" weight="bold" center>
            {group.length}
          </Text>
        </View>
      )}
    </StatementButton>
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TARGET, minHeight: TARGET, alignItems: 'center', justifyContent: 'center' },
  ring: { borderWidth: RIM, borderColor: 'transparent', borderRadius: radius.pill + 2 * RIM },
  rim: { padding: RIM, borderRadius: radius.pill + RIM },
  star: { padding: 6 },
  caption: { paddingHorizontal: space.xs },
  count: { position: 'absolute', top: 0, minWidth: 20, padding: 2, borderRadius: radius.round },
});
