import { buildRelease } from '@test/fakes/lookupSources';
import { NO_ABORT, startProviderServer, TEST_IDENTITY } from '@test/fakes/providerServer';

import { createCoverArtArchiveSource } from './coverArtArchiveSource';

const RELEASE_PATH = '/release/edition/front-500';
const GROUP_PATH = '/release-group/work/front-500';

/** `redirects` maps a path of the archive to a file, of which only `/file.jpg` exists. */
async function findCoverPath(redirects: Record<string, string>) {
  const { settings } = await startProviderServer(({ path }) => {
    const location = redirects[path];
    if (location) return { status: 307, headers: { location } };
    return { status: path === '/file.jpg' ? 200 : 404 };
  });
  const release = buildRelease({ sourceId: 'edition', groupId: 'work' });
  const source = createCoverArtArchiveSource(TEST_IDENTITY, settings);
  return (await source.findCoverUrl(release, NO_ABORT))?.replace(settings.baseUrl, '') ?? null;
}

it("returns the archive's own URL for the release's cover", async () => {
  const redirects = { [RELEASE_PATH]: '/file.jpg', [GROUP_PATH]: '/file.jpg' };

  expect(await findCoverPath(redirects)).toBe(RELEASE_PATH);
});

it("falls back to the release group's cover", async () => {
  expect(await findCoverPath({ [GROUP_PATH]: '/file.jpg' })).toBe(GROUP_PATH);
});

it('finds no cover when the redirect leads to a missing file', async () => {
  expect(await findCoverPath({ [RELEASE_PATH]: '/missing.jpg' })).toBeNull();
});
