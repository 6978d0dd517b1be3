import type { Language } from '@steadykin/domain';
import type { Lexicon } from './phrase-matching';

export type AnswerConcept =
  | 'yes'
  | 'no'
  | 'negation'
  | 'contrast'
  | 'unsure'
  | 'okay'
  | 'safe'
  | 'danger'
  | 'ready'
  | 'pain'
  | 'better'
  | 'same'
  | 'worse'
  | 'more'
  | 'finish'
  | 'repeat'
  | 'filler';

export const ANSWER_LEXICONS: Record<Language, Lexicon<AnswerConcept>> = {
  en: {
    yes: 'yes,yeah,yep,yup,i think so',
    no: "no,nope,nah,not really,i don't think so",
    negation: "not,isn't,aren't,don't,doesn't,didn't,hasn't,never,nothing,can't,no longer,ain't",
    contrast: 'but,except,although,though',
    unsure: "maybe,not sure,don't know,can't tell,possibly,might,could be,i guess,kind of,sort of",
    okay: "ok,okay,fine,alright,all right,good,no one is hurt,no one's hurt,nobody is hurt,nobody's hurt,no bleeding,no blood,no danger",
    safe: 'safe',
    danger:
      'unsafe,in danger,emergency,ambulance,bleeding,blood,unconscious,knife,no one is safe,nobody is safe',
    ready: 'ready,done,go on,go ahead,next,continue,checked',
    pain: 'pain,hurt*,sick,fever,ache*,ear,ears,tooth,teeth,tummy,stomach,constipated',
    better:
      'better,calm,calmer,calming,calmed,quieter,settling,settled,helped,helping,working,worked,easing',
    same: 'same,still,no change,no better,no different,nothing changed,not yet',
    worse: 'worse,louder,escalating,harder',
    more: 'more,another,next,keep going,something else',
    finish: "finish,goodbye,bye,that's all,hang up,end the call,we're done,thank you,thanks",
    repeat: 'repeat,say that again,say it again,what did you say,pardon',
    filler:
      "i,i'm,am,we,we're,are,he,he's,she,she's,it,it's,is,that,the,a,bit,little,lot,much,now,all,everyone,everybody,getting,down,in,think,please,help",
  },
  es: {
    yes: 'sí,claro,creo que sí',
    no: 'no,creo que no',
    negation: 'no,nunca,nada,tampoco,nadie,sin',
    contrast: 'pero,aunque,excepto',
    unsure: 'quizá*,tal vez,no sé,no lo sé,puede ser,no estoy segur*,más o menos,a lo mejor',
    okay: 'bien,vale,ok,nadie está herido',
    safe: 'a salvo,seguros,seguras',
    danger: 'peligro,emergencia,ambulancia,sangr*,inconsciente,cuchillo',
    ready: 'listo,lista,ya,sigue,adelante,siguiente',
    pain: 'dolor,duele*,enferm*,fiebre,oído*,muela,barriga',
    better: 'mejor*,calm*,tranquil*,funcion*,ayud*',
    same: 'igual,sigue,todavía,sin cambios',
    worse: 'peor,empeor*,más fuerte',
    more: 'otro,otra,más,siguiente',
    finish: 'termin*,adiós,gracias,colgar,eso es todo',
    repeat: 'repite,repetir,repítelo,qué dijiste',
    filler: 'yo,estoy,estamos,está,están,es,un,poco,mucho,ahora,todos,todo,creo,que,por favor',
  },
  pt: {
    yes: 'sim,claro,acho que sim,estamos,estão',
    no: 'não,acho que não',
    negation: 'não,nunca,nada,ninguém,sem',
    contrast: 'mas,porém,exceto,só que',
    unsure: 'talvez,não sei,pode ser,não tenho certeza,mais ou menos',
    okay: 'bem,ok,tudo certo,ninguém se machucou',
    safe: 'segurança,seguros,seguras,a salvo',
    danger: 'perigo,emergência,ambulância,sangue,sangrando,desacordad*,faca',
    ready: 'pronto,pronta,pode continuar,continuar,próximo,feito',
    pain: 'dor,dói,doendo,doente,febre,ouvido,dente,barriga',
    better: 'melhor*,calm*,acalm*,tranquil*,funcion*,ajud*',
    same: 'igual,mesma,mesmo,ainda,continua',
    worse: 'pior*,mais alto,mais forte',
    more: 'outro,outra,mais,próximo',
    finish: 'encerrar,termin*,tchau,obrigad*,desligar,é só isso',
    repeat: 'repete,repita,repetir,o que você disse',
    filler: 'eu,estou,ele,ela,está,em,um,pouco,muito,agora,todos,tudo,acho,que,por favor',
  },
  fr: {
    yes: 'oui,ouais,je crois que oui',
    no: 'non,pas vraiment,je ne crois pas,je ne pense pas',
    negation: 'pas,ne,n,jamais,rien,sans',
    contrast: 'mais,sauf,pourtant',
    unsure: 'peut-être,je ne sais pas,je sais pas,pas sûr*,possible',
    okay: "ça va,bien,d'accord,ok,personne n'est blessé",
    safe: 'sécurité',
    danger: 'danger,urgence,ambulance,saigne*,sang,inconscient*,couteau',
    ready: 'prêt,prête,continu*,allez-y,suivant*,fait',
    pain: 'mal,douleur*,malade,fièvre,oreille*,dent,dents,ventre',
    better: 'mieux,calm*,apais*,marche,aide',
    same: 'pareil,toujours,même chose,aucun changement',
    worse: 'pire,empir*,plus fort',
    more: 'autre,encore,suivant*,continu*',
    finish: "termin*,au revoir,merci,raccroch*,c'est tout",
    repeat: 'répét*,pardon,redire',
    filler:
      "je,suis,nous,sommes,on,il,elle,est,c'est,ça,en,un,peu,beaucoup,maintenant,tout le monde",
  },
  ar: {
    yes: 'نعم,أجل,أيوه,ايوا,إي',
    no: 'لا,كلا,لأ,لا أظن,لا أعتقد',
    negation: 'ليس,لسنا,ليست,ليسوا,لست,غير,مش,مو,لم,ما,لا',
    contrast: 'لكن*,بس,إلا',
    unsure: 'ربما,يمكن,ممكن,لا أعرف,لا أدري,لست متأكد*',
    okay: 'بخير,تمام,حسنا,لم يصب أحد',
    safe: 'أمان,آمن*',
    danger: 'خطر,طوارئ,إسعاف,ينزف,تنزف,نزيف,دم,سكين',
    ready: 'جاهز*,مستعد*,تابع,أكمل,التالي',
    pain: 'ألم,يتألم,تتألم,يؤلم*,وجع,مريض*,حرارة,حمى',
    better: 'أفضل,أحسن,تحسن,يتحسن,هدأ*,يهدأ,تهدأ,أهدأ',
    same: 'نفس,كما هو,ما زال*,لا يزال,لا تغيير,لم يتغير',
    worse: 'أسوأ,يسوء,ازداد,يزداد',
    more: 'أخرى,آخر,مزيد,التالي',
    finish: 'إنهاء,انتهينا,شكرا,مع السلامة,يكفي',
    repeat: 'أعد,كرر,ماذا قلت',
    filler: 'أنا,نحن,هو,هي,جميع,كلنا,وضع,قليلا,كثيرا,الآن',
  },
  zh: {
    yes: '是,对,嗯,有',
    no: '不,不是,没有,没',
    negation: '不,没,没有,不是',
    contrast: '但,但是,可是,不过,就是',
    unsure: '可能,也许,不知道,不确定,不清楚,好像',
    okay: '没事,好,还好,可以,没人受伤,没有人受伤',
    safe: '安全',
    danger: '危险,急救,救护车,流血,出血,昏迷,拿刀',
    ready: '准备好,好了,继续,下一步',
    pain: '疼,痛,不舒服,发烧,生病',
    better: '好些,好一些,好点,好一点,好多了,好转,平静,安静,有用,好了',
    same: '一样,还是,还在,没变,没有变',
    worse: '更糟,更严重,更厉害,更凶,更大声',
    more: '再来,下一步,继续,别的',
    finish: '结束,再见,谢谢,挂了,就这样',
    repeat: '再说一遍,重复,你说什么',
    filler: '我,我们,他,她,大家,都,很,现在,了,的,吧',
  },
};
