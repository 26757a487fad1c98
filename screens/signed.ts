/** With its sign, and a true minus: "+2", "0", "−3". */
export const signed = (offset: number) =>
  offset > 0 ? `+${offset}` : String(offset).replace('-', '−');
