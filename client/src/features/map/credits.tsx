import { useQueries } from '@tanstack/react-query';
import type { Attribution } from '@windchill/core/forecast/schema';
import type { ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { useFloating } from './use-floating';
import { useStore } from '../../state/store-context';
import { useUserData } from '../../state/user/use-user-data';
import { Row } from '../../ui/layout';
import { ExternalLink } from '../../ui/link';
import { radius, space } from '../../ui/tokens';

const APPLE_NOTICE_HEIGHT = 24;

/** The providers behind the markers' numbers, each once. The markers bring those forecasts into memory. */
function useMarkerCredits(): Attribution[] {
  const { weather } = useStore();
  const saved = useUserData((data) => data.saved);
  return useQueries({
    queries: saved.map((place) => ({ ...weather.forecastQuery(place), enabled: false })),
    combine: (results) =>
      results
        .flatMap(({ data }) => data?.attribution ?? [])
        .filter((credit, index, all) => all.findIndex(({ text }) => text === credit.text) === index),
  });
}

export function Credits({ map }: { map: Attribution[] }): ReactNode {
  const floating = useFloating();
  const group = (credits: Attribution[]): ReactNode =>
    credits.length > 0 && (
      <Row wrap style={[styles.group, floating]}>
        {credits.map((credit) => (
          <ExternalLink key={credit.text} {...credit} size={11} />
        ))}
      </Row>
    );
  return (
    <Row wrap style={styles.credits}>
      {group(useMarkerCredits())}
      {group(map)}
    </Row>
  );
}

const styles = StyleSheet.create({
  credits: {
    justifyContent: 'flex-end',
    marginBottom: Platform.OS === 'ios' ? APPLE_NOTICE_HEIGHT : 0,
    pointerEvents: 'box-none',
  },
  group: {
    justifyContent: 'flex-end',
    maxWidth: '100%',
    rowGap: space.s,
    paddingHorizontal: space.s,
    paddingVertical: 3,
    borderRadius: radius.pill,
  },
});
