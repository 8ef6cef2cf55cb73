import { newFamily, stopServers } from '../../test/server';
import { createApi, noAnswer } from './client';

const { fetch: realFetch } = globalThis.outsideJest;

afterEach(stopServers);

test('a medication whose first answer is lost on the way back is saved once', async () => {
  const { server, caregiver, relative } = await newFamily();
  const fetch = jest.fn(realFetch).mockImplementationOnce(async (...request) => {
    await realFetch(...request);
    throw new TypeError('Network request failed');
  });
  const api = createApi({ server: { url: server.url, fetch }, token: caregiver.token });

  await api.post('/medications', noAnswer, {
    id: crypto.randomUUID(),
    relativeId: relative.id,
    name: 'Metformin',
    doseText: '850 mg',
    times: ['09:00'],
    startDate: '2027-03-01',
  });

  expect(fetch).toHaveBeenCalledTimes(2);
  expect(await caregiver.get(`/medications?relativeId=${relative.id}`)).toHaveLength(1);
});
