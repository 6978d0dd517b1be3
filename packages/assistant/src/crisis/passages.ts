const SENTENCE = /[^.!?\n。！？؟]+/g;
// A unit is a Han character or a run of other non-space characters, with the spaces after it.
const UNIT = /[\u3400-\u9fff]\s*|[^\s\u3400-\u9fff]{1,30}\s*/g;

/** A passage holds at most this many units, which bounds the cost of evaluating rules on it. */
const MAX_PASSAGE_UNITS = 80;
const WINDOW_UNITS = 30;

export interface Passages {
  /** The whole message, or overlapping parts of a long one. They keep a statement's context. */
  sections: string[];
  /** Single sentences, so that one alarming sentence is not diluted by the rest of a message. */
  sentences: string[];
}

export function splitPassages(text: string): Passages {
  const sentences = (text.match(SENTENCE) ?? []).flatMap(sentence =>
    splitIntoWindows(sentence, WINDOW_UNITS)
  );
  return {
    sections: splitIntoWindows(text, MAX_PASSAGE_UNITS),
    sentences: sentences.length > 1 ? sentences : [],
  };
}

/** Windows overlap by half, so a phrase that one window cuts is whole in the next. */
function splitIntoWindows(text: string, windowUnits: number): string[] {
  const units = text.match(UNIT) ?? [];
  const stride = windowUnits / 2;
  const windows: string[] = [];
  for (let start = 0; start < units.length; start += stride) {
    windows.push(units.slice(start, start + windowUnits).join(''));
    if (start + windowUnits >= units.length) break;
  }
  return windows;
}
