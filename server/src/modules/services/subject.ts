import { foldWords } from '@doorstep/contract/fold';

// What people write whatever they are asking for, in English and French, folded.
const FILLER = new Set(
  `about advice after again all also and any anybody anyone anything are around
  ask back before best borrow but can cheap could day days decent did does
  doing evening few find for friday from get give going good got hand has have
  hello help here hour hours how idea ideas into just know knows lend like
  little local look looking monday more morning near nearby need needed needs
  neighbor neighbors neighbour neighbours new next not off one our out over
  please quick recommend recommendation recommendations recommended reliable
  saturday should some somebody someone something spare suggestions sunday
  thank thanks that the their them there these they this thursday tip tips
  today tomorrow tonight trust trusted tuesday two urgent urgently use want
  wanted was wednesday week weekend what when where which who why will with
  would you your
  adresse aide aider apres aurait auriez aux avec avez besoin bien bon bonjour
  bonne ces cet cette cher cherche chez comment connait connaissez conseil
  conseiller coup dans demain des dimanche emprunter end est faire fiable heure
  jeudi jour jours les lundi main mardi matin merci mercredi mes mon nos notre
  nous par pas peu peut plait pour pourrait pres prete preter quartier que quel
  quelle quelqu qui quoi recherche recommander samedi semaine serieux soir sur
  svp trouver une vendredi voisin voisins vos votre vous`.split(/\s+/),
);

const SHORTEST_WORD = 3;
const STEM_LENGTH = 5;
const MOST_STEMS = 8;

/**
 * What a sentence is about, as beginnings of words: "Any good plumbers?" gives
 * "plumb", which also starts "plumber" and "plumbing".
 */
export function subjectStems(text: string): string[] {
  const stems = foldWords(text)
    .filter(word => word.length >= SHORTEST_WORD && !FILLER.has(word))
    .map(word => word.replace(/(?<=...)s$/, '').slice(0, STEM_LENGTH));
  return [...new Set(stems)].slice(0, MOST_STEMS);
}
