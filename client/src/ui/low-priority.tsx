import { type ReactNode, use, useDeferredValue } from 'react';

import { FormatContext, LanguageContext, SchemeContext, useLanguage, useScheme } from './preferences';
import type { Format } from '../i18n/format/format';

interface LowPriorityProps {
  when?: boolean;
  /** In place of the one that it inherits. */
  format?: Format;
  /** Holds the children's room until they are first drawn. */
  placeholder?: ReactNode;
  children: ReactNode;
}

function useLater<Value>(value: Value, when: boolean): Value {
  const later = useDeferredValue(value);
  return when ? later : value;
}

/** For what can wait a frame: it is first drawn, and follows a change of unit or theme, after everything else. */
export function LowPriority({ when = true, format, placeholder, children }: LowPriorityProps): ReactNode {
  const inherited = use(FormatContext);
  const due = useDeferredValue(true, !when);
  return (
    <FormatContext value={useLater(format ?? inherited, when)}>
      <LanguageContext value={useLater(useLanguage(), when)}>
        <SchemeContext value={useLater(useScheme(), when)}>
          {due || !when ? children : placeholder}
        </SchemeContext>
      </LanguageContext>
    </FormatContext>
  );
}
