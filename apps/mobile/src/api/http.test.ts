import { http, HttpResponse } from 'msw';
import { SERVER_URL, setUpFakeApi } from '../../test/fake-api';
import { ApiError, isRetryableError, toRequestError } from './api-error';
import { parseResponse, sendHttpRequest } from './http';

const fakeApi = setUpFakeApi();

describe('sendHttpRequest', () => {
  it('rejects with timeout after 15 seconds', async () => {
    // msw turns an aborted request into a 500 response under Jest, so this test replaces `fetch` itself.
    jest
      .spyOn(globalThis, 'fetch')
      .mockImplementationOnce(
        (_url, { signal }) => new Promise((_resolve, reject) => signal.addEventListener('abort', reject)),
      );

    const result = sendHttpRequest(SERVER_URL, { path: '/me' }).catch(toRequestError);
    await jest.advanceTimersByTimeAsync(15_000);

    expect(await result).toMatchObject({ code: 'timeout' });
  });

  it('rejects with network_error when the server is unreachable', async () => {
    fakeApi.isReachable = false;

    await expect(sendHttpRequest(SERVER_URL, { path: '/me' })).rejects.toMatchObject({ code: 'network_error' });
  });

  it('does not repeat a failed POST request', async () => {
    const handleRequest = jest.fn(() => HttpResponse.error());
    fakeApi.use(http.post(`${SERVER_URL}/contacts`, handleRequest));

    await sendHttpRequest(SERVER_URL, { path: '/contacts', method: 'POST' }).catch(toRequestError);

    expect(handleRequest).toHaveBeenCalledTimes(1);
  });

  it.each(['+966 50', 'a&b=c#d', '100%', 'أحمد'])('sends the query value %s unchanged', async (search) => {
    fakeApi.use(
      http.get(`${SERVER_URL}/contacts`, ({ request }) =>
        HttpResponse.text(new URL(request.url).searchParams.get('search')),
      ),
    );

    const response = await sendHttpRequest(SERVER_URL, { path: '/contacts', query: { search } });

    expect(response.body).toBe(search);
  });
});

describe('parseResponse', () => {
  it.each([
    ['an API error', 409, '{"error":{"code":"window_closed","message":""}}', 'window_closed'],
    ['an unknown error code', 409, '{"error":{"code":"newer_code","message":""}}', 'invalid_request'],
    ['a captive portal page', 200, '<html></html>', 'invalid_response'],
    ['a proxy error page', 502, '<html></html>', 'invalid_response'],
    ['a proxy size limit', 413, '<html></html>', 'payload_too_large'],
  ])('classifies %s', (_description, status, body, code) => {
    expect(() => parseResponse({ status, body })).toThrow(expect.objectContaining({ code, status }));
  });
});

describe('isRetryableError', () => {
  it.each([
    ['network_error', null, true],
    ['timeout', null, true],
    ['invalid_response', 200, true],
    ['invalid_access_token', 401, true],
    ['rate_limited', 429, true],
    ['internal_error', 500, true],
    ['not_found', 404, false],
    ['window_closed', 409, false],
  ])('maps code=%s, status=%s to %s', (code, status, expected) => {
    expect(isRetryableError(new ApiError(code, status))).toBe(expected);
  });
});
