// The reader writes tokens in the order of their ink: ि before its consonants, and a reph after them.

const KINDS = {
  reph: /^र्$/,
  rakar: /^्र$/,
  half: /^[क-ह]्$/,
  consonant: /^[क-ह]$/,
  vowel: /^[अ-औॠॲ]$/,
  shortI: /^ि$/,
  sign: /^[\u093e-\u094c\u0962]$/,
  nukta: /^़$/,
  virama: /^्$/,
  mark: /^[\u0901-\u0903]$/,
  other: /^/,
};

export type TokenKind = keyof typeof KINDS;

/**
 * How much of a syllable has been read. A `signed` one can still take a reph, a `voiced` one only a nasal or a visarga,
 * and a `whole` one nothing. The phases that end in I have their ि already.
 */
export type Phase = 'whole' | 'consonant' | 'nukta' | 'rakar' | 'signed' | 'voiced' | 'onlyI' | 'consonantI' | 'nuktaI';

type Moves = Partial<Record<TokenKind, Phase>>;

const whole: Moves = { consonant: 'consonant', half: 'whole', vowel: 'voiced', shortI: 'onlyI', other: 'whole' };
const voiced: Moves = { ...whole, mark: 'whole' };
const signed: Moves = { ...voiced, reph: 'voiced' };
const rakar: Moves = { ...signed, sign: 'signed', virama: 'whole' };
const nukta: Moves = { ...rakar, rakar: 'rakar' };
const nuktaI: Moves = { ...signed, rakar: 'signed', virama: 'onlyI' };

/** The phase that each kind of token leads to. A move that is not listed would be ill-formed. */
export const NEXT_PHASE: Record<Phase, Moves> = {
  whole,
  voiced,
  signed,
  rakar,
  nukta,
  nuktaI,
  consonant: { ...nukta, nukta: 'nukta' },
  consonantI: { ...nuktaI, nukta: 'nuktaI' },
  onlyI: { half: 'onlyI', consonant: 'consonantI' },
};

export function kindOf(token: string): TokenKind {
  return (Object.keys(KINDS) as TokenKind[]).find((kind) => KINDS[kind].test(token)) ?? 'other';
}

// Stands in for a reph, which as text looks like any other र with a virama.
const REPH = '\ue000';
const SYLLABLE = /(ि?)((?:[क-ह]़?्)*[क-ह]़?)([\u093e\u0940-\u094c\u0962]?)(\ue000?)/g;

export function spell(tokens: string[]): string {
  return tokens
    .map((token) => (token === 'र्' ? REPH : token))
    .join('')
    .replace(SYLLABLE, '$4$2$1$3')
    .replaceAll(REPH, 'र्')
    .normalize('NFC');
}
