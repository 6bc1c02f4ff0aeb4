import { expect, test } from 'vitest';
import { createWebBuildRouter } from '../src/routes/webBuild';
import { startTestServer } from './support/testServer';
import {
  createWebBuild,
  FILE_CONTENT,
  FONT_PATH,
  IMAGE_PATH,
  INDEX_HTML,
  SCRIPT_PATH,
} from './support/webBuild';

const startApi = () => startTestServer({ pages: createWebBuildRouter(createWebBuild()) });

function matchUncachedError(status: number) {
  return { status, headers: { 'cache-control': 'no-store' }, body: { error: expect.any(String) } };
}

test.each(['/', '/index.html', '/history', '/watch/ABCDEF/1.5', '/watch/%E0%A4%A', '/lively'])(
  'the page %s is index.html, no-store and no-referrer',
  async (path) => {
    const api = await startApi();
    expect(await api.sendRequest(path)).toMatchObject({
      status: 200,
      headers: { 'cache-control': 'no-store', 'referrer-policy': 'no-referrer' },
      body: INDEX_HTML,
    });
  },
);

test.each([
  [SCRIPT_PATH, 'public, max-age=31536000, immutable'],
  [FONT_PATH, 'public, max-age=31536000, immutable'],
  [IMAGE_PATH, 'public, max-age=31536000, immutable'],
  ['/favicon.ico', 'no-store'],
])('the file %s is served as %s', async (path, cacheControl) => {
  const api = await startApi();
  const expected = { headers: { 'cache-control': cacheControl }, body: FILE_CONTENT };
  expect(await api.sendRequest(path)).toMatchObject(expected);
});

test.each([
  [SCRIPT_PATH, 'gzip, br', 'br'],
  [FONT_PATH, 'gzip, br', 'br'],
  [SCRIPT_PATH, 'gzip', 'gzip'],
])('%s with Accept-Encoding "%s" is sent as %s', async (path, accepted, expected) => {
  const api = await startApi();
  const reply = await api.sendRequest(path, { headers: { 'Accept-Encoding': accepted } });
  expect(reply).toMatchObject({ headers: { 'content-encoding': expected }, body: FILE_CONTENT });
});

test.each([
  ['GET', '/live', 404],
  ['GET', '/live/ABCDEF/a/b', 404],
  ['GET', '/health/a', 404],
  ['GET', '/ws?group=ABCDEF', 400],
  ['GET', '/_expo/static/js/web/entry-outdated.js', 404],
  ['GET', '/assets/..%2Findex.html', 404],
  ['POST', '/history', 404],
])('%s %s is a JSON %i, not index.html', async (method, path, status) => {
  const api = await startApi();
  expect(await api.sendRequest(path, { method })).toMatchObject(matchUncachedError(status));
});

test('an error for a hashed file is not cached', async () => {
  const api = await startApi();
  const reply = await api.sendRequest(SCRIPT_PATH, { headers: { Range: 'bytes=999999-' } });
  expect(reply).toMatchObject(matchUncachedError(416));
});

test('the content security policy lets the app run over plain HTTP', async () => {
  const api = await startApi();
  const directives = (await api.sendRequest('/')).headers['content-security-policy'].split(';');
  expect(directives).toContain("script-src 'self'");
  expect(directives).toContain("style-src 'self' 'unsafe-inline'");
  expect(directives).toContain("connect-src 'self' blob:");
  expect(directives).not.toContain('upgrade-insecure-requests');
});
