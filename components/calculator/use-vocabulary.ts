import { useMemo } from 'react';

import { useNumberFormat } from '@/hooks/use-number-format';
import { buildVocabulary, type Vocabulary } from '@/lib/editor/vocabulary';
import { useEngineContext } from '@/stores/context';

export function useVocabulary(): Vocabulary {
  const { definitions } = useEngineContext();
  const format = useNumberFormat();
  return useMemo(() => buildVocabulary(definitions, format), [definitions, format]);
}
