import { test as baseTest, expect } from '@playwright/test';

export { expect };

/** Playwright's `test`, which also fails on an uncaught page error and on a request to any host but localhost. */
export const test = baseTest.extend({
  page: async ({ page, context }, runTest) => {
    const pageErrors: string[] = [];
    const externalUrls: string[] = [];
    const isExternal = ({ protocol, hostname }: URL) =>
      /^(http|ws)s?:$/.test(protocol) && hostname !== 'localhost';

    page.on('pageerror', (error) => pageErrors.push(error.stack ?? error.message));
    await context.route(isExternal, (route) => {
      externalUrls.push(route.request().url());
      return route.abort();
    });
    // Metro's socket is left unconnected too, so that saving a source file does not reload the page under test.
    await context.routeWebSocket(/./, (socket) => {
      if (isExternal(new URL(socket.url()))) {
        externalUrls.push(socket.url());
      }
    });

    await runTest(page);

    expect(pageErrors, 'uncaught page errors').toEqual([]);
    expect(externalUrls, 'requests that leave localhost').toEqual([]);
  },
});
