import type { ReactNode } from 'react';

import { DialogCard, type DialogProps } from './dialog-card';
import { MessageLayer } from './message-layer';
import { Overlay } from './overlay';

/** A centred card for a short form. It is open for as long as it is rendered. */
export function Dialog(props: DialogProps): ReactNode {
  return (
    <Overlay title={props.title} onClose={props.onClose}>
      <DialogCard {...props} />
      <MessageLayer />
    </Overlay>
  );
}
