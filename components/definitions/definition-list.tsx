import { useEffect, useMemo, useRef, type ReactElement, type ReactNode } from 'react';
import { FlatList } from 'react-native';

import { BlankSlate } from '@/components/ui/blank-slate';
import { PANE_LIST } from '@/components/ui/list-panes';
import type { DefinitionRecord } from '@/lib/definitions/form';
import { searchDefinitions } from '@/lib/definitions/summary';

import { DefinitionRow } from './definition-row';
import { addDefinition, useEditing } from './editing';

const FIRST_STEPS = {
  variable: 'Give a value a name here, or enter a = 3 in the calculator.',
  function: 'Write a formula once here, or enter f(x) = x^2 in the calculator.',
};

function renderRow({ item }: { item: DefinitionRecord }): ReactElement {
  return <DefinitionRow record={item} />;
}

export function DefinitionList({ records }: { readonly records: readonly DefinitionRecord[] }): ReactNode {
  const tab = useEditing((editing) => editing.tab);
  const query = useEditing((editing) => editing.query);
  const shown = useMemo(() => searchDefinitions(records, query), [records, query]);
  const list = useRef<FlatList>(null);

  // What was just saved comes first, and should be seen.
  const first = shown[0];
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [first, query]);

  const blank =
    records.length === 0 ? (
      <BlankSlate
        icon="code-working-outline"
        title="No definitions yet"
        message={FIRST_STEPS[tab]}
        action={{ label: `Add ${tab}`, icon: 'add', onPress: addDefinition }}
      />
    ) : (
      <BlankSlate
        icon="search-outline"
        title={`No matching ${tab}s`}
        action={{ label: 'Show everything', onPress: () => useEditing.setState({ query: '' }) }}
      />
    );
  return (
    <FlatList ref={list} data={shown} renderItem={renderRow} ListEmptyComponent={blank} {...PANE_LIST} />
  );
}
