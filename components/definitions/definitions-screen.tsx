import { useEffect, type ReactNode } from 'react';

import { BlankSlate } from '@/components/ui/blank-slate';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { ListPanes } from '@/components/ui/list-panes';
import { Fill, Row } from '@/components/ui/row';
import { ScreenFrame } from '@/components/ui/screen-frame';
import { ScrollPane } from '@/components/ui/scroll-pane';
import { SearchField } from '@/components/ui/search-field';
import { Segmented } from '@/components/ui/segmented';
import { useLayout } from '@/hooks/use-layout';
import { useFunctions } from '@/stores/functions';
import { useVariables } from '@/stores/variables';

import { DefinitionEditor } from './definition-editor';
import { DefinitionList } from './definition-list';
import { addDefinition, closeUneditedForm, useEditing } from './editing';

const TABS = [
  { value: 'variable', label: 'Variables' },
  { value: 'function', label: 'Functions' },
] as const;

function tidyOnLeaving(): void {
  closeUneditedForm();
  useEditing.setState({ query: '' });
}

export function DefinitionsScreen(): ReactNode {
  const tab = useEditing((editing) => editing.tab);
  const variables = useVariables((state) => state.records);
  const functions = useFunctions((state) => state.records);
  const records = tab === 'variable' ? variables : functions;
  const { twoPanes } = useLayout();

  useEffect(() => tidyOnLeaving, []);

  return (
    <ScreenFrame title="Definitions" accent="violet">
      <ListPanes toolbar={<Toolbar hasRecords={records.length > 0} />} beside={<EditorPane />}>
        <DefinitionList records={records} />
      </ListPanes>
      {!twoPanes && <EditorDialog />}
    </ScreenFrame>
  );
}

function Toolbar({ hasRecords }: { readonly hasRecords: boolean }): ReactNode {
  const tab = useEditing((editing) => editing.tab);
  const query = useEditing((editing) => editing.query);
  return (
    <>
      <Segmented
        label="Kind of definition"
        choices={TABS}
        value={tab}
        onChange={(next) => useEditing.setState({ tab: next })}
      />
      {hasRecords && (
        <Row>
          <Fill>
            <SearchField
              label="Search"
              value={query}
              onChangeText={(text) => useEditing.setState({ query: text })}
            />
          </Fill>
          <IconButton icon="add" label={`Add ${tab}`} look="solid" onPress={addDefinition} />
        </Row>
      )}
    </>
  );
}

function EditorDialog(): ReactNode {
  const form = useEditing((editing) => editing.form);
  return form && <DefinitionEditor form={form} />;
}

function EditorPane(): ReactNode {
  const form = useEditing((editing) => editing.form);
  return (
    <ScrollPane key={form?.original?.id ?? form?.kind}>
      {form ? <DefinitionEditor form={form} /> : <EditorHint />}
    </ScrollPane>
  );
}

function EditorHint(): ReactNode {
  return (
    <Card>
      <BlankSlate
        icon="create-outline"
        title="Nothing open"
        message="Add a definition or pick one, and try it out here before you save it."
      />
    </Card>
  );
}
