import { useState, type ReactNode } from 'react';

import { NameDialog } from '@/components/data-box/name-dialog';
import { Button } from '@/components/ui/button';
import { freeName } from '@/lib/tools/data-in-line';
import { saveFunction } from '@/stores/functions';
import { nameProblem } from '@/stores/names';
import { showToast } from '@/stores/toast';

export function DefineButton({ body }: { readonly body: string }): ReactNode {
  const [naming, setNaming] = useState(false);

  const define = (name: string): string | undefined => {
    const problem = nameProblem(name) ?? saveFunction({ name, params: ['x'], body, source: 'fit' });
    if (!problem) showToast({ message: `Defined ${name}(x)` });
    return problem;
  };

  return (
    <>
      <Button
        label="Define as function"
        icon="code-slash-outline"
        look="tinted"
        onPress={() => setNaming(true)}
      />
      {naming && (
        <NameDialog
          title="Define as function"
          initialName={freeName('fit', (name) => nameProblem(name) !== undefined)}
          hint="Call it in the Calculator or any tool: name(2.5)"
          saveLabel="Define"
          onSave={define}
          onClose={() => setNaming(false)}
        />
      )}
    </>
  );
}
