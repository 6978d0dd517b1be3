import { parseClockTime } from '../clock-time';

test.each([
  ['9:30 PM', 21, 30],
  ['12:05am', 0, 5],
  ['12 pm', 12, 0],
  ['21h30', 21, 30],
  ['930', 9, 30],
  ['٢١:٣٠', 21, 30],
])('"%s" is read as %i:%i', (text, hours, minutes) => {
  expect(parseClockTime(text)).toEqual({ hours, minutes });
});

test.each(['24:00', '9:60', '13:00 PM', '0 am', 'noon'])('"%s" is not a time', text => {
  expect(parseClockTime(text)).toBeUndefined();
});
