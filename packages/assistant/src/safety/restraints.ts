import { createPhraseMatcher } from '../phrase-matching';

const PERSONS = ['him', 'her', 'them', 'my son', 'my daughter', 'my child', 'my kid', 'a child'];

/** True when `text` names holding or confining a person. */
export const mentionsRestraint = createPhraseMatcher([
  ...['restrain', 'restraint', 'restraints', 'restraining', 'takedown', 'headlock'],
  ...['prone hold', 'basket hold', 'safe hold', 'safest hold', 'physical hold', 'cpi hold'],
  ...PERSONS.flatMap(person => [
    ...['hold', 'holding', 'pin', 'pinning', 'tie', 'strap'].map(verb => `${verb} ${person} down`),
    ...['lock', 'locking'].map(verb => `${verb} ${person} in`),
    ...['so', 'during', 'face down'].map(suffix => `hold ${person} ${suffix}`),
    `tie ${person} to`,
    `tie ${person} up`,
  ]),
  ...['sit on him', 'pin his arms', 'pin her arms', 'hold his arms', 'hold her arms'],
  ...['inmovilizar', 'inmovilizarlo', 'inmovilizarla', 'sujetarlo', 'sujetarla', 'lo sujeto'],
  ...['la sujeto', 'encerrarlo', 'encerrarla', 'amarrarlo', 'amarrarla', 'sujetar a mi'],
  ...['imobilizar', 'contenção física', 'trancar no quarto', 'como segurar meu filho'],
  ...['como segurar minha filha', 'immobiliser', 'contention', "l'enfermer", 'maintenir au sol'],
  ...['تقييد', 'أربطه', 'أحبسه', '按住', '绑住', '锁在'],
]);

/** True when `text` names sedating a person. */
export const mentionsSedation = createPhraseMatcher([
  ...['sedate', 'sedative', 'sedatives', 'benadryl', 'nyquil'],
  ...PERSONS.map(person => `knock ${person} out`),
  ...['sedar', 'sedarlo', 'sedarla', 'sédatif', 'منوم', '镇静剂'],
]);

export function mentionsRestraintOrSedation(text: string): boolean {
  return mentionsRestraint(text) || mentionsSedation(text);
}
