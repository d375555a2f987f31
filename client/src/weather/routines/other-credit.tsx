import { ageOf, sourcesOf } from '@windchill/core/forecast/source';
import type { View } from '@windchill/core/forecast/view';
import type { Outing } from '@windchill/core/plan/outing';
import type { ReactNode } from 'react';

import { Credit } from '../credit';

interface OtherCreditProps {
  /** That which the screen credits itself. */
  viewed: View | undefined;
  /** That of the routine's place. */
  view: View | null;
  outings: readonly Outing[];
}

/** The age and credit of another place's forecast, where it is stale or the screen's own credit does not cover it. */
export function OtherCredit({ viewed, view, outings }: OtherCreditProps): ReactNode {
  if (!view || view.forecast === viewed?.forecast) return null;
  const sources = sourcesOf(outings.flatMap(({ hours }) => hours)).filter(
    (source) =>
      ageOf(source, view.now.ms).stale ||
      !viewed?.sources.some(({ attribution }) => attribution.url === source.attribution.url),
  );
  return <Credit view={view} sources={sources} />;
}
