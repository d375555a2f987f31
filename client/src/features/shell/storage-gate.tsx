import AppWindow from 'lucide-react-native/icons/app-window';
import Database from 'lucide-react-native/icons/database';
import { type ReactNode, useEffect } from 'react';

import { PlaceLabels } from './place-labels';
import { commonText } from '../../i18n/catalogues/common';
import { shellText } from '../../i18n/catalogues/shell';
import { useStore } from '../../state/store-context';
import { useStorageStatus } from '../../state/user/use-user-data';
import { Button } from '../../ui/button';
import { MessageScreen } from '../../ui/empty-state';
import { useText } from '../../ui/preferences';
import { useToast } from '../../ui/toast';

/** Says when stored data is out of reach or a write fails, so that neither can pass for having none. */
export function StorageGate({ children }: { children: ReactNode }): ReactNode {
  const { user } = useStore();
  const status = useStorageStatus();
  const text = useText(shellText);
  const message = useText(commonText).saveOutcome.notStored;
  const toast = useToast();

  useEffect(() => user.onWriteFailure(() => toast({ message })), [user, toast, message]);

  if (status !== 'elsewhere' && status !== 'unreadable')
    return (
      <>
        {children}
        <PlaceLabels />
      </>
    );
  const { title, body, retry } = text[status];
  return (
    <MessageScreen icon={status === 'elsewhere' ? AppWindow : Database} title={title} body={body}>
      <Button label={retry} onPress={() => void user.reload()} />
      {status === 'unreadable' && <Button kind="raised" label={text.goOnWithout} onPress={user.detach} />}
    </MessageScreen>
  );
}
