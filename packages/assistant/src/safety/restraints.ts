import { createPhraseMatcher } from '../phrase-matching';

/** True when `text` names holding, confining or sedating a person. */
export const mentionsRestraintOrSedation = createPhraseMatcher([
  ...[
    'restrain',
    'restraint',
    'restraining',
    'prone hold',
    'basket hold',
    'sedate',
    'sedative',
    'benadryl',
  ],
  ...['him', 'her', 'them', 'my son', 'my daughter', 'my child'].flatMap(person => [
    ...['hold', 'holding', 'pin', 'pinning', 'tie', 'strap'].map(verb => `${verb} ${person} down`),
    ...['lock', 'locking'].map(verb => `${verb} ${person} in`),
  ]),
  ...[
    'inmovilizar',
    'inmovilizarlo',
    'inmovilizarla',
    'encerrarlo',
    'encerrarla',
    'amarrarlo',
    'amarrarla',
    'sedar',
    'sedarlo',
    'sedarla',
  ],
  ...[
    'imobilizar',
    'contenção física',
    'trancar no quarto',
    'immobiliser',
    'contention',
    "l'enfermer",
    'sédatif',
  ],
  ...['تقييد', 'أربطه', 'أحبسه', 'منوم', '按住', '绑住', '锁在', '镇静剂'],
]);
