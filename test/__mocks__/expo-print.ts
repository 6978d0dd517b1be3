export const printAsync = jest.fn(async () => undefined);
export const printToFileAsync = jest.fn(async () => ({ uri: 'file:///cache/print.pdf' }));
