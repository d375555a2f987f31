import type { Place } from '@windchill/core/places/place';
import { planOf } from '@windchill/core/plan/plan';
import { viewedPlace } from '@windchill/core/user/user-data';
import { type ReactNode, useDeferredValue, useState } from 'react';

import { LimitForm } from './forms/limit-form';
import { RoutineForm } from './forms/routine-form';
import { WindowForm } from './forms/window-form';
import { GridCard } from './grid/grid-card';
import { LimitCard } from './limit-card';
import { planBody } from './plan-message';
import { RoutinesCard } from './routines-card';
import { WindowsCard } from './windows-card';
import { planText } from '../../i18n/catalogues/plan';
import { useLimit } from '../../state/user/use-limit';
import { useUserData } from '../../state/user/use-user-data';
import { Columns, useWide } from '../../ui/layout';
import { useText } from '../../ui/preferences';
import { ForecastScreen, NoPlaceScreen } from '../../weather/forecast-screen';
import { ShareButton } from '../../weather/share/share-button';
import { useWeather } from '../../weather/use-weather';

type Editing = { form: 'limit' | 'window' } | { form: 'routine'; id: string };

function PlanCards({ place, onEdit }: { place: Place; onEdit: (editing: Editing) => void }): ReactNode {
  const text = useText(planText);
  const limit = useLimit();
  const routines = useUserData((data) => data.routines);
  const windowSearch = useUserData((data) => data.windowSearch);
  // Cards that the routines push out of sight wait for the second frame, so that the answers show sooner.
  const settled = useDeferredValue(true, false);
  const wide = useWide();
  const weather = useWeather(place);
  const { view } = weather;
  const plan = view && planOf(view, place, { limit, routines, windowSearch });
  return (
    <ForecastScreen
      place={place}
      weather={weather}
      title={text.plan}
      actions={plan && <ShareButton label={text.sharePlan} place={place} view={view} body={planBody(plan)} />}
    >
      {() =>
        plan && (
          <Columns
            first={
              <>
                <LimitCard plan={plan} onEdit={() => onEdit({ form: 'limit' })} />
                <RoutinesCard plan={plan} onEdit={(id) => onEdit({ form: 'routine', id })} />
                {(settled || routines.length < 2) && (
                  <WindowsCard plan={plan} onEdit={() => onEdit({ form: 'window' })} />
                )}
              </>
            }
            second={(settled || wide || routines.length === 0) && <GridCard plan={plan} />}
          />
        )
      }
    </ForecastScreen>
  );
}

export function PlanScreen(): ReactNode {
  const { plan } = useText(planText);
  const place = useUserData(viewedPlace);
  // Forms stand outside the gate, so that nothing typed is lost when the forecast changes under them.
  const [editing, setEditing] = useState<Editing | null>(null);
  const close = (): void => setEditing(null);
  return (
    <>
      {place ? <PlanCards place={place} onEdit={setEditing} /> : <NoPlaceScreen title={plan} />}
      {editing?.form === 'limit' && <LimitForm onClose={close} />}
      {editing?.form === 'routine' && <RoutineForm id={editing.id} onClose={close} />}
      {editing?.form === 'window' && <WindowForm onClose={close} />}
    </>
  );
}
