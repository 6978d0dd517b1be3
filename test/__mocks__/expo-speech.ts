export const speak = jest.fn((_text, options) => void setTimeout(() => options?.onDone?.(), 0));
export const stop = jest.fn(async () => undefined);
