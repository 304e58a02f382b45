/** Citations stay in their own language. docs/planning.md says what each one gives. */
export const DUTCH_SOURCES = [
  'Pido · pido.nl',
  'Kindertijd · kinderdagverblijfkindertijd.nl',
  'Zonnestraal · zonnestraalzuidhorn.com',
  'Onder Mama’s · ondermamas.be',
  'Mamaplaats · mamaplaats.nl',
  'Puckababy · faq.puckababy.com',
  'Kinderslaappraktijk · kinderslaappraktijk.nl',
  'CJG Midden-Drenthe · cjgmiddendrenthe.nl',
  'CJG Breda · cjgbreda.nl',
];

export const RESEARCH_SOURCES = [
  'Paruthi et al. 2016 · American Academy of Sleep Medicine',
  'Hirshkowitz et al. 2015 · Sleep Health',
  'Staton et al. 2020 · PMC9704850',
  'Weissbluth 1995 · Sleep 18(2)',
  'Mindell et al. 2016 · J Sleep Res 25(5)',
  'Thorpe et al. 2015 · Arch Dis Child 100(7)',
  'Akacem et al. 2015 · PMC4411103',
  'NHS · healthwell.eani.org.uk',
  'US CDC · How Much and How Often To Feed',
  'Huckleberry · huckleberrycare.com',
  'Pampers · pampers.com',
];
