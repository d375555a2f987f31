import AppWindow from 'lucide-react-native/icons/app-window';
import Database from 'lucide-react-native/icons/database';
import { type ReactNode, useEffect, useState } from 'react';

import { PlaceLabels } from './place-labels';
import { commonText } from '../../i18n/catalogues/common';
import { shellText } from '../../i18n/catalogues/shell';
import { useStore } from '../../state/store-context';
import { useStorageStatus } from '../../state/user/use-user-data';
import { Button } from '../../ui/button';
import { ConfirmDialog } from '../../ui/confirm-dialog';
import { MessageScreen } from '../../ui/empty-state';
import { ErrorText } from '../../ui/error-text';
import { useText } from '../../ui/preferences';
import { useToast } from '../../ui/toast';

/** Where only the code that reads it failed to arrive, erasing would lose sound data for nothing. */
function Unreadable({ codeMissing }: { codeMissing: boolean }): ReactNode {
  const { user } = useStore();
  const { unreadable, notLoaded, goOnWithout, startOver } = useText(shellText);
  const [step, setStep] = useState<'asking' | 'failed'>();
  return (
    <MessageScreen icon={Database} title={unreadable.title} body={codeMissing ? notLoaded : unreadable.body}>
      <Button label={unreadable.retry} onPress={() => void user.reload()} />
      <Button kind="raised" label={goOnWithout} onPress={user.detach} />
      {!codeMissing && <Button kind="raised" label={startOver.name} onPress={() => setStep('asking')} />}
      {step === 'failed' && <ErrorText message={startOver.failed} />}
      {step === 'asking' && (
        <ConfirmDialog
          danger
          words={startOver}
          onClose={() => setStep(undefined)}
          onConfirm={() => void user.startOver().then((done) => done || setStep('failed'))}
        />
      )}
    </MessageScreen>
  );
}

/** Says when stored data is out of reach or a write fails, so that neither can pass for having none. */
export function StorageGate({ children }: { children: ReactNode }): ReactNode {
  const { user } = useStore();
  const status = useStorageStatus();
  const { title, body, retry } = useText(shellText).elsewhere;
  const message = useText(commonText).saveOutcome.notStored;
  const toast = useToast();

  useEffect(() => user.onWriteFailure(() => toast({ message })), [user, toast, message]);

  if (status === 'unreadable' || status === 'notLoaded')
    return <Unreadable codeMissing={status === 'notLoaded'} />;
  if (status === 'elsewhere') {
    return (
      <MessageScreen icon={AppWindow} title={title} body={body}>
        <Button label={retry} onPress={() => void user.reload()} />
      </MessageScreen>
    );
  }
  return (
    <>
      {children}
      <PlaceLabels />
    </>
  );
}
