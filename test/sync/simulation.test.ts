import * as conflicts from '@/lib/conflicts';
import * as versions from '@/lib/versions';

import { simulate } from './simulation/simulate';
import { withServer } from '../server/support/hooks';

async function editsIn(firstSeed, runs, options = {}) {
  let edits = 0;
  for (let seed = firstSeed; seed < firstSeed + runs; seed++) {
    edits += (await simulate(seed, options)).edits;
  }
  return edits;
}

afterEach(() => jest.restoreAllMocks());

test('nothing is lost against the in-memory backend', async () => {
  expect(await editsIn(1, 20)).toBeGreaterThan(500);
});

describe('on PostgreSQL', () => {
  const server = withServer();
  test('nothing is lost against the real server', async () => {
    expect(await editsIn(101, 4, { server })).toBeGreaterThan(100);
  });
});

describe('the simulation catches a phone that', () => {
  const search = (tamper) => editsIn(1, 100, { tamper });

  test('stamps an edit with its own clock alone', async () => {
    jest.spyOn(versions, 'nextStamp').mockImplementation((previous, deviceId, updatedAt) => ({
      updatedAt,
      deviceId,
      seen: { ...previous?.seen, [deviceId]: updatedAt },
    }));
    await expect(search()).rejects.toThrow(/Phones disagree|An edit vanished/);
  });

  test('empties its queue as soon as a push is acknowledged', async () => {
    function trustPushes(phone, backend) {
      const { push } = backend;
      backend.push = async (token, rows) => {
        const reply = await push(token, rows);
        for (const { type, id } of rows) {
          phone.select('delete from sync_queue where type = ? and id = ?', [type, id]);
        }
        return reply;
      };
    }
    await expect(search(trustPushes)).rejects.toThrow(/Phones disagree/);
  });

  test('keeps no replaced edits', async () => {
    jest.spyOn(conflicts, 'hasSeen').mockReturnValue(true);
    await expect(search()).rejects.toThrow(/An edit vanished/);
  });

  test("lets an order's deletion take payments that it never knew", async () => {
    function cascade(phone) {
      phone.rewriteSql = (sql) => sql.replace('not orders.deleted or', '$& false and');
    }
    await expect(search(cascade)).rejects.toThrow(/A payment is hidden/);
  });
});
