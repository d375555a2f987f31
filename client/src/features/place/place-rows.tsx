import type { View } from '@windchill/core/forecast/view';
import type { Place } from '@windchill/core/places/place';
import { limitOutlookOf } from '@windchill/core/plan/limit';
import type { ReactNode } from 'react';

import { PlanCard } from './plan-card';
import { useLimit } from '../../state/user/use-limit';
import { ListCard } from '../../ui/list';
import { useFormat } from '../../ui/preferences';
import { limitSummary } from '../../weather/wording/limit';

/** The one card under the credit line. */
export function PlaceRows({ view }: { place: Place; view: View }): ReactNode {
  const format = useFormat();
  const limit = useLimit();
  return (
    <ListCard>
      <PlanCard
        view={view}
        limit={limit && limitSummary(limit, limitOutlookOf(view, limit), view.now, format)}
      />
    </ListCard>
  );
}
