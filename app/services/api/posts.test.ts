import { createComment } from './posts';
import { requestApi } from './request';

jest.mock('./request');

it.each([
  ['Nice lift', ['POST']],
  ['Nice lfit', ['POST', 'DELETE', 'POST']],
])(
  'sends the comment "Nice lift", whose id the server holds with the text "%s", as %j',
  async (text, expectedMethods) => {
    const request = jest.mocked(requestApi).mockReset().mockResolvedValue({ id: 'comment', postId: 'post', text });

    await createComment('post', { id: 'comment', text: 'Nice lift' });

    expect(request.mock.calls.map(([{ method }]) => method)).toEqual(expectedMethods);
  },
);
