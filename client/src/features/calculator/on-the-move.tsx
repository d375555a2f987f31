import type { Exposure } from '@windchill/core/exposure/exposure';
import { ACTIVITIES, ACTIVITY_SPEEDS_KMH, withHeadwind } from '@windchill/core/exposure/own-speed';
import type { WindUnit } from '@windchill/core/exposure/units';
import { readQuantity, SPEED, type Typed } from '@windchill/core/input/quantity';
import Bike from 'lucide-react-native/icons/bike';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { calculatorText } from '../../i18n/catalogues/calculator';
import { dotted, listed } from '../../i18n/format/format';
import { Choice } from '../../ui/choice';
import { Icon } from '../../ui/icon';
import { InSight } from '../../ui/in-sight';
import { ListCard, ListRow } from '../../ui/list';
import { NumberField } from '../../ui/number-field';
import { useFormat, useText } from '../../ui/preferences';
import { Statement } from '../../ui/statement';
import { Text } from '../../ui/text';
import { useTextScale } from '../../ui/text-scale';
import { space } from '../../ui/tokens';
import { Pill } from '../../weather/pill';
import { describeReading } from '../../weather/wording/reading';

function Estimate({ standard, ownSpeedKmh }: { standard: Exposure; ownSpeedKmh: number }): ReactNode {
  const format = useFormat();
  const text = useText(calculatorText);
  const scale = useTextScale();
  const moving = withHeadwind(standard, ownSpeedKmh);
  const title = text.estimate(format.speed(ownSpeedKmh));
  const { name, risk, freezing, notes, spoken } = describeReading(moving, format);
  return (
    <Statement live says={listed(title, spoken)} style={styles.estimate}>
      <View style={[styles.words, { flexBasis: 120 * scale }]}>
        <Text weight="semibold">{title}</Text>
        <Text size="secondary">{dotted(risk ?? name, freezing, ...notes)}</Text>
        <Text size="secondary" tone="muted">
          {text.standard(
            `${describeReading(standard, format).name.toLowerCase()} ${format.temp(standard.valueC)}`,
          )}
        </Text>
      </View>
      <Pill large exposure={moving} />
    </Statement>
  );
}

export function OnTheMove({ exposure }: { exposure: Exposure | null }): ReactNode {
  const format = useFormat();
  const text = useText(calculatorText);
  const [open, setOpen] = useState(false);
  const [typed, setTyped] = useState<Typed<WindUnit>>({ text: '', unit: format.windUnit });
  const own = readQuantity(SPEED, typed);
  const ownSpeedKmh = own.kind === 'value' ? own.metric : 0;
  return (
    <ListCard>
      <ListRow
        icon={Bike}
        title={text.onTheMove}
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        after={<Icon of={open ? ChevronDown : ChevronRight} tone="muted" />}
      />
      {open && (
        <View style={styles.body}>
          <Choice
            label={text.activityLabel}
            options={ACTIVITIES}
            value={ACTIVITIES.find((activity) => ACTIVITY_SPEEDS_KMH[activity] === ownSpeedKmh)}
            nameOf={(activity) => text.activity[activity]}
            onChange={(activity) =>
              setTyped({ text: String(ACTIVITY_SPEEDS_KMH[activity] || ''), unit: 'kmh' })
            }
          />
          <NumberField
            label={text.ownSpeed}
            quantity={SPEED}
            unit={format.windUnit}
            symbol={format.windSymbol}
            value={typed}
            onChange={setTyped}
          />
          {ownSpeedKmh > 0 && (
            <InSight>
              {exposure ? (
                <Estimate standard={exposure} ownSpeedKmh={ownSpeedKmh} />
              ) : (
                <Text>{text.needsValues}</Text>
              )}
            </InSight>
          )}
          <Text size="fine" tone="muted">
            {text.estimateNote}
          </Text>
        </View>
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  body: { padding: space.l, paddingTop: 0, gap: space.m },
  words: { flexGrow: 1, flexShrink: 1 },
  estimate: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.m },
});
