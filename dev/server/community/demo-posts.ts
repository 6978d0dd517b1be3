import type { Language } from '@steadykin/domain';
import type { Role } from '@steadykin/domain/account';
import type { Topic } from '@steadykin/domain/community';

export const DEMO_AUTHORS = {
  lucia: { displayName: 'Lucía', role: 'caregiver', language: 'es' },
  dev: { displayName: 'Dev', role: 'specialist', language: 'en' },
  maya: { displayName: 'Maya', role: 'caregiver', language: 'en' },
  noor: { displayName: 'نور', role: 'caregiver', language: 'ar' },
  wei: { displayName: '小薇', role: 'caregiver', language: 'zh' },
  camille: { displayName: 'Camille', role: 'other', language: 'fr' },
  rafael: { displayName: 'Rafael', role: 'rbt_applicant', language: 'pt' },
} satisfies Record<string, { displayName: string; role: Role; language: Language }>;

type DemoAuthor = keyof typeof DEMO_AUTHORS;

export interface DemoText {
  author: DemoAuthor;
  /** The entry in the author's language is the original; the others are its translations. */
  text: Record<Language, string>;
}

export interface DemoPost extends DemoText {
  topic: Topic;
  ageHours: number;
  likedBy: DemoAuthor[];
  comments: DemoText[];
}

