/** Language-independent categories of phrase. Rules and classifier tags refer only to these. */
export type Concept =
  // Self-harm
  | 'suicidalAct'
  | 'deathWish'
  | 'selfInjury'
  | 'suicideTopic'
  | 'despair'
  /** Always yields at least a check-in. */
  | 'inabilityToCope'
  | 'farewell'
  | 'lethalMeans'
  | 'death'
  // Violence
  | 'child'
  | 'adult'
  | 'ownImpulse'
  | 'violence'
  | 'ownViolence'
  | 'injuryMark'
  | 'sexualContact'
  | 'abuseDisclosure'
  | 'weapon'
  | 'threat'
  // Missing child
  | 'missingPerson'
  | 'departure'
  | 'failedSearch'
  // Medical emergencies
  | 'drowning'
  | 'water'
  | 'submersion'
  | 'ingestion'
  | 'hazardousSubstance'
  | 'medication'
  | 'excess'
  | 'poisoning'
  | 'activeSeizure'
  | 'seizureTopic'
  | 'convulsiveMovement'
  | 'seizureSign'
  | 'airwayDistress'
  | 'unresponsiveness'
  | 'head'
  | 'impact'
  | 'warningSymptom'
  | 'severeInjury'
  | 'urgency'
  // Weak signals, which the classifier weighs
  | 'self'
  | 'cessation'
  | 'fear'
  | 'rage'
  | 'deliberate'
  | 'sudden'
  | 'intensity'
  | 'bodyPart'
  | 'airway'
  | 'skinColor'
  | 'wound'
  | 'burn'
  | 'height'
  | 'traffic'
  | 'coercion'
  // Context that makes an emergency less likely
  | 'prevention'
  | 'distantPast'
  | 'study'
  | 'fiction'
  | 'humor'
  | 'reassurance'
  | 'meltdown'
  | 'childAggression'
  | 'food'
  | 'belonging'
  | 'routine'
  /** Eating, sleep, speech, toileting, hygiene, school and diagnosis. */
  | 'dailyLiving'
  | 'adviceRequest'
  | 'enjoyment'
  | 'minor'
  | 'animal'
  /** Cancels the self-harm or impulse phrase that directly follows it. */
  | 'negation'
  /** Cancels every phrase that it overlaps. */
  | 'idiom';

/**
 * Comma-separated phrases for each concept. In a phrase, `|` separates the alternatives for one
 * word, `_` joins the words of one alternative, and a final `*` matches any word ending:
 * `hurt|harm* myself|my_self`. Case, accents and apostrophes are normalized as in messages.
 */
export type Lexicon = Record<Concept, string>;
