import { useEffect, useState, type ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { Fill, Row } from '@/components/ui/row';
import type { Guide } from '@/constants/tool-guides';
import type { EvaluationError, Success } from '@/engine';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useTheme } from '@/hooks/use-theme';
import type { ToolRun } from '@/hooks/use-tool-run';

import { GuideCard } from './guide-card';
import { Revealed } from './revealed';

/** Most answers come sooner than this, and a spinner for them would only flicker. */
const PROGRESS_DELAY_MS = 150;

export interface ResultAreaProps<Request> {
  readonly tool: Pick<ToolRun<unknown, Request>, 'running' | 'result' | 'cancel'>;
  readonly guide: Guide;
  readonly result: (outcome: Success, request: Request) => ReactNode;
  /** More to show under a refusal, such as a partial result. */
  readonly failure?: (error: EvaluationError, request: Request) => ReactNode;
}

/** Where a tool's progress, refusal or result appears. It scrolls itself into view. */
export function ResultArea<Request>({ tool, guide, result, failure }: ResultAreaProps<Request>): ReactNode {
  if (tool.running) return <Progress onCancel={tool.cancel} />;
  if (!tool.result) return <GuideCard {...guide} />;
  const { outcome, request } = tool.result;
  return (
    <Revealed>
      {outcome.ok ? result(outcome, request) : <Refused error={outcome.error} />}
      {!outcome.ok && failure?.(outcome.error, request)}
    </Revealed>
  );
}

function Refused({ error }: { readonly error: EvaluationError }): ReactNode {
  useAnnouncement(error.message);
  return (
    <View role="status" aria-label="Result">
      <Notice tone="danger" message={error.message} hint={error.hint} />
    </View>
  );
}

function Progress({ onCancel }: { readonly onCancel: () => void }): ReactNode {
  const { accent } = useTheme();
  const [slow, setSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSlow(true), PROGRESS_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  if (!slow) return null;
  return (
    <Revealed>
      <Card>
        <Row>
          <ActivityIndicator aria-label="Working" color={accent.solid} />
          <Fill>
            <AppText tone="muted">Working…</AppText>
          </Fill>
          <Button label="Cancel" look="outline" onPress={onCancel} />
        </Row>
      </Card>
    </Revealed>
  );
}
