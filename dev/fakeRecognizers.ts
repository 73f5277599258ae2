import type { Recognizer, TextBlock } from '@/domain/recognition';

/** Lays each line of the text out in equal boxes, as recognition might have found it. */
export function blocksFor(text: string): TextBlock[] {
  return text
    .split('\n')
    .flatMap((words, line) =>
      words
        .split(' ')
        .map((word, index) => ({ text: word, x: 0.05 + 0.09 * index, y: 0.05 + 0.03 * line, w: 0.08, h: 0.02, line })),
    );
}

export const FIXED_TEXT = 'हमारा विद्यालय सुंदर है\nबच्चे किताब पढ़ते हैं';

export const FAKE_RECOGNIZERS = {
  fixed: { recognize: async () => ({ blocks: blocksFor(FIXED_TEXT), quarterTurns: 0 }) },
  empty: { recognize: async () => ({ blocks: [], quarterTurns: 0 }) },
  error: { recognize: () => Promise.reject(new Error('The model ran out of memory')) },
} satisfies Record<string, Recognizer>;
