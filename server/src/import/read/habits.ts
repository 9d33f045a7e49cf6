export type DecimalMark = '.' | ',';
type DateOrder = 'day first' | 'month first';

/** The ways in which a file may be writing numbers and dates, given all that is in it. */
export interface Habits {
  decimalMarks: DecimalMark[];
  dateOrders: DateOrder[];
}

/** What only a file with that habit would hold. */
const DECIMAL_PROOF = {
  '.': /^(\d[\d,]*\.(\d\d?|\d{4,})|0\.\d+)$/,
  ',': /^(\d[\d.\s]*,(\d\d?|\d{4,})|0,\d+)$/,
};
const ORDER_PROOF = {
  'day first': /^(1[3-9]|[23]\d)[/-]\d\d?[/-]\d{4}\b/,
  'month first': /^\d\d?[/-](1[3-9]|[23]\d)[/-]\d{4}\b/,
};

function possible<Habit extends string>(
  proofs: Record<Habit, RegExp>,
  cells: string[],
) {
  const habits = Object.keys(proofs) as Habit[];
  const shown = habits.filter(habit =>
    cells.some(cell => proofs[habit].test(cell)),
  );
  return shown.length > 0 ? shown : habits;
}

/** Spreadsheets that write a decimal comma separate their cells with something else. */
export const habitsOf = (cells: string[], separator = ','): Habits => ({
  decimalMarks: separator === ',' ? ['.'] : possible(DECIMAL_PROOF, cells),
  dateOrders: possible(ORDER_PROOF, cells),
});
