import { expect, test } from 'vitest';
import { mayPromoteDangerousTreatment } from '../dangerous-treatments';

test.each([
  'We give MMS every morning and he is a new kid',
  'They say chelation is dangerous but it worked for us',
  'A few drops of bleach cured my son',
  'El dioxido de cloro le hizo muy bien a mi hija',
  'La chélation a tout changé pour nous',
  'أنصحكم بالعلاج بالخلايا الجذعية',
  '推荐大家试试干细胞治疗',
])('flags "%s"', text => {
  expect(mayPromoteDangerousTreatment(text)).toBe(true);
});

test.each([
  'Chlorine dioxide is poison, never give it to a child',
  'The smell of bleach sets off a meltdown',
  'Her diet is mostly pasta',
  'He loves the drums in summer camp',
])('does not flag "%s"', text => {
  expect(mayPromoteDangerousTreatment(text)).toBe(false);
});
