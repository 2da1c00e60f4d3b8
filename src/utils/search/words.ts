/** Words that people add to a name or leave out of it without meaning another beach. */
export const BEACH_WORDS =
  'beach beaches playa playas platja platges strand plage bay bucht badia bahia'.split(' ');
export const ARTICLES =
  'd de del dels des el els en es l la las les los n na s sa ses the of in at am bei von'.split(' ');
/** These tell beaches apart (Cala Petita, Platja Petita), yet people also add or translate them freely. */
export const PLACE_WORDS = ['cala', 'calo', 'cove', 'port', 'porto', 'hafen', 'mallorca', 'majorca'];

/** Lower case without accents, a space for any other mark, one word each for harbour and saint. Line breaks stay. */
export function fold(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f·]/g, '')
    .replace(/[^a-z0-9\n]+/g, ' ')
    .replace(/\bpue(r|rt|rto)?\b/g, 'port')
    .replace(/\bst (?=[a-z])/g, 'sant ');
}

/** Whether `word` begins with `typed`, give or take one wrong, extra, missing or swapped letter. */
export function beginsWithinOneTypo(word: string, typed: string): boolean {
  let at = 0;
  while (at < typed.length && typed[at] === word[at]) at++;
  const rest = typed.slice(at + 1);
  return (
    word.startsWith(rest, at + 1) ||
    word.startsWith(rest, at) ||
    word.startsWith(typed.slice(at), at + 1) ||
    (word[at] === typed[at + 1] && word[at + 1] === typed[at] && word.startsWith(rest.slice(1), at + 2))
  );
}
