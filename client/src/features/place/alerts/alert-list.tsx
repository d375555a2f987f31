import type { AlertEvent } from '@windchill/core/forecast/alert-events';
import { paragraphsOf } from '@windchill/core/forecast/alert-text';
import type { Alert } from '@windchill/core/forecast/alerts';
import { creditsOf } from '@windchill/core/forecast/credits';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Fragment, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { alertText } from '../../../i18n/catalogues/alerts';
import { commonText } from '../../../i18n/catalogues/common';
import { dotted } from '../../../i18n/format/format';
import { Button } from '../../../ui/button';
import { Dialog } from '../../../ui/dialog';
import { Icon } from '../../../ui/icon';
import { Fill } from '../../../ui/layout';
import { ExternalLink } from '../../../ui/link';
import { useColors, useText } from '../../../ui/preferences';
import { Text } from '../../../ui/text';
import { space, TARGET } from '../../../ui/tokens';
import { Touchable } from '../../../ui/touchable';
import type { AlertStatus, AlertWords } from '../../../weather/wording/alerts';

function AgencyWords({ alert: { headline, text, instruction } }: { alert: Alert }): ReactNode {
  return [headline, text, instruction]
    .flatMap((words = '') => paragraphsOf(words))
    .map((paragraph, index) => (
      <Text key={index} selectable>
        {paragraph}
      </Text>
    ));
}

function Entry({ event, words, alone }: { event: AlertEvent; words: AlertWords; alone: boolean }): ReactNode {
  const text = useText(alertText);
  const [open, setOpen] = useState(alone);
  return (
    <View style={[styles.entry, { borderColor: useColors().line }]}>
      <Touchable aria-expanded={open} onPress={() => setOpen(!open)} style={styles.heading}>
        <Fill>
          <Text weight="bold" tone="danger">
            {words.name(event)}
          </Text>
          <Text size="secondary" tone="muted">
            {words.span(event)}
          </Text>
        </Fill>
        <Icon of={open ? ChevronDown : ChevronRight} tone="muted" />
      </Touchable>
      {open && (
        <View style={styles.body}>
          <Text size="fine" tone="muted">
            {dotted(text.issued(words.time(event.issuedAt)), event.issuer)}
          </Text>
          <AgencyWords alert={event} />
          {event.earlier.map((issue) => (
            <Fragment key={issue.id}>
              <Text heading={3} size="secondary" weight="semibold" tone="muted">
                {dotted(text.issuedEarlier(words.time(issue.issuedAt)), words.span(issue))}
              </Text>
              <AgencyWords alert={issue} />
            </Fragment>
          ))}
        </View>
      )}
    </View>
  );
}

interface AlertListProps {
  alerts: AlertStatus;
  words: AlertWords;
  onClose: () => void;
}

export function AlertList({ alerts: { events, report }, words, onClose }: AlertListProps): ReactNode {
  const text = useText(alertText);
  const { close } = useText(commonText);
  return (
    <Dialog title={text.title} onClose={onClose}>
      <View>
        {events.map((event) => (
          <Entry key={event.id} event={event} words={words} alone={events.length === 1} />
        ))}
      </View>
      <View style={styles.print}>
        <Text size="fine" tone={words.caveat ? 'stale' : 'muted'}>
          {words.caveat ?? (report && text.checked(words.time(report.checkedAt)))}
        </Text>
        {creditsOf(events).map((credit) => (
          <ExternalLink key={credit.text} {...credit} />
        ))}
      </View>
      <Button kind="secondary" label={close} onPress={onClose} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  entry: { borderBottomWidth: 1 },
  heading: {
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingVertical: 10,
  },
  body: { gap: space.m, paddingBottom: space.l },
  print: { gap: space.xs, paddingBottom: space.xs },
});
