import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import type { OpenQuestion } from '@/stores/confirm';

import { AppText } from './app-text';
import { Button } from './button';
import { DialogCard } from './dialog-card';
import { Overlay } from './overlay';

/** An answer often closes the dialog beneath it too, and iOS can't dismiss two stacked modals at once. */
const IN_PLACE = Platform.OS === 'ios';

export function QuestionDialog({ question }: { readonly question: OpenQuestion }): ReactNode {
  const { title, message, confirmLabel, cancelLabel = 'Cancel', destructive, answer } = question;
  const decline = (): void => answer(false);
  const actions = (
    <>
      <Button label={cancelLabel} look="outline" grow onPress={decline} />
      <Button
        label={confirmLabel}
        look={destructive ? 'danger' : 'solid'}
        grow
        onPress={() => answer(true)}
      />
    </>
  );
  return (
    <Overlay title={title} inPlace={IN_PLACE} onClose={decline}>
      <DialogCard title={title} onClose={decline} actions={actions}>
        <AppText>{message}</AppText>
      </DialogCard>
    </Overlay>
  );
}
