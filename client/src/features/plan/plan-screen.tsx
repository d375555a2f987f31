import type { Place } from '@windchill/core/places/place';
import { planOf } from '@windchill/core/plan/plan';
import type { Template } from '@windchill/core/plan/presets';
import { viewedPlace } from '@windchill/core/user/user-data';
import { type ReactNode, useState } from 'react';

import { LimitForm } from './forms/limit-form';
import { RoutineForm } from './forms/routine-form';
import { WindowForm } from './forms/window-form';
import { GridCard } from './grid/grid-card';
import { LimitCard } from './limit-card';
import { SilencedBanner } from './notify/access-banner';
import { planBody } from './plan-message';
import { RoutinesCard } from './routines/routines-card';
import { WindowsCard } from './windows-card';
import { commonText } from '../../i18n/catalogues/common';
import { planText } from '../../i18n/catalogues/plan';
import { useUserData } from '../../state/user/use-user-data';
import { Columns, useWide } from '../../ui/layout';
import { LowPriority } from '../../ui/low-priority';
import { useText } from '../../ui/preferences';
import { ForecastScreen, NoPlaceScreen } from '../../weather/forecast-screen';
import { useSchedules } from '../../weather/routines/use-schedules';
import { ShareButton } from '../../weather/share/share-button';
import { useLimit } from '../../weather/use-limit';
import { useWeather } from '../../weather/use-weather';

type Editing = { form: 'limit' | 'window' } | { form: 'routine'; id: string; template?: Template };

function PlanCards({ place, onEdit }: { place: Place; onEdit: (editing: Editing) => void }): ReactNode {
  const title = useText(commonText).plan;
  const { sharePlan } = useText(planText);
  const wide = useWide();
  const limit = useLimit();
  const windowSearch = useUserData((data) => data.windowSearch);
  const weather = useWeather(place);
  const { view } = weather;
  const schedules = useSchedules(view);
  const plan = view && view.status !== 'runOut' && planOf(view, place, { limit, windowSearch });
  const standAlone = schedules.some((schedule) => schedule.view || weather.kind !== 'loading');
  const routines = (
    <>
      <SilencedBanner />
      <RoutinesCard
        schedules={schedules}
        viewed={plan ? view : undefined}
        onEdit={(id, template) => onEdit({ form: 'routine', id, template })}
      />
    </>
  );
  return (
    <ForecastScreen
      creditLast
      place={place}
      weather={weather}
      title={title}
      meanwhile={!plan && standAlone && routines}
      actions={
        plan && (
          <ShareButton label={sharePlan} place={place} view={view} body={planBody(plan, schedules, view)} />
        )
      }
    >
      {() =>
        plan && (
          <Columns
            first={
              <>
                <LimitCard plan={plan} onEdit={() => onEdit({ form: 'limit' })} />
                {routines}
                <WindowsCard plan={plan} place={place} onEdit={() => onEdit({ form: 'window' })} />
              </>
            }
            second={
              <LowPriority when={!wide}>
                <GridCard plan={plan} />
              </LowPriority>
            }
          />
        )
      }
    </ForecastScreen>
  );
}

export function PlanScreen(): ReactNode {
  const { plan } = useText(commonText);
  const place = useUserData(viewedPlace);
  // Forms stand outside the gate, so that nothing typed is lost when the forecast changes under them.
  const [editing, setEditing] = useState<Editing | null>(null);
  const close = (): void => setEditing(null);
  return (
    <>
      {place ? <PlanCards place={place} onEdit={setEditing} /> : <NoPlaceScreen title={plan} />}
      {editing?.form === 'limit' && <LimitForm onClose={close} />}
      {editing?.form === 'routine' && (
        <RoutineForm id={editing.id} template={editing.template} onClose={close} />
      )}
      {editing?.form === 'window' && <WindowForm onClose={close} />}
    </>
  );
}
