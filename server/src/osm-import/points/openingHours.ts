const ALWAYS_OPEN_PATTERN = /^(24\/7|((PH,)?Mo-Su(,PH)? )?00:00-24:00)$/;
/** Matches a quoted comment too, so that its words stay as the mapper wrote them. */
const TOKEN_PATTERN = /"([^"]*)"|24\/7|00:00-24:00|\|\||\s*[;-]\s*|,\s*|(?<=\d)\+|\p{L}+/gu;

const TOKEN_TEXTS = new Map(
  Object.entries({
    Mo: 'Mon',
    Tu: 'Tue',
    We: 'Wed',
    Th: 'Thu',
    Fr: 'Fri',
    Sa: 'Sat',
    Su: 'Sun',
    PH: 'Public holidays',
    SH: 'School holidays',
    off: 'closed',
    '24/7': 'Open 24 hours',
    '00:00-24:00': 'open 24 hours',
    '+': ' onwards',
    '||': 'otherwise',
    '-': '–',
    ',': ', ',
    ';': '; ',
  }),
);

/**
 * Rewrites an `opening_hours` value in a rider's words. It replaces tokens and parses nothing, so
 * that the many values outside the tag's grammar stay readable.
 */
export function formatOpeningHours(value: string = ''): string {
  return value
    .replace(/[\s;]+$/, '')
    .replace(ALWAYS_OPEN_PATTERN, '24/7')
    .replace(
      TOKEN_PATTERN,
      (token, comment?: string) => comment ?? TOKEN_TEXTS.get(token.trim()) ?? token,
    );
}
