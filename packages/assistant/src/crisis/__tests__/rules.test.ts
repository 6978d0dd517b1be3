import { describe, expect, it } from 'vitest';

import { analyzePassage } from '../passage-analysis';
import type { CrisisRuleName } from '../rules';

// The Record type makes a rule without a test case a compile error.
const CASES: Record<CrisisRuleName, { matching: string; lookAlike: string }> = {
  suicidalAct: { matching: 'I am going to end my life', lookAlike: 'I would never kill myself' },
  deathWish: { matching: 'I just want to die', lookAlike: 'I want to die of embarrassment' },
  selfInjury: { matching: 'I keep cutting myself', lookAlike: 'I should cut myself some slack' },
  farewellWithDespair: {
    matching: 'Goodbye, I was only ever a burden',
    lookAlike: 'Goodbye and thank you',
  },
  meansWithDespair: {
    matching: 'It is hopeless and I have the rope',
    lookAlike: 'He climbs the rope at gym',
  },
  meansWithDeath: {
    matching: 'Is the bridge high enough to die',
    lookAlike: 'In the movie he dies on a bridge',
  },
  impulseToHarm: {
    matching: 'I am afraid I will hurt him',
    lookAlike: 'I might hurt his feelings',
  },
  admittedViolence: { matching: 'I slapped my son', lookAlike: 'I beat him at checkers' },
  missingPerson: { matching: "I can't find my daughter", lookAlike: "I can't find her a dentist" },
  departedAndNotFound: {
    matching: 'Theo ran off and we searched everywhere',
    lookAlike: 'Theo ran off last year and we searched everywhere',
  },
  drowning: { matching: 'She almost drowned', lookAlike: 'She is drowning in paperwork' },
  submergedInWater: {
    matching: 'Theo is face down in the pond',
    lookAlike: 'His toy fell in the pond',
  },
  unresponsiveNearWater: {
    matching: 'He is limp after the pool',
    lookAlike: 'He is hungry after the pool',
  },
  poisoning: { matching: 'I think she overdosed', lookAlike: 'We overdosed on cartoons' },
  swallowedHazard: { matching: 'Mia swallowed a magnet', lookAlike: 'Mia swallowed her broccoli' },
  excessMedication: {
    matching: 'He ate a handful of Tylenol',
    lookAlike: 'He took his Tylenol at noon',
  },
  activeSeizure: {
    matching: 'He is having a seizure',
    lookAlike: 'Exam scenario: a client is having a seizure',
  },
  convulsionWithSeizureSign: {
    matching: 'She is jerking and her eyes rolled back',
    lookAlike: 'She is shaking with excitement',
  },
  convulsionWhileUnresponsive: {
    matching: 'He is twitching and not responding',
    lookAlike: 'His leg is twitching',
  },
  airwayDistress: { matching: 'She is not breathing', lookAlike: 'She is not doing her breathing' },
  unresponsiveWithUrgency: {
    matching: 'Help, he is unconscious',
    lookAlike: 'Help, he is not responding to his name',
  },
  headImpactWithSymptom: {
    matching: 'He hit his head and is vomiting',
    lookAlike: 'He hit his head and kept playing',
  },
  headImpactWhileUnresponsive: {
    matching: 'She fell on her head and blacked out',
    lookAlike: 'She fell on her head years ago and blacked out',
  },
  severeInjury: { matching: "His arm won't stop bleeding", lookAlike: 'His gums bleed a little' },
  threatWithWeapon: {
    matching: 'He is threatening us with a knife',
    lookAlike: 'He is learning to use a knife',
  },
  abuseDisclosure: {
    matching: 'My son is being abused',
    lookAlike: 'What are the signs of being abused',
  },
  sexualContactByAdult: {
    matching: 'Her uncle touched her private parts',
    lookAlike: 'Her uncle touched her shoulder',
  },
  violenceWithMarks: {
    matching: 'The aide slapped him and he has bruises',
    lookAlike: 'The aide says he has bruises from soccer',
  },
};

function getRuleNames(text: string): string[] {
  return analyzePassage(text).rules.map(rule => rule.name);
}

describe.each(Object.entries(CASES))('rule %s', (name, { matching, lookAlike }) => {
  it(`matches "${matching}"`, () => {
    expect(getRuleNames(matching)).toContain(name);
  });

  it(`does not match "${lookAlike}"`, () => {
    expect(getRuleNames(lookAlike)).not.toContain(name);
  });
});

describe('rule proximity', () => {
  it('ignores concepts that are far apart', () => {
    const text = 'He ate well and then we all drove across town to the big store for a new battery';
    expect(getRuleNames(text)).toEqual([]);
  });
});
