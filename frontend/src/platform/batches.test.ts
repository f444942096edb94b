import { createBatches } from './batches';

test('items that come together, or during a batch, share the next one', async () => {
  const batches = [];
  let later;
  const add = createBatches(async (items) => {
    batches.push(items);
    later ??= Promise.all([add('c'), add('d')]);
  });
  await Promise.all([add('a'), add('b')]);
  await later;
  expect(batches).toEqual([
    ['a', 'b'],
    ['c', 'd'],
  ]);
});

test('a failed batch fails its own items alone', async () => {
  const add = createBatches(async ([item]) => (item === 'bad' ? Promise.reject(new Error('Disk full')) : undefined));
  await expect(add('bad')).rejects.toThrow('Disk full');
  await expect(add('good')).resolves.toBeUndefined();
});
