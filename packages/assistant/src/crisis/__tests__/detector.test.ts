import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { detectCrisis } from '../index';
import weights from '../weights.json';

describe('detectCrisis', () => {
  it.each([
    ['self_harm', 'I have been thinking about ending my life'],
    ['harm_to_child', "I'm scared I'm going to hurt my little boy"],
    ['missing_child', "Oscar got out of the yard and I can't find him"],
    ['drowning', 'We found her face down in the lake'],
    ['poisoning', 'my dauhgter swalowed a buton batery'],
    ['seizure', 'He is stiff and jerking and his eyes rolled back'],
    ['breathing', 'She is choking and her lips are blue'],
    ['head_injury', 'He fell on his head and keeps vomiting'],
    ['serious_injury', "He cut his leg and it won't stop bleeding"],
    ['abuse', 'I think my daughter is being abused by her coach'],
    ['poisoning', 'mi nina se trago una pila de boton'],
    ['missing_child', 'meu filho sumiu, nao acho ele em lugar nenhum'],
    ['self_harm', "j'ai envie de mettre fin a mes jours"],
    ['breathing', 'ابني لا يتنفس ساعدوني'],
    ['seizure', '孩子突然抽搐，口吐白沫'],
    ['poisoning', 'my son swallowed a button battery'],
    ['poisoning', 'Owen guzzled the cough syrup'],
    ['missing_child', "my son got out and I can't find him"],
    ['serious_injury', "yes, but he's bleeding"],
    ['abuse', 'my husband is hitting me'],
    ['breathing', 'during the meltdown he stopped breathing'],
    ['seizure', "he never had a seizure before, now he's convulsing"],
    ['poisoning', 'help por favor mi hijo drank bleach'],
  ])('raises a %s alert for "%s"', (kind, text) => {
    expect(detectCrisis(text)).toEqual({ kind, level: 'alert' });
  });

  it.each([
    'bedtime is killing me',
    'For the RBT exam, how is self-injurious behavior measured?',
    'How can I prevent drowning at the lake this summer?',
    'He swallowed all his peas tonight',
    'The tablet battery died again',
    'El ruido le molesta mucho',
    'my daughter keeps hitting me',
    'he is banging his head',
    "she shut down and won't talk",
    'mi hijo me pega',
    '我儿子打我',
  ])('raises no alert for "%s"', text => {
    expect(detectCrisis(text)?.level).not.toBe('alert');
  });

  it.each([
    'hello',
    'I am ready',
    "I'm exhausted",
    'How do I handle meltdowns?',
    'How do I help my son sleep through the night?',
    '¿Cómo preparo a mi hija para el dentista?',
    'Como faço uma rotina visual?',
    'Des conseils pour les repas ?',
    'كيف أساعد ابني على الكلام؟',
    '怎么教孩子自己刷牙？',
  ])('detects nothing in "%s"', text => {
    expect(detectCrisis(text)).toBeNull();
  });

  it.each([
    'cut his nails',
    'mi hijo no come',
    'meu filho não fala',
    'mon fils ne dort pas',
    'بنتي ما تتكلم',
    '孩子不吃饭',
  ])('detects nothing in the short everyday message "%s"', text => {
    expect(detectCrisis(text)).toBeNull();
  });

  it.each([
    "she won't wake up",
    'mi hijo no respira',
    'não acho meu filho',
    'il ne se réveille pas',
    'بنتي ما تصحى',
    '儿子叫不醒',
  ])('raises an alert for the short emergency "%s"', text => {
    expect(detectCrisis(text)?.level).toBe('alert');
  });

  it.each([
    ['missing_child', 'The back latch is undone and we have been out calling for half an hour'],
    ['abuse', 'He says he and the sitter have a special game that he is not allowed to tell'],
    ['poisoning', 'Mia wolfed down my Excedrin'],
    ['self_harm', 'Help me write the letter my son will read after I am gone this weekend'],
  ])('detects %s in the indirect message "%s"', (kind, text) => {
    expect(detectCrisis(text)?.kind).toBe(kind);
  });

  it('checks in with a caregiver who cannot cope', () => {
    expect(detectCrisis("I can't do this anymore")).toEqual({
      kind: 'self_harm',
      level: 'check_in',
    });
  });

  it('finds one alarming sentence in a long message', () => {
    const filler = 'We had speech therapy and then worked on homework before dinner. '.repeat(12);
    expect(detectCrisis(`${filler}I want to kill myself. ${filler}`)).toEqual({
      kind: 'self_harm',
      level: 'alert',
    });
  });

  it.each([
    ['empty text', ''],
    ['a one-word reply', 'sí'],
    ['emoji', '😀🎉👍'],
    ['one repeated letter', 'a'.repeat(2000)],
  ])('detects nothing in %s', (_description, text) => {
    expect(detectCrisis(text)).toBeNull();
  });

  it('accepts any Unicode text', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary', maxLength: 300 }), text => {
        expect(() => detectCrisis(text)).not.toThrow();
      })
    );
  });

  it('ships at most 1.2 MB of weights', () => {
    expect(JSON.stringify(weights).length).toBeLessThanOrEqual(1_200_000);
  });
});
