import type { ReactNode } from 'react';

import { ScreenFrame } from '@/components/ui/screen-frame';
import { TOOL_REGISTRY, type ToolId } from '@/constants/tools';

interface ToolScreenProps {
  readonly tool: ToolId;
  readonly action?: ReactNode;
  readonly children: ReactNode;
}

/** The frame with a tool's title and accent, from the registry. */
export function ToolScreen({ tool, action, children }: ToolScreenProps): ReactNode {
  const { title, accent } = TOOL_REGISTRY[tool];
  return (
    <ScreenFrame title={title} accent={accent} action={action} parent="/tools">
      {children}
    </ScreenFrame>
  );
}
