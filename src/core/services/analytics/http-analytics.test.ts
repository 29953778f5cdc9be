import { httpAnalytics } from './http-analytics';

it('posts only the counts, with no cookies and no redirect', async () => {
  const fetchMock = jest.spyOn(globalThis, 'fetch').mockResolvedValue(new Response());
  await httpAnalytics.send('https://analytics.invalid/counts', { task_added: 2 });
  expect(fetchMock).toHaveBeenCalledWith('https://analytics.invalid/counts', {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: '{"task_added":2}',
    credentials: 'omit',
    redirect: 'error',
  });
});
