import { SYLLABIC } from './letters';

const VOWEL = 'aeiouyà-æè-ïò-öø-ýāăąēėęěīįōőœūůűơư\\u1ea0-\\u1ef9аеёиоуыэюяіїєαεηιουωάέήίόύώ';
const NUCLEUS = new RegExp(`[${VOWEL}]+|[${SYLLABIC}]`, 'gi');
/** The consonants that open a syllable: a cluster such as "br" or "ch", or else just the last. */
const ONSET = /(?:[bcdfgpt]r|[bcfgp]l|[cgpstw]h|g[nl]|qu|[^'’-])['’]?$/i;
const SILENT_ENDING = /(?:[^aeiouyl]e|[aeiouy]le|[^aeiouycgsxzh]es|[^aeiouytd]ed)\W*$/i;
const COMMON_ENGLISH = /\b(the|you|and|my|your|that|with)\b/gi;

/** English is the one common language of these files whose final vowels are mostly silent. */
export function isEnglish(text: string): boolean {
  return (text.match(COMMON_ENGLISH)?.length ?? 0) > text.length / 150;
}

/** Where each sung syllable of a line starts. It is an estimate, from the vowels. */
export function syllableStarts(line: string, english: boolean): number[] {
  const starts: number[] = [];
  for (const { 0: word, index } of line.matchAll(/\S+/g)) {
    const nuclei = [...word.matchAll(NUCLEUS)];
    if (english && nuclei.length > 1 && SILENT_ENDING.test(word)) nuclei.pop();
    if (nuclei.length > 0 || starts.length === 0) starts.push(index);
    for (let i = 1; i < nuclei.length; i++) {
      const before = nuclei[i - 1]!;
      const consonants = word.slice(before.index + before[0].length, nuclei[i]!.index);
      starts.push(index + nuclei[i]!.index - (ONSET.exec(consonants)?.[0].length ?? 0));
    }
  }
  return starts;
}
