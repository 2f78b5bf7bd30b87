import { expect, it } from 'vitest';
import { getTextStyle } from './typography';

it.each(['Nicolò D’Angelo', 'Ștefan Popescu', 'Олена Коваль', 'Nguyễn Văn An', '3 · 2 – €'])(
  'uses the bundled font for %s',
  (text) => {
    expect(getTextStyle('body', text).fontFamily).toBe('Inter_400Regular');
  },
);

it.each(['王小明', 'محمد علي', 'Signature of ਸਿੰਘ'])('uses the system font for %s', (text) => {
  expect(getTextStyle('body', text).fontFamily).toBe('System');
});

it('keeps the size and the weight of a variant in the system font', () => {
  expect(getTextStyle('title', '王小明')).toMatchObject({ fontSize: 32, fontWeight: '700' });
});
