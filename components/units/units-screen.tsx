import type { ReactNode } from 'react';

import { ToolScreen } from '@/components/tool/tool-screen';
import { ChoiceChips } from '@/components/ui/choice-chips';
import { Panes } from '@/components/ui/panes';
import { CATEGORY_PRESETS } from '@/constants/unit-categories';
import { UNIT_CATEGORIES } from '@/engine';
import { useLayout } from '@/hooks/use-layout';
import { openingChoice, type UnitsForm } from '@/lib/tools/units';
import { createDraft } from '@/stores/drafts';

import { AllUnits } from './all-units';
import { ConversionCard } from './conversion-card';
import { useConversion } from './use-conversion';

const CATEGORY_CHOICES = UNIT_CATEGORIES.map((category) => ({
  value: category,
  label: category.name,
  icon: CATEGORY_PRESETS[category.name].icon,
}));

const useDraft = createDraft<UnitsForm>({ value: '1', ...openingChoice(UNIT_CATEGORIES[0]) });
const change = useDraft.setState;

export function UnitsScreen(): ReactNode {
  const { isTablet, twoPanes } = useLayout();
  const form = useDraft();
  const { conversion, error } = useConversion(form);
  const categories = (
    <ChoiceChips
      label="Category"
      choices={CATEGORY_CHOICES}
      value={form.category}
      scroll={!isTablet}
      onChange={(category) => category !== form.category && change(openingChoice(category))}
    />
  );
  // A phone on its side has just the height for the card.
  const isLow = twoPanes && !isTablet;
  return (
    <ToolScreen tool="units">
      <Panes
        first={
          <>
            {!isLow && categories}
            <ConversionCard form={form} conversion={conversion} error={error} onChange={change} />
          </>
        }
        second={
          <>
            {isLow && categories}
            <AllUnits choice={form} texts={conversion?.inAllUnits} onPick={(to) => change({ to })} />
          </>
        }
      />
    </ToolScreen>
  );
}