export const DEMO_POSTS: DemoPost[] = [
  {
    author: 'lucia',
    topic: 'sleep',
    ageHours: 2,
    likedBy: ['dev', 'maya', 'noor', 'camille'],
    text: {
      es: 'Una rutina con dibujos nos cambió las noches. ¿A alguien más le funcionó?',
      en: 'A picture routine changed our nights. Did it work for anyone else?',
      pt: 'Uma rotina com desenhos mudou as nossas noites. Funcionou para mais alguém?',
      fr: 'Une routine en images a changé nos nuits. Cela a-t-il marché pour quelqu’un d’autre ?',
      ar: 'غيّر روتين مصوّر ليالينا. هل نجح مع أحد غيرنا؟',
      zh: '图片作息表改变了我们的夜晚。还有人觉得有用吗？',
    },
    comments: [
      {
        author: 'maya',
        text: {
          en: 'Yes! We let her move each picture to a “done” pocket. That part is her favorite.',
          es: '¡Sí! Le dejamos pasar cada dibujo a un bolsillo de “hecho”. Es su parte favorita.',
          pt: 'Sim! Deixamos ela passar cada figura para um bolso de “feito”. É a parte favorita dela.',
          fr: 'Oui ! Elle range chaque image dans une pochette « fini ». C’est son moment préféré.',
          ar: 'نعم! ندعها تنقل كل صورة إلى جيب «تمّ». هذا أحبّ جزء إليها.',
          zh: '有用！我们让她把每张图放进“完成”口袋，这是她最喜欢的环节。',
        },
      },
      {
        author: 'rafael',
        text: {
          pt: 'Com meu sobrinho, fotos de verdade funcionaram melhor do que desenhos.',
          en: 'With my nephew, real photos worked better than drawings.',
          es: 'Con mi sobrino, las fotos reales funcionaron mejor que los dibujos.',
          fr: 'Avec mon neveu, de vraies photos ont mieux marché que des dessins.',
          ar: 'مع ابن أخي، كانت الصور الحقيقية أنفع من الرسومات.',
          zh: '对我侄子来说，真实照片比图画更管用。',
        },
      },
    ],
  },
  {
    author: 'dev',
    topic: 'school',
    ageHours: 5,
    likedBy: ['lucia', 'maya', 'noor', 'wei', 'camille', 'rafael'],
    text: {
      en: 'Ask for the draft IEP a few days before the meeting, so you can read it in peace.',
      es: 'Pide el borrador del IEP unos días antes de la reunión, para leerlo con calma.',
      pt: 'Peça o rascunho do IEP alguns dias antes da reunião, para ler com calma.',
      fr: 'Demandez le projet d’IEP quelques jours avant la réunion, pour le lire au calme.',
      ar: 'اطلب مسودة الخطة التعليمية الفردية قبل الاجتماع بأيام، لتقرأها بهدوء.',
      zh: '开会前几天先要一份个别化教育计划的草稿，这样可以安心读完。',
    },
    comments: [],
  },
  {
    author: 'noor',
    topic: 'wins',
    ageHours: 9,
    likedBy: ['lucia', 'dev', 'maya', 'wei', 'camille'],
    text: {
      ar: 'اليوم طلب ابني الماء بجهاز التواصل لأول مرة في المدرسة. بكيت من الفرح!',
      en: 'Today my son asked for water with his communication device at school for the first time. I cried with joy!',
      es: 'Hoy mi hijo pidió agua con su comunicador por primera vez en la escuela. ¡Lloré de alegría!',
      pt: 'Hoje meu filho pediu água com o comunicador pela primeira vez na escola. Chorei de alegria!',
      fr: 'Aujourd’hui, mon fils a demandé de l’eau avec son outil de communication à l’école, pour la première fois. J’ai pleuré de joie !',
      zh: '今天我儿子第一次在学校用沟通设备要水喝，我高兴得哭了！',
    },
    comments: [],
  },
  {
    author: 'maya',
    topic: 'behavior',
    ageHours: 20,
    likedBy: ['dev', 'wei'],
    text: {
      en: 'The after-school meltdown got much shorter once we stopped asking about her day. Snack, headphones, twenty quiet minutes. Then she comes to us.',
      es: 'La crisis al volver de la escuela se acortó mucho cuando dejamos de preguntarle por su día. Merienda, auriculares y veinte minutos de calma. Luego viene ella.',
      pt: 'A crise depois da escola ficou bem mais curta quando paramos de perguntar sobre o dia dela. Lanche, fones e vinte minutos de silêncio. Depois ela vem até nós.',
      fr: 'La crise d’après l’école a bien raccourci depuis qu’on ne lui demande plus comment s’est passée sa journée. Goûter, casque, vingt minutes de calme. Ensuite, elle vient vers nous.',
      ar: 'قصرت نوبة الانهيار بعد المدرسة كثيرًا حين توقفنا عن سؤالها عن يومها. وجبة خفيفة وسماعات وعشرون دقيقة من الهدوء، ثم تأتي إلينا بنفسها.',
      zh: '不再追问她今天过得怎样之后，放学后的情绪崩溃短了很多。吃点心、戴耳机、安静二十分钟，然后她会自己来找我们。',
    },
    comments: [],
  },
  {
    author: 'wei',
    topic: 'eating',
    ageHours: 30,
    likedBy: ['noor'],
    text: {
      zh: '我女儿只吃白米饭和面条。大家是怎么让孩子愿意尝试新食物的？',
      en: 'My daughter only eats white rice and noodles. How did you help your child try new foods?',
      es: 'Mi hija solo come arroz blanco y fideos. ¿Cómo ayudaron a sus hijos a probar comidas nuevas?',
      pt: 'Minha filha só come arroz branco e macarrão. Como vocês ajudaram seus filhos a provar comidas novas?',
      fr: 'Ma fille ne mange que du riz blanc et des nouilles. Comment avez-vous aidé votre enfant à goûter autre chose ?',
      ar: 'ابنتي لا تأكل إلا الأرز الأبيض والمعكرونة. كيف ساعدتم أطفالكم على تجربة أطعمة جديدة؟',
    },
    comments: [
      {
        author: 'dev',
        text: {
          en: 'Try a tiny piece on a separate plate, with no pressure to eat it. Tell her doctor too, so they can check her growth.',
          es: 'Prueba con un trocito en otro plato, sin presión para comerlo. Cuéntaselo también a su médico para que revise su crecimiento.',
          pt: 'Tente um pedacinho em outro prato, sem pressão para comer. Conte também ao médico dela, para acompanhar o crescimento.',
          fr: 'Essayez un tout petit morceau dans une autre assiette, sans l’obliger à le manger. Parlez-en aussi à son médecin pour suivre sa croissance.',
          ar: 'جرّبي قطعة صغيرة جدًا في طبق منفصل دون ضغط لأكلها. وأخبري طبيبها أيضًا ليتابع نموها.',
          zh: '试试在另一个盘子里放一小块，不要求她吃。也请告诉医生，以便检查她的生长情况。',
        },
      },
    ],
  },
  {
    author: 'camille',
    topic: 'sensory',
    ageHours: 52,
    likedBy: ['maya', 'lucia', 'dev'],
    text: {
      fr: 'Je suis autiste et adulte. Quand je me balance, je ne suis pas en détresse : c’est ma façon de rester calme dans le bruit.',
      en: 'I am an autistic adult. When I rock, I am not in distress: it is how I stay calm in noise.',
      es: 'Soy una persona autista adulta. Cuando me balanceo no estoy angustiada: es mi forma de mantener la calma con ruido.',
      pt: 'Sou uma pessoa autista adulta. Quando me balanço, não estou sofrendo: é assim que fico calma no barulho.',
      ar: 'أنا بالغة من ذوي التوحد. حين أتمايل لا أكون في ضيق، بل هكذا أحافظ على هدوئي وسط الضجيج.',
      zh: '我是一名成年孤独症人士。我摇晃身体时并不难受，这是我在嘈杂中保持平静的方式。',
    },
    comments: [],
  },
  {
    author: 'rafael',
    topic: 'rbt',
    ageHours: 75,
    likedBy: ['dev'],
    text: {
      pt: 'Terminei as 40 horas de treinamento! Estudar dez cartões por dia no ônibus tem ajudado muito.',
      en: 'I finished the 40-hour training! Studying ten cards a day on the bus has helped a lot.',
      es: '¡Terminé las 40 horas de formación! Estudiar diez tarjetas al día en el autobús me ha ayudado mucho.',
      fr: 'J’ai fini les 40 heures de formation ! Réviser dix cartes par jour dans le bus m’aide beaucoup.',
      ar: 'أنهيت تدريب الأربعين ساعة! مراجعة عشر بطاقات يوميًا في الحافلة ساعدتني كثيرًا.',
      zh: '我完成了 40 小时培训！每天在公交车上背十张卡片很有帮助。',
    },
    comments: [],
  },
];
