import type { Language } from '@steadykin/domain';
import type { ClassifierInput } from '@steadykin/text-classifier';
import { findPhrases, type Lexicon } from './phrase-matching';

type Cue =
  | 'home'
  | 'public'
  | 'vehicle'
  | 'distress'
  | 'strike'
  | 'ownBody'
  | 'otherPerson'
  | 'withdrawal'
  | 'refusal'
  | 'routine'
  | 'exhaustion';

/** Cues generalize the examples to places and verbs that they lack, and across languages. */
const CUE_LEXICONS: Record<Language, Lexicon<Cue>> = {
  en: {
    home: 'bedroom,home,house,kitchen,living room,lounge,hallway,hall,apartment,flat,upstairs,downstairs,couch,sofa,carpet,rug,his room,her room,playroom,basement,dining room,neighbor*,neighbour*,wifi,internet,tv,ipad,tablet,vacuum,blender,doorbell',
    public:
      "store,shop,shops,shopping,supermarket,grocery,groceries,mall,target,walmart,costco,ikea,aldi,tesco,aisle,checkout,register,cart,trolley,restaurant,cafe,diner,mcdonald*,food court,park,playground,zoo,museum,aquarium,library,church,mosque,temple,airport,station,platform,bus,train,subway,plane,party,wedding,cinema,movies,movie theater,theater,pool,beach,fair,stadium,waiting room,pharmacy,bank,post office,barber*,sidewalk,pavement,street,parking lot,car park,public,crowd*,strangers,people,onlookers,security,manager,cashier,everyone is staring,everyone's staring,everyone is looking,everyone's looking,everyone is watching,everybody,filming,judging,queue,in line,the line,staff,employee*,customers,shoppers,passengers,waiter,waitress,lobby,hotel,market,clinic,dentist*,festival,concert,parade,arcade,bowling,gym,other parents,embarrass*,in front of,staring at us,looking at us,watching us,starbucks,kroger,home depot",
    vehicle:
      'car,van,minivan,truck,suv,taxi,uber,driv*,highway,freeway,motorway,interstate,traffic,red light,seat belt,seatbelt,back seat,backseat,my seat,booster,buckle*,unbuckl*,harness,straps,pull over,pulled over,hard shoulder,the wheel,road trip,on the road,lane,exit,mirror,windshield,in the back,gas station,detour,route,hazards,dashboard,steering,miles,his seat,her seat,door handle,roadwork*,on the way,on our way,passenger seat',
    distress:
      'meltdown,melting,scream*,shriek*,screech*,wail*,howl*,sob*,cry*,yell*,thrash*,flail*,hysterical,inconsolable,losing it,lost it,freak*,tantrum,explod*,trash*,throwing,slamming,on the ground,bawl*,roar*,holler*,shout*,raging,rage,ballistic,berserk,flipping out,out of control,lost control,fell apart,in tears,stomp*,flinging,wreck*,destroy*,breaking things,overload*',
    strike:
      'hit,hits,hitting,poking,pokes,beat*,ramming,lung*,tackl*,elbow*,charging,fist*,nails,going after,came at,coming at,punch*,kick*,bit me,bit his,bit her,bite*,biting,scratch*,slap*,smack*,pinch*,claw*,headbutt*,head butt*,bang*,bash*,smash*,pound*,whack*,thump*,shov*,push*,pull*,yank*,rip*,dig*,pick*,gouging,gnaw*,chew*,hurt*,attack*,swing*,lash*,spit*,aggressi*,violent',
    ownBody:
      'himself,herself,themselves,themself,his own,her own,their own,self harm*,self injur*,his head,her head,their head,his face,her face,his forehead,her forehead,his skin,her skin,his wrist*,her wrist*,his arm*,her arm*,his hand,her hand,his thigh*,her thigh*,his cheek*,her cheek*,his chin,her chin,his lip,her lip,his hair,her hair,head bang*,headbang*,eyelashes,scabs,his ears,her ears,his eyes,her eyes,his leg*,her leg*,his finger*,her finger*,his hands,her hands,his chest,her chest,his stomach,her stomach,his belly,her belly,his neck,her neck,his jaw,her jaw,his temple*,her temple*,his knuckles,her knuckles,his forearm*,her forearm*',
    otherPerson:
      'me,us,my hair,my arm*,my face,my leg*,my neck,my glasses,my shin*,brother*,sister*,sibling*,twin,toddler,teacher,therapist,friend,baby,cousin,dad,father,mom,mum,mother,grandm*,grandp*,husband,wife,partner,dog,cat,sitter,babysitter,other kid*,another kid,another child,anyone,everyone',
    withdrawal:
      "shut down,shutdown,shutting down,silent,quiet,mute,frozen,froze,freez*,blank*,curled,curling,hiding,hid,zoned,checked out,withdr*,limp,statue,motionless,vacant,glazed,unreachable,not talking,stopped talking,not speaking,stopped speaking,not responding,stopped responding,not answering,not moving,won't talk,won't speak,won't respond,won't answer,won't move,won't look,can't speak,can't talk,a word,staring at the,staring into,staring at nothing,stares,gone still,totally still,spaced,zombie,slumped,nonverbal,switched off,closed off,clammed,retreat*,not saying,hasn't spoken,hasn't said,any words,no words,a sound,barely,won't communicate,won't react,won't acknowledge,won't interact,unresponsive,in a ball,closet,wardrobe",
    refusal:
      "refus*,won't,will not,doesn't want,saying no,says no,fighting,stalling,resist*,battle,standoff,budge,can't get him,can't get her,dug in",
    routine:
      'bed,bedtime,sleep,asleep,awake,pajamas,pyjamas,pjs,teeth,toothbrush,bath,shower,dressed,shoes,socks,coat,clothes,uniform,school,homework,medicine,eat,toilet,potty,lights out,midnight,late,lie down,getting up,turn off',
    exhaustion:
      "i can't do this,i can't take,i can't cope,i can't keep,i can't stop crying,i can't handle,i can't anymore,anymore,any more,i'm done,i am done,i'm so,i am so,i feel,i just need,i need a,i yelled,i screamed,i shouted,i snapped,i lost,i hate,i haven't,i'm shaking,i'm crying,i'm losing,i'm about to,i'm going to,i'm hiding,i'm failing,i'm a,myself,exhausted,drained,burned out,burnt out,nothing left,my limit,my rope,my tether,my wits,my patience,my temper,breaking point,falling apart,a break,alone,no help,failure,guilt*,ashamed,i'm overwhelmed,i'm tired,i'm stressed,i'm scared,i'm angry,i'm just,i'm completely,i'm at my,i'm at the end,i'm sitting,i'm having,i just want,i've had it,i have nothing,much longer,on empty,worn out,hopeless,panic attack,broke down,breaking down,my cool",
  },
  es: {
    home: 'casa,cocina,sala,salón,pasillo,cuarto,habitación,sofá,departamento,vecin*,tele,tablet*',
    public:
      'tienda,súper*,mercado,centro comercial,restaurante,parque,plaza,calle,iglesia,aeropuerto,metro,autobús,fiesta,cine,farmacia,sala de espera,gente,público,fila,nos miran',
    vehicle:
      'coche,carro,auto,camioneta,taxi,manej*,conduc*,autopista,carretera,tráfico,cinturón,asiento,semáforo',
    distress: 'crisis,grit*,llor*,chill*,berrinche,rabieta,desbord*,suelo,piso,tirando',
    strike:
      'peg*,golpe*,muerd*,mord*,pate*,patada*,arañ*,rasguñ*,pellizc*,jal*,arranc*,empuj*,atac*,agresiv*,cabezazo*,lastim*',
    ownBody:
      'se pega,se golpea,se muerde,se araña,se rasca,se arranca,se lastima,se hace daño,sí mism*,la cabeza,autolesi*,golpeándose,mordiéndose,pegándose',
    otherPerson: 'me,nos,herman*,bebé,papá,mamá,abuel*,perro,otro niño',
    withdrawal:
      'bloque*,callad*,inmóvil,paraliz*,escond*,acurruc*,no habla,no responde,no contesta,no se mueve,mirada perdida,dejó de hablar,debajo',
    refusal: 'se niega,no quiere,se resiste,dice que no,no hay manera',
    routine:
      'dormir*,cama,acostar*,pijama,dientes,bañ*,vestir*,zapatos,escuela,colegio,tarea,comer',
    exhaustion:
      'no puedo más,no aguanto,agotad*,hart*,mi límite,al límite,me siento,le grité,paciencia,necesito,estoy temblando,estoy llorando,mala madre,mal padre',
  },
  pt: {
    home: 'casa,cozinha,sala,corredor,quarto,sofá,apartamento,vizinh*,tv,tablet',
    public:
      'loja,mercado,supermercado,shopping,restaurante,parqu*,praça,rua,igreja,aeroporto,metrô,ônibus,festa,cinema,farmácia,sala de espera,pessoas,público,fila,todo mundo',
    vehicle:
      'carro,táxi,uber,dirig*,estrada,rodovia,trânsito,cinto,cadeirinha,banco de trás,acostamento,volante',
    distress: 'crise,grit*,chor*,berr*,surt*,chão,jogando',
    strike:
      'bat*,soc*,mord*,chut*,arranh*,belisc*,pux*,arranc*,empurr*,atac*,agress*,tapa*,machuc*',
    ownBody: 'se bate*,se mord*,se arranh*,se machuc*,si mesm*,própri*,a cabeça,autoles*',
    otherPerson: 'me,mim,irmã*,bebê,pai,mãe,avó,cachorro,outra criança',
    withdrawal:
      'trav*,calad*,imóvel,paralis*,escond*,encolhid*,não fala,não responde,não se mexe,olhar vazio,parou de falar,embaixo,debaixo,desligou',
    refusal: 'recusa*,não quer,resist*,diz não,de jeito nenhum',
    routine: 'dormir,cama,deitar,pijama,dentes,banho,vestir,roupa,sapato*,escola,lição,comer',
    exhaustion:
      'não aguento,não consigo mais,exaust*,esgotad*,meu limite,no limite,me sinto,gritei,paciência,preciso,estou tremendo,estou chorando,péssima mãe,péssimo pai',
  },
  fr: {
    home: 'maison,chez nous,cuisine,salon,couloir,chambre,canapé,appartement,voisin*,télé,tablette',
    public:
      'magasin,supermarché,courses,centre commercial,restaurant,parc,rue,église,aéroport,métro,bus,gare,fête,cinéma,pharmacie,attente,gens,public,caisse,tout le monde',
    vehicle: 'voiture,taxi,condui*,autoroute,route,bouchon*,ceinture,siège,volant,arrière,me garer',
    distress: 'crise,hurl*,cri,crie*,pleur*,sanglot*,par terre,au sol,jette',
    strike:
      'frapp*,tap*,mord*,cogn*,griff*,pinc*,coup,coups,tire,arrach*,pouss*,attaqu*,agressi*,gifl*',
    ownBody:
      "se frappe,se tape,se mord,se cogne,se griffe,s'arrache,se gifle,se fait mal,se blesse,lui-même,elle-même,la tête,automutil*",
    otherPerson: 'me,m,moi,frère,sœur,bébé,père,mère,mamie,chien,autre enfant',
    withdrawal:
      'figé*,muet*,mutique,immobile,silencieu*,cach*,recroquevill*,repli*,ne parle plus,ne répond,ne bouge,regard vide,sous la,en boule',
    refusal: 'refus*,ne veut pas,veut pas,résiste,dit non,impossible',
    routine: 'dormir,lit,coucher,pyjama,dents,bain,douche,habiller,chaussures,école,devoirs,manger',
    exhaustion:
      "peux plus,à bout,épuisé*,craqu*,je me sens,j'ai crié,patience,besoin,je tremble,je pleure,mauvaise mère,mauvais père",
  },
  ar: {
    home: 'بيت,منزل,مطبخ,صالة,غرف*,شقة,جيران,تلفاز,أريكة',
    public:
      'متجر,سوق,سوبرماركت,مول,مركز,مطعم,حديقة,شارع,مسجد,مطار,حافلة,حفل*,صيدلية,انتظار,ناس,مكان عام,طابور,جميع',
    vehicle: 'سيارة,أقود,قيادة,أسوق,طريق,زحام,حزام,مقعد*,إشارة',
    distress: 'انهيار,نوبة,يصرخ,تصرخ,صراخ,يبكي,تبكي,بكاء,أرض,يرمي,ترمي',
    strike:
      'يضرب*,تضرب*,ضرب*,يعض*,تعض*,عض*,يركل*,تركل*,يخدش*,تخدش*,يشد,تشد,يهاجم*,تهاجم*,يلطم,تلطم,يخبط,يؤذي,تؤذي,عدواني*',
    ownBody: 'نفسه,نفسها,رأسه,رأسها,وجهه,وجهها,يده,يدها,جلده,جلدها,شعره,شعرها',
    otherPerson:
      'أخاه*,أخته*,أخيه*,رضيع,والده*,جدته*,شعري,ذراعي,يضربني,تضربني,يعضني,تعضني,يركلني,طفلا',
    withdrawal:
      'صامت*,متجمد*,تجمد*,مختبئ*,اختبأ*,منغلق*,انغلق*,لا يتكلم,لا تتكلم,لا يرد,لا ترد,لا يتحرك,لا تتحرك,يحدق,تحدق,تحت',
    refusal: 'يرفض,ترفض,رفض,لا يريد,لا تريد,يقاوم,تقاوم',
    routine: 'نوم,ينام,تنام,سرير*,أسنان*,استحمام,ملابس*,حذا*,مدرسة,واجب*,أكل',
    exhaustion:
      'لم أعد,لا أستطيع,لا أحتمل,مرهق*,منهك*,تعبت,أشعر,صرخت,صبري,أعصابي,أحتاج,أبكي,أرتجف,طاقتي',
  },
  zh: {
    home: '家,厨房,客厅,房间,沙发,邻居,电视,平板',
    public:
      '超市,商场,商店,餐厅,饭店,公园,游乐场,街,机场,地铁,公交,医院,聚会,电影院,外面,公共,排队,路人,大家都,围观',
    vehicle: '车上,车里,开车,高速,堵车,安全带,座椅,后座,停车,红灯',
    distress: '崩溃,尖叫,哭,大叫,大喊,打滚,地上,扔,失控',
    strike: '打,咬,踢,抓,掐,撞,扯,揪,推,扇,攻击,捶',
    ownBody: '自己,撞头,撞墙,自伤,自残',
    otherPerson: '打我,咬我,踢我,抓我,打人,咬人,弟弟,妹妹,哥哥,姐姐,奶奶,爸爸,小朋友,别人',
    withdrawal: '不说话,不回应,没反应,不理,一动不动,僵,发呆,躲,缩,封闭,沉默,不出声',
    refusal: '不肯,拒绝,不愿,不想,不要,就是不',
    routine: '睡,上床,刷牙,洗澡,穿,上学,作业,吃饭,出门',
    exhaustion: '受不了,撑不,我好累,太累,极限,我觉得,我吼,耐心,我需要,我快,我在哭,我崩溃',
  },
};

export function createSituationInput(text: string, language: Language): ClassifierInput {
  const cues = [...new Set(findPhrases(CUE_LEXICONS[language], text).map(match => match.concept))];
  // A pair tells "hits himself" from "hits his sister"; each cue alone is ambiguous.
  const pairs = cues.flatMap(first =>
    cues.filter(cue => cue > first).map(cue => `${first}+${cue}`)
  );
  // A text yields about a hundred character n-grams, which would outweigh a single tag.
  const weightedCues = cues.flatMap(cue => [`${cue}:1`, `${cue}:2`, `${cue}:3`, `${cue}:4`]);
  return { text, tags: [...weightedCues, ...pairs] };
}
