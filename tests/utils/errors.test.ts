import { errorText, UserError } from '@/utils/errors';

test.each([
  [new Error('Error code 26: file is not a database'), /data file is damaged/],
  [new Error('FOREIGN KEY constraint failed'), /data file is damaged/],
  [new Error('Error code 13: database or disk is full'), /storage is full/],
  [new DOMException('', 'QuotaExceededError'), /storage is full/],
  [new Error('You can’t save the file because there isn’t enough space.'), /storage is full/],
  [new Error('NoModificationAllowedError: Failed to execute'), /another tab/],
  [{ toString: () => '[object HTMLCanvasElement]' }, /^Something unexpected went wrong/],
  [new TypeError('undefined is not a function'), /^Something unexpected went wrong/],
  [new UserError('The file is corrupt.'), /^The file is corrupt\.$/],
])('%s is put into plain words', (error, words) => {
  expect(errorText(error)).toMatch(words);
});
