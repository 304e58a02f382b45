const widthInEms = (sign: string): number => {
  if (/[iljI.:,' \u00a0]/.test(sign)) return 0.3;
  if (/[ftrł]/.test(sign)) return 0.42;
  if (/[mwMWæ]/.test(sign)) return 0.92;
  return /[a-zà-ž]/.test(sign) ? 0.6 : 0.68;
};

/** A generous guess at a label's width in Host Grotesk, since SVG text cannot be measured ahead. */
export const textWidth = (text: string, fontSize: number): number =>
  fontSize * [...text].reduce((sum, sign) => sum + widthInEms(sign), 0);
