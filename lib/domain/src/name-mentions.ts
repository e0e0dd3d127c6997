import { formerMemberName } from './accounts';
import { folded } from './folding';

const title = /^(dr|dra|prof|mr|mrs|ms)\.? (?=\S+ \S)/;

/**
 * The words by which a text names this person, folded. One word, such as Mark or Rose, could be
 * anyone or anything, so such a name has none.
 */
export function fullNameOf(displayName: string): string | undefined {
  const name = folded(displayName).replace(title, '');
  return /^\p{L}[\p{L}.'’-]*( [\p{L}.'’-]+)+$/u.test(name) ? name : undefined;
}

/** Rewrites each mention of a full name, but not plain words that match it: "at the front desk". */
export function mentionEraser(fullName: string): (text: string) => string {
  const letters = Array.from(fullName, (letter) =>
    letter === ' ' ? '\\s+' : `[${letter}]\\p{M}*`,
  );
  const mention = new RegExp(`(?<![\\p{L}\\p{M}])${letters.join('')}(?![\\p{L}\\p{M}])`, 'giu');
  const endsInPlainWord = /\s\p{Ll}\P{Lu}*$/u;
  return (text) => {
    const apart = text.normalize('NFD');
    const erased = apart.replace(mention, (words) =>
      endsInPlainWord.test(words) ? words : formerMemberName,
    );
    return erased === apart ? text : erased.normalize();
  };
}
