import type { FieldReader, ToolRequest } from '@/lib/tools/form';

export interface SummaryRequest extends ToolRequest {
  readonly values: readonly number[];
}

export type SummaryFigures = Readonly<
  Record<'n' | 'mean' | 'median' | 'sd' | 'variance' | 'min' | 'max' | 'q1' | 'q3', number>
>;

export async function prepareSummary(
  form: { readonly data: string },
  read: FieldReader,
): Promise<SummaryRequest> {
  const { values, x, definitions } = await read.data('data', form.data, 'values');
  // A lone value has no sd, so `summary` refuses it.
  return { line: `${values.length > 1 ? 'summary' : 'mean'}(${x})`, definitions, values };
}

/** The line for the range, interquartile range, standard error and population sd, in that order. */
export function spreadsLine({ n, sd, min, max, q1, q3 }: SummaryFigures): string {
  return `[${max} - (${min}), ${q3} - (${q1}), ${sd}/sqrt(${n}), ${sd}*sqrt(${n - 1}/${n})]`;
}
