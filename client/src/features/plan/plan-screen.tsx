import { planOf } from '@windchill/core/plan/plan';
import { type ReactNode, useState } from 'react';

import { ForecastGate, type Weather } from './forecast-gate';
import { ForecastScreen } from './forecast-screen';
import { LimitForm } from './forms/limit-form';
import { RoutineForm } from './forms/routine-form';
import { WindowForm } from './forms/window-form';
import { GridCard } from './grid/grid-card';
import { LimitCard } from './limit-card';
import { RoutinesCard } from './routines-card';
import { ShareButton } from './share-button';
import { WindowsCard } from './windows-card';
import { useLimit } from '../../state/use-limit';
import { useUserData } from '../../state/use-user-data';
import { planText } from '../../text/plan';
import { planBody } from '../../text/plan-message';
import { Columns } from '../../ui/layout';
import { useText } from '../../ui/preferences';

type Editing = { form: 'limit' | 'window' } | { form: 'routine'; id: string };

function PlanCards({ weather, onEdit }: { weather: Weather; onEdit: (editing: Editing) => void }): ReactNode {
  const text = useText(planText);
  const limit = useLimit();
  const routines = useUserData((data) => data.routines);
  const windowSearch = useUserData((data) => data.windowSearch);
  const { place, forecast, present } = weather;
  const plan = planOf(forecast, place, present.now.ms, { limit, routines, windowSearch });
  return (
    <ForecastScreen
      weather={weather}
      title={text.plan}
      actions={<ShareButton label={text.sharePlan} weather={weather} body={planBody(plan)} />}
    >
      <Columns
        first={
          <>
            <LimitCard plan={plan} onEdit={() => onEdit({ form: 'limit' })} />
            <RoutinesCard plan={plan} onEdit={(id) => onEdit({ form: 'routine', id })} />
            <WindowsCard plan={plan} onEdit={() => onEdit({ form: 'window' })} />
          </>
        }
        second={<GridCard plan={plan} />}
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
