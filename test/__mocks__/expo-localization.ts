export const getLocales = jest.fn(() => [{ languageTag: 'en-US', regionCode: 'US' }]);
export const getCalendars = jest.fn(() => [{ timeZone: 'UTC' }]);
