import { planOf } from '@windchill/core/plan/plan';
import { type ReactNode, useDeferredValue, useState } from 'react';

import { ForecastGate, type Weather } from './forecast-gate';
import { ForecastScreen } from './forecast-screen';
import { LimitForm } from './forms/limit-form';
import { RoutineForm } from './forms/routine-form';
import { WindowForm } from './forms/window-form';
import { GridCard } from './grid/grid-card';
import { LimitCard } from './limit-card';
import { planBody } from './plan-message';
import { RoutinesCard } from './routines-card';
import { ShareButton } from './share-button';
import { WindowsCard } from './windows-card';
import { planText } from '../../i18n/catalogues/plan';
import { useLimit } from '../../state/user/use-limit';
import { useUserData } from '../../state/user/use-user-data';
import { Columns, useWide } from '../../ui/layout';
import { useText } from '../../ui/preferences';

type Editing = { form: 'limit' | 'window' } | { form: 'routine'; id: string };

function PlanCards({ weather, onEdit }: { weather: Weather; onEdit: (editing: Editing) => void }): ReactNode {
  const text = useText(planText);
  const limit = useLimit();
  const routines = useUserData((data) => data.routines);
  const windowSearch = useUserData((data) => data.windowSearch);
  // Cards that the routines push out of sight wait for the second frame, so that the answers show sooner.
  const settled = useDeferredValue(true, false);
  const wide = useWide();
  const { place, forecast, present } = weather;
  const plan = planOf(forecast, place, present.now.ms, { limit, routines, windowSearch });
  return (
    <ForecastScreen
      weather={weather}
      title={text.plan}
      back={false}
      actions={<ShareButton label={text.sharePlan} weather={weather} body={planBody(plan)} />}
    >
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
    </ForecastScreen>
  );
}

export function PlanScreen(): ReactNode {
  const { plan } = useText(planText);
  // Forms stand outside the gate, so that nothing typed is lost when the forecast changes under them.
  const [editing, setEditing] = useState<Editing | null>(null);
  const close = (): void => setEditing(null);
  return (
    <>
      <ForecastGate title={plan}>
        {(weather) => <PlanCards weather={weather} onEdit={setEditing} />}
      </ForecastGate>
      {editing?.form === 'limit' && <LimitForm onClose={close} />}
      {editing?.form === 'routine' && <RoutineForm id={editing.id} onClose={close} />}
      {editing?.form === 'window' && <WindowForm onClose={close} />}
    </>
  );
}
