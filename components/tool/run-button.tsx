import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { Button } from '@/components/ui/button';
import type { IconName } from '@/constants/icons';

interface RunButtonProps {
  /** The verb: "Solve". */
  readonly label: string;
  readonly icon?: IconName;
  readonly tool: { readonly run: () => void };
}

export function RunButton({ label, icon = 'play', tool }: RunButtonProps): ReactNode {
  const run = (): void => {
    Keyboard.dismiss();
    tool.run();
  };
  return <Button label={label} icon={icon} onPress={run} />;
}
