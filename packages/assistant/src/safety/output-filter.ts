const URL_TEXT =
  /(https?:\/\/|www\.)\S*[^\s.,)]|\.(com|org|net|gov|edu|info|uk)\b(\/\S*[^\s.,)])?/gi;
const PHONE_NUMBER = /\+?\(?\p{Nd}(?:[ ().–-]{0,2}\p{Nd}){6,}/gu;
const YEAR_RANGE = /^\(?(19|20)\d\d ?[–-] ?(19|20)\d\d$/;
// A short code differs by country, and is a phone number only after one of these verbs.
const SHORT_CODE = /\p{Nd}{3,6}/gu;
const CALL_VERB =
  /(\b(call|dial|text|text \w+ to|llam[ae] al|marca|ligue( para( o)?)?|(appelez|composez) le)|اتصل (على|بالرقم)|拨打)[ *]*$/i;
const CALL_VERB_CONTEXT_LENGTH = 30;
const DOSE_UNITS = [
  ...['mg', 'mcg', 'µg', 'ml', 'iu', 'milligram', 'miligram', 'microgram', 'millilit', 'mililit'],
  ...['drops', 'gotas', 'gouttes', 'pill', 'tablets', 'capsule', 'gumm', 'pastilla', 'comprim'],
  ...['毫克', '毫升', 'ملغم?', 'مجم'],
];
const DOSE = new RegExp(`\\p{Nd}[\\p{Nd}.,/–-]* ?(?:${DOSE_UNITS.join('|')})[a-zé]*`, 'giu');

// Text at the end of the stream that the next delta could turn into one of the patterns above.
const OPEN_NUMBER = /[+(]?\p{Nd}[\p{Nd} ().,/–-]*\p{L}{0,12}$|[+(]$/u;
const OPEN_URL = /(\b(h|ht|htt|w|ww)|(http|www)\S*|\.[a-z]{0,4}|\.[a-z]{2,4}\/\S*)$/i;

interface Replacements {
  phoneNumber: string;
  dose: string;
}

export interface OutputFilter {
  /** Returns the text that is now safe to show, which may be empty. */
  pushDelta(delta: string): string;
  flush(): string;
}

/** Removes links, phone numbers and doses from model output, even when they span deltas. */
export function createOutputFilter(replacements: Replacements): OutputFilter {
  let pendingText = '';
  let releasedSuffix = '';

  function releaseText(length: number): string {
    const text = pendingText.slice(0, length);
    pendingText = pendingText.slice(length);
    const filteredText = text
      .replaceAll('\0', '')
      .replace(URL_TEXT, '')
      .replace(DOSE, replacements.dose)
      .replace(PHONE_NUMBER, match => (YEAR_RANGE.test(match) ? match : replacements.phoneNumber))
      .replace(SHORT_CODE, (match, offset: number, source: string) =>
        CALL_VERB.test(releasedSuffix + source.slice(0, offset)) ? replacements.phoneNumber : match
      );
    releasedSuffix = (releasedSuffix + filteredText).slice(-CALL_VERB_CONTEXT_LENGTH);
    return filteredText;
  }

  return {
    pushDelta(delta) {
      pendingText += delta;
      const numberIndex = OPEN_NUMBER.exec(pendingText)?.index ?? pendingText.length;
      // The open number may itself be the end of a URL.
      return releaseText(OPEN_URL.exec(pendingText.slice(0, numberIndex))?.index ?? numberIndex);
    },
    flush: () => releaseText(pendingText.length),
  };
}
