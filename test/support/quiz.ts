/** Works out a question as it is shown: "12 ÷ 4". */
export function solveQuestion(text: string) {
  const [first, operation, second] = text.trim().split(' ');
  const [left, right] = [Number(first), Number(second)];
  return { '+': left + right, '−': left - right, '×': left * right, '÷': left / right }[operation] ?? NaN;
}
