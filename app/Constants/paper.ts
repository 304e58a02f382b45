/** Sizes are in points. */
export interface Paper {
  name: 'A4' | 'Letter';
  width: number;
  height: number;
}

export const PAGE_MARGIN = 36;

const LETTER_REGIONS = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

export const paperFor = (region: string | null): Paper =>
  LETTER_REGIONS.includes(region ?? '')
    ? { name: 'Letter', width: 612, height: 792 }
    : { name: 'A4', width: 595, height: 842 };
