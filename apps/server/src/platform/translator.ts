export type Translator = object;
