import { SMALL_PETS } from '../species.js';

/** Signs of illness that cannot wait. See dangerSigns.js. */
export const ILLNESSES = [
  {
    topic: 'gut-stasis',
    only: SMALL_PETS,
    when: `STOPPED EAT/POO, STOPPED been/had/done/any/really/want*/even ... EAT/POO,
      refus* ... food/hay/treats, off his/her/its/their food/hay, eating less, stasis, hunched,
      grinding ... teeth + loud*/pain/WEAK, few/fewer/tiny/small/smaller POO, POO ... tiny/smaller,
      NOT interest* in food/hay, ignor* ... food/hay/greens/breakfast, nothing in ... LITTER_BOX,
      BELLY ~ hard/bloated/SWOLLEN/tight, food/hay/pellets/greens ... untouched,
      NOT take/taking/want/touch, pressing ... BELLY`,
  },
  {
    topic: 'bloat',
    except: ['cat', 'bird', ...SMALL_PETS],
    when: `bloat, gdv, BELLY ~ twisted/torsion/flipped, BELLY ~ distended/drum/SWOLLEN/bloated,
      BELLY ~ hard/tight/huge/rock/big/bigger/round/firm/solid
        + pacing/restless/DROOLING/retch*/pain*/CRYING/panting/SUDDENLY/VOMIT,
      bloated + pacing/restless/DROOLING/retch*/panting/hard/CRYING, dry heav*,
      unproductive retch*/VOMIT, retch*/heaving/gagging/VOMIT ... nothing,
      retch*/heaving + cant/NOT bring*/com*, trying/tries to VOMIT, trying/tries to be sick,
      retch*/heaving + pacing/restless/DROOLING/RELENTLESS`,
  },
  {
    topic: 'blocked-bladder',
    when: `CANNOT PEE, CANNOT to/seem/even/really/go ... PEE,
      hasnt/havent/no/not/didnt PEE + since/hours/hrs/h/day/days/today/all/yesterday,
      hasnt/havent/not been/had/done/passed/passing ... PEE, LITTER_BOX ~ RELENTLESS,
      STRAINING/trying/tries/tried ~ PEE + nothing/drop*/dribble*/little/cant/CRYING,
      strain* ~ PEE/LITTER_BOX, CRYING/scream* when/while/trying ... PEE,
      blocked ~ bladder/urethra/urinary/male,
      LITTER_BOX/STRAINING + nothing/nothings ... com*/came/out/happens/there,
      STRAINING + nothing/nothings,
      LITTER_BOX/PEE + only/just/barely/tiny/few ... drop/drops/dribble*/spots/trickle,
      keeps going/running ... LITTER_BOX, in and out of ... LITTER_BOX,
      CRYING/scream* in ... LITTER_BOX, LITTER_BOX ... dry + since/day/days/CRYING/STRAINING,
      bladder ~ hard/full, he/hes/cat is/be/getting blocked, hes blocked`,
  },
  {
    topic: 'other',
    only: SMALL_PETS,
    when: 'DIARRHOEA, wet tail, head ~ tilt*/twisted, WEAK, flystrike, fly strike',
  },
  {
    topic: 'other',
    only: ['cat', ...SMALL_PETS],
    when: `mouth ~ open + BREATHE/panting, mouth breathing, BREATHE ... mouth,
      panting + WEAK/hiding/resting/DROOLING/still/dog,
      STOPPED ... EAT + 2/3/4/5/two/three/four/five/several days`,
  },
  {
    topic: 'other', // Breathing and circulation
    when: `CANNOT BREATHE, CANNOT to/catch/get/seem/even ... BREATHE, gasp*, breathless,
      short of breath,
      BREATHE ~ labored/laboured/shallow/rapid*/noisy/gurgl*/crackl*/raspy/effort/heaving/irregular,
      breathing ... fast/hard/heavy/heavily/weird/funny/strange*/slow*, fast/heavy breathing,
      asthma attack, wheez* + BADLY/SUDDENLY/WEAK/neck,
      GUMS ~ pale/white/blue/bluish/grey/gray/purple/yellow/dark, GUMS ... brick red,
      turning/going/gone/turned blue/purple/yellow, turning grey/gray + BREATHE/inhaled/cough*/gag*,
      jaundice*, heart attack, in shock, hypotherm*, frostbit*,
      cold to the/touch + WEAK/limp/floppy/UNSTEADY,
      ice/freezing/very cold + WEAK/limp/floppy/stiff, through the ice,
      fever/temp/temperature/hot ... 104*/105*/106*/107*/40*/41*/42*`,
  },
  {
    topic: 'other', // Collapse and nerves
    when: `collapsed, collapses, collapsing, unconscious, unresponsive, passed/passing/blacked out,
      faint/fainted/fainting + SUDDENLY/walk*/just/fell, fainted, keeled, coma,
      NOT/barely wake/waking, cant wake/rouse, NOT/barely responsive/conscious/reacting,
      NOT/barely respond/responding + WEAK/lying/laying/floor/down/fell/side/staring/SHAKING/limp,
      went/gone/is/hes/shes/and/all/completely/totally/found limp/floppy, limp/floppy and, paraly*,
      CANNOT stand/walk/move, cant/cannot/unable/couldnt to/get/even/seem ... stand/walk/move/up,
      wont/not stand/standing/get/getting up,
      CANNOT/NOT use/using/move/moving/feel/lift/hold ... legs/head,
      dragging ... legs/hind*/himself/herself/itself, legs ~ gave/given/giving out/way,
      legs ... NOT/stopped work*, lost ... use/control of, a stroke, head pressing,
      pressing ... head ... wall, head ~ tilt* + UNSTEADY/SUDDENLY/circl*/rolling/EYE,
      EYE ~ flicking/darting/flickering, UNSTEADY ~ SUDDENLY, acting/seems/walking/looks ... drunk,
      walking in circles, found ... not/barely moving, lying/laying ... not/barely/wont moving/move,
      is/hes/shes dying, going to die, think ... dead,
      diabetic/insulin + WEAK/UNSTEADY/SHAKING/VOMIT/confused`,
  },
  {
    topic: 'other', // Eyes
    when: `EYE
        ~ popped/popping/bulg*/protrud*/socket/punctur*/pierced/ruptur*/blood/thorn/splinter/glass/stabbed/poked,
      EYE ~ CHEMICAL, scratched/clawed/cut/hit/injured/stuck ... EYE,
      EYE got/was/is scratched/cut/clawed, EYE injury/wound, blind ~ SUDDENLY/overnight,
      CANNOT see + SUDDENLY, bumping into + SUDDENLY/morning/today,
      pupil* ~ bigger/different/uneven,
      EYE + cloudy/red/shut/closed + pain*/CRYING/SUDDENLY/SWOLLEN/fight/swipe*/scratch`,
  },
  {
    topic: 'other', // Birth
    when: `labor/labour/contractions/whelping/birth/pregnant/delivering
        + hour/hours/hrs/stuck/STRAINING/WEAK/blood/exhausted,
      had/delivered ... pups/puppies/kittens + more/another/inside + hour/hours/hrs/STRAINING,
      puppy/pup/kitten/baby ... stuck ... halfway/half/canal/out,
      in labor/labour + half/mins/minutes/nothing/no,
      green/black/foul discharge/stuff/fluid/goo + pregnant/labor/labour/birth,
      nursing + SHAKING/stiff/UNSTEADY, newborn* + cold/limp/WEAK/gasping, pyometra, prolaps*,
      pus/discharge + vulva/vagina/unspayed/intact/season + WEAK/VOMIT/drinking/fever`,
  },
  {
    topic: 'other', // Swallowed objects, bites and pain
    when: `ate/eaten/gulped/gobbled/ingested/scoffed/wolfed ... OBJECT, swallowed,
      saw/watched ... swallow/eat ... OBJECT/POISON, OBJECT + TRACES + VOMIT/think/chewing/playing,
      string/thread/ribbon/yarn/something/tissue/intestine*/guts
        ... hanging/sticking/coming/poking out/from, string/thread ... tongue,
      hook/fishhook/arrow/quills/stick/nail/glass ... stuck/embedded/lodged/through,
      hook/fishhook/quills in, VENOMOUS ~ bit/bite/bitten/struck/stung/fang*, snakebite,
      attacked/mauled/bitten/grabbed/shaken/savaged by, mauled,
      PREDATOR attacked/grabbed/shook/bit/got my/our, dog/coyote/fox attack,
      fight + wound*/blood/punctur*/torn/hole*/ripped, cough* ... foam*/froth*,
      puncture wound*/mark*, bite wound*, maggot*, agony,
      scream*/shriek* + pain/touch*/SUDDENLY/LIMB,
      severe/extreme/terrible/excruciating/intense pain, so much pain, lot/lots of pain,
      crying/howling/yelping in pain, VOMIT/DIARRHOEA ~ RELENTLESS,
      cant keep ... water/anything down, parvo + VOMIT/DIARRHOEA/WEAK`,
  },
];
