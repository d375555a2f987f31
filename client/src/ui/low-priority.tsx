import { type ReactNode, useDeferredValue } from 'react';

import { FormatContext, SchemeContext, useFormat, useScheme } from './preferences';

interface LowPriorityProps {
  when?: boolean;
  /** Holds the children's room until they are first drawn. */
  placeholder?: ReactNode;
  children: ReactNode;
}

/** For what can wait a frame: it is first drawn, and follows a change of unit or theme, after everything else. */
export function LowPriority({ when = true, placeholder, children }: LowPriorityProps): ReactNode {
  const format = useFormat();
  const scheme = useScheme();
  const laterFormat = useDeferredValue(format);
  const laterScheme = useDeferredValue(scheme);
  const due = useDeferredValue(true, !when);
  return (
    <FormatContext value={when ? laterFormat : format}>
      <SchemeContext value={when ? laterScheme : scheme}>
        {due || !when ? children : placeholder}
      </SchemeContext>
    </FormatContext>
  );
}
