import type { ReactNode } from 'react';

import type { OpenQuestion } from '@/stores/confirm';

import { AppText } from './app-text';
import { Button } from './button';
import { DialogCard } from './dialog-card';
import { Overlay } from './overlay';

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
    <Overlay title={title} onClose={decline}>
      <DialogCard title={title} onClose={decline} actions={actions}>
        <AppText>{message}</AppText>
      </DialogCard>
    </Overlay>
  );
}
