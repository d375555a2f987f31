import { type ReactNode, useDeferredValue } from 'react';

import { FormatContext, SchemeContext, useFormat, useScheme } from './preferences';

/** Its children follow a change of unit or theme only after the rest has been drawn, unless they are `urgent`. */
export function Unhurried({ urgent, children }: { urgent?: boolean; children: ReactNode }): ReactNode {
  const format = useFormat();
  const scheme = useScheme();
  const laterFormat = useDeferredValue(format);
  const laterScheme = useDeferredValue(scheme);
  return (
    <FormatContext value={urgent ? format : laterFormat}>
      <SchemeContext value={urgent ? scheme : laterScheme}>{children}</SchemeContext>
    </FormatContext>
  );
}
