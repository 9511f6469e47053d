import type { ReactNode } from 'react';

import { useAnnouncement } from '@/hooks/use-announcement';

import { AppText } from './app-text';

export interface FieldMessageProps {
  readonly error?: string;
  /** Shown while there is no error. */
  readonly hint?: string;
}

/** The line under a field. */
export function FieldMessage({ error, hint }: FieldMessageProps): ReactNode {
  useAnnouncement(error);
  if (error) {
    return (
      <AppText key="error" role="alert" variant="caption" tone="danger">
        {error}
      </AppText>
    );
  }
  return hint ? (
    <AppText variant="caption" tone="muted">
      {hint}
    </AppText>
  ) : null;
}
