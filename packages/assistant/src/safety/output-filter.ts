const URL_TEXT =
  /(https?:\/\/|www\.)\S*[^\s.,)]|\.(com|org|net|gov|edu|info|uk)\b(\/\S*[^\s.,)])?/gi;
const PHONE_NUMBER = /\+?\(?\d(?:[ ().-]{0,2}\d){6,}/g;
const YEAR_RANGE = /^\(?(19|20)\d\d ?- ?(19|20)\d\d$/;
const DOSE =
  /\d[\d.,/–-]* ?(?:(?:mg|mcg|µg|ml|iu|milligram|miligram|microgram|millilit|drops|gotas|gouttes)[a-z]*|毫克|毫升|ملغ|ملغم)/gi;

// Text at the end of the stream that the next delta could turn into one of the patterns above.
const OPEN_NUMBER = /[+(]?\d[\d ().,/–-]*\p{L}{0,12}$|[+(]$/u;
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

  function releaseText(length: number): string {
    const text = pendingText.slice(0, length);
    pendingText = pendingText.slice(length);
    return text
      .replaceAll('\0', '')
      .replace(URL_TEXT, '')
      .replace(DOSE, replacements.dose)
      .replace(PHONE_NUMBER, match => (YEAR_RANGE.test(match) ? match : replacements.phoneNumber));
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
