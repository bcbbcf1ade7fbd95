import { memoSchema, parseText, surveyNameSchema } from '../../../src/domain/textSchemas';

test('a length counts code points', () => {
  expect(parseText(surveyNameSchema, '🐝'.repeat(60))).toBe('🐝'.repeat(60));
});

test('over-long text is rejected with the limit and the actual length', () => {
  expect(() => parseText(surveyNameSchema, 'あ'.repeat(61))).toThrow(
    expect.objectContaining({ userMessage: '60文字までにしてください（いまは61文字）' }),
  );
});

test('a survey name of white space only is rejected', () => {
  expect(surveyNameSchema.safeParse(' 　').success).toBe(false);
});

test('a memo keeps its line breaks and full-width characters', () => {
  expect(parseText(memoSchema, '２匹\n 黄色')).toBe('２匹\n 黄色');
});
