import { HOUR } from '#core/time.ts';
import { addPhoto } from '#dev/testing/acts.ts';
import { useWorld } from '#dev/testing/world.ts';

const world = useWorld();

test('an upload whose files the sweep has taken is refused, not acknowledged', async () => {
  const ana = await world.member();
  const { put } = world.ctx.photos;
  world.ctx.photos.put = async (name, bytes) => {
    await put(name, bytes);
    await world.advance(2 * HOUR);
  };

  await expect(addPhoto(ana)).rejects.toMatchObject({ code: 'unavailable' });
  expect((await ana.call('GET /me')).photos).toHaveLength(1);
});
