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

/**
 * A browser's back button takes the screen away without a question, so until the form is closed
 * its draft also waits under `name` for the next time that it opens.
 */
export function useForm<Draft>(name: string, start: Draft, onClose: () => void): Form<Draft> {
  const { drafts, user } = useStore();
  const [initial] = useState(start);
  const [draft, setDraft] = useState(() => (drafts.get(name) as Draft | undefined) ?? start);
  const [outcome, setOutcome] = useState<'untried' | 'tried' | 'notStored'>('untried');

  function close(): void {
    drafts.delete(name);
    onClose();
  }

  return {
    draft,
    edit(change) {
      const edited = { ...draft, ...change };
      drafts.set(name, edited);
      setDraft(edited);
    },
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
