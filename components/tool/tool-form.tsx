import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { Button } from '@/components/ui/button';
import { Panes } from '@/components/ui/panes';
import type { ToolRun } from '@/hooks/use-tool-run';

import { Examples, type ExamplesProps } from './examples';
import { ResultArea, type ResultAreaProps } from './result-area';

interface ToolFormProps<Form, Request>
  extends ResultAreaProps<Request>, Pick<ExamplesProps<NoInfer<Form>>, 'examples' | 'guarded'> {
  readonly tool: ToolRun<Form, Request>;
  /** The button's label: "Solve". */
  readonly verb: string;
  /** The cards of fields. */
  readonly children: ReactNode;
}

/** Examples, fields and the verb, with the result under or beside them. */
export function ToolForm<Form, Request>({
  tool,
  verb,
  examples,
  guarded,
  children,
  ...area
}: ToolFormProps<Form, Request>): ReactNode {
  const run = (): void => {
    Keyboard.dismiss();
    tool.run();
  };
  return (
    <Panes
      first={
        <>
          <Examples examples={examples} form={tool.form} guarded={guarded} onPick={tool.change} />
          {children}
          <Button label={verb} icon="play" onPress={run} />
        </>
      }
      second={<ResultArea tool={tool} {...area} />}
    />
  );
}
