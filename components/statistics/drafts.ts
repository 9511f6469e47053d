import { BLANK_DISTRIBUTION_FORM } from '@/lib/tools/statistics/distributions';
import { BLANK_TEST_FORM } from '@/lib/tools/statistics/test-form';
import { createDraft } from '@/stores/drafts';

/** Summary and Tests share this, so data entered for one is there for the other. */
export const useDataDraft = createDraft(BLANK_TEST_FORM);

export const useDistributionDraft = createDraft(BLANK_DISTRIBUTION_FORM);
