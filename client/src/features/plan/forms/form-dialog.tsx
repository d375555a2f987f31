import { type ReactNode, useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import type { Form } from './use-form';
import { commonText } from '../../../i18n/catalogues/common';
import { formText } from '../../../i18n/catalogues/plan-forms';
import { Button } from '../../../ui/button';
import { Dialog } from '../../../ui/dialog';
import { ErrorText } from '../../../ui/error-text';
import { Row } from '../../../ui/layout';
import { useText } from '../../../ui/preferences';
import { Statement } from '../../../ui/statement';
import { space } from '../../../ui/tokens';

interface FormDialogProps {
  title: string;
  form: Pick<Form<unknown>, 'dirty' | 'notStored' | 'close'>;
  onSave: () => void;
  removal?: { label: string; onPress: () => void };
  children: ReactNode;
}

/** Asks before it drops changes. */
export function FormDialog({ title, form, onSave, removal, children }: FormDialogProps): ReactNode {
  const text = useText(formText);
  const common = useText(commonText);
  const [asking, setAsking] = useState(false);

  function leave(): void {
    if (!form.dirty) return form.close();
    Keyboard.dismiss();
    setAsking(true);
  }

  const keep = (): void => setAsking(false);
  return (
    <Dialog form title={asking ? text.discardQuestion : title} onClose={asking ? keep : leave}>
      {!asking && children}
      {!asking && form.notStored && <ErrorText message={common.saveOutcome.notStored} />}
      <Row wrap style={styles.buttons}>
        <Button
          kind="secondary"
          label={asking ? text.keepEditing : common.cancel}
          onPress={asking ? keep : leave}
          style={styles.button}
        />
        <Button
          kind={asking ? 'danger' : 'primary'}
          label={asking ? text.discard : common.save}
          onPress={asking ? form.close : onSave}
          style={styles.button}
        />
      </Row>
      {asking ? (
        <Statement says={text.discardQuestion} live />
      ) : (
        removal && <Button kind="plain" {...removal} />
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  buttons: { marginTop: space.xs, rowGap: space.s },
  button: { flexGrow: 1, minWidth: '40%' },
});
