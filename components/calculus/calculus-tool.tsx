import type { ReactNode } from 'react';

import { AngleSwitch } from '@/components/tool/angle-switch';
import { Examples, type Example } from '@/components/tool/examples';
import { ResultArea } from '@/components/tool/result-area';
import { RunButton } from '@/components/tool/run-button';
import { ToolScreen } from '@/components/tool/tool-screen';
import { Card } from '@/components/ui/card';
import { Panes } from '@/components/ui/panes';
import { TOOL_REGISTRY, type ToolId } from '@/constants/tools';
import type { EvaluationError, Success } from '@/engine';
import type { ToolRun } from '@/hooks/use-tool-run';

interface CalculusToolProps<Form, Request> {
  readonly id: ToolId;
  readonly tool: ToolRun<Form, Request>;
  readonly verb: string;
  readonly examples: readonly Example<Form>[];
  /** What the result's pane says before there is one. */
  readonly waiting: string;
  readonly result: (outcome: Success, request: Request) => ReactNode;
  readonly failure: (error: EvaluationError, request: Request) => ReactNode;
  /** The fields. */
  readonly children: ReactNode;
}

/** The layout that Solver, Integrate and Series share. */
export function CalculusTool<Form, Request>({
  id,
  tool,
  ...props
}: CalculusToolProps<Form, Request>): ReactNode {
  return (
    <ToolScreen tool={id} action={<AngleSwitch />}>
      <Panes
        first={
          <>
            <Examples examples={props.examples} onPick={tool.change} />
            <Card>{props.children}</Card>
            <RunButton label={props.verb} tool={tool} />
          </>
        }
        second={
          <ResultArea
            tool={tool}
            waiting={{ icon: TOOL_REGISTRY[id].icon, message: props.waiting }}
            failure={props.failure}
          >
            {props.result}
          </ResultArea>
        }
      />
    </ToolScreen>
  );
}
