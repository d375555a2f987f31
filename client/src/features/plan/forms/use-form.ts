import type { PlanChoices } from '@windchill/core/plan/choices';
import { useState } from 'react';

import { useStore } from '../../../state/store-context';

export interface Form<Draft> {
  draft: Draft;
  edit(change: Partial<Draft>): void;
  dirty: boolean;
  /** Errors show only from the first try to save, since half a time is not yet a wrong one. */
  tried: boolean;
  notStored: boolean;
  /** Takes null for a draft with errors. Closes only once the change is stored, and says whether it was. */
  submit(change: Partial<PlanChoices> | null): Promise<boolean>;
  close(): void;
}

/** A draft outlasts a browser's back button, since the tab that holds it stays mounted. */
export function useForm<Draft>(start: Draft, close: () => void): Form<Draft> {
  const { user } = useStore();
  const [initial] = useState(start);
  const [draft, setDraft] = useState(start);
  const [outcome, setOutcome] = useState<'untried' | 'tried' | 'notStored'>('untried');

  return {
    draft,
    edit: (change) => setDraft((before) => ({ ...before, ...change })),
    dirty: JSON.stringify(draft) !== JSON.stringify(initial),
    tried: outcome !== 'untried',
    notStored: outcome === 'notStored',
    async submit(change) {
      setOutcome('tried');
      if (!change) return false;
      const stored = await user.change(change);
      if (stored) close();
      else setOutcome('notStored');
      return stored;
    },
    close,
  };
}
