import type { Language } from '@steadykin/domain';
import { INTERESTS, type Interest } from '@steadykin/domain/account';

/** Word beginnings that show an interest, without accents. */
const INTEREST_STEMS: Record<Interest, Record<Language, string[]>> = {
  behavior: {
    en: ['behavio', 'meltdown', 'aggress', 'self-injur'],
    es: ['conducta', 'comportamiento'],
    pt: ['comportament'],
    fr: ['comportement'],
    ar: ['سلوك'],
    zh: ['行为', '情绪崩溃'],
  },
  communication: {
    en: ['communicat', 'speech', 'nonspeaking', 'nonverbal', 'aac'],
    es: ['comunicacion', 'lenguaje'],
    pt: ['comunicacao', 'linguagem'],
    fr: ['communication', 'langage'],
    ar: ['تواصل', 'نطق'],
    zh: ['沟通', '言语'],
  },
  sensory: {
    en: ['sensory'],
    es: ['sensorial'],
    pt: ['sensoria'],
    fr: ['sensoriel'],
    ar: ['الحسية'],
    zh: ['感官', '感觉统合'],
  },
  sleep: {
    en: ['sleep', 'insomnia', 'bedtime'],
    es: ['sueno', 'dormir', 'insomnio'],
    pt: ['sono', 'dormir', 'insonia'],
    fr: ['sommeil', 'insomnie'],
    ar: ['النوم'],
    zh: ['睡眠', '失眠'],
  },
  eating: {
    en: ['eating', 'feeding', 'mealtime', 'nutrition', 'arfid'],
    es: ['alimenta', 'nutricion'],
    pt: ['alimenta', 'nutricao'],
    fr: ['alimenta', 'nutrition'],
    ar: ['طعام', 'تغذية'],
    zh: ['饮食', '挑食'],
  },
  school: {
    en: ['school', 'classroom', 'special education', 'iep'],
    es: ['escuela', 'escolar', 'colegio'],
    pt: ['escola'],
    fr: ['ecole', 'scolari', 'scolaire'],
    ar: ['مدرسة', 'مدارس'],
    zh: ['学校', '融合教育'],
  },
  social: {
    en: ['friendship', 'social skill', 'bullying', 'playdate', 'loneliness'],
    es: ['amistad', 'habilidades sociales', 'acoso'],
    pt: ['amizade', 'habilidades sociais', 'bullying'],
    fr: ['amitie', 'habiletes sociales', 'harcelement'],
    ar: ['صداقة', 'تنمر'],
    zh: ['社交', '友谊'],
  },
  daily_living: {
    en: ['daily living', 'life skill', 'toilet', 'independent living'],
    es: ['vida diaria', 'autonomia'],
    pt: ['vida diaria', 'autonomia'],
    fr: ['vie quotidienne', 'autonomie'],
    ar: ['الحياة اليومية'],
    zh: ['自理', '生活技能'],
  },
  diagnosis: {
    en: ['diagnos', 'screening', 'early sign'],
    es: ['diagnost', 'deteccion temprana'],
    pt: ['diagnost', 'triagem'],
    fr: ['diagnosti', 'depistage'],
    ar: ['تشخيص'],
    zh: ['诊断', '筛查'],
  },
  rbt: {
    en: ['rbt', 'bacb', 'behavior technician', 'behavior analy'],
    es: ['rbt', 'bacb'],
    pt: ['rbt', 'bacb'],
    fr: ['rbt', 'bacb'],
    ar: ['rbt', 'bacb'],
    zh: ['rbt', 'bacb'],
  },
};

/** Lowercases, removes accents, and puts one space on each side of every Latin word. */
function normalizeText(text: string): string {
  const words = text
    .normalize('NFD')
    .replace(/\p{M}/gu, '')
    .toLowerCase()
    .match(/[\p{Script=Latin}\d]+|[^\P{L}\p{Script=Latin}]+/gu);
  return ` ${words?.join(' ') ?? ''} `;
}

/**
 * Ignores case and accents. A Latin keyword must begin a word; one in another script matches
 * anywhere, because Chinese has no spaces and Arabic joins prefixes to its words.
 */
export function containsKeyword(text: string, keywords: string[]): boolean {
  const normalizedText = normalizeText(text);
  return keywords.some(keyword => {
    const stem = normalizeText(keyword).trim();
    return normalizedText.includes(/^\w/.test(stem) ? ` ${stem}` : stem);
  });
}

export function findInterests(text: string, language: Language): Interest[] {
  return INTERESTS.filter(interest => containsKeyword(text, INTEREST_STEMS[interest][language]));
}
