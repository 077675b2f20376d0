import assert from 'node:assert/strict';
import { setImmediate as allWaiting } from 'node:timers/promises';

import { Refusal } from '@/contract/problems';
import { saveProfile } from '@/db/repos/profile';
import { surveyBackup } from '@/transfer/backup-survey';
import { mergeBackup } from '@/transfer/restore';

import { ACTIONS, takeOrder } from './actions';
import { checkSettled, countersNeverFall } from './checks';
import { FORMS } from './forms';
import { createLedger, watchEdits } from './ledger';
import { createNetwork } from './network';
import { createPhone } from './phone';
import { seededDice } from '../../../dev/shops/dice';
import { createMemoryBackend } from '../../support/backend/memory-backend';
import { backupOf, picked } from '../../support/files';
import { PROFILE } from '../../support/shop';

const STEPS = 100;
const DAY = 86_400_000;
const PASSING_TROUBLES = [null, 'offline', 'timeout', 'unauthorized'];

const weighted = (dice, choices) =>
  dice.pick(choices.flatMap(([weight, choice]) => Array(weight).fill(choice)));

/** One seeded life of a shop on several phones. Throws at the first thing that is wrong. */
export async function simulate(seed, { server: realServer, tamper = () => undefined } = {}) {
  const dice = seededDice(seed);
  const clock = { time: Date.UTC(2027, 0, 7) };
  const server =
    realServer ??
    createMemoryBackend({ now: () => clock.time, pageRows: dice.pick([4, 15, 1000]) });
  const network = createNetwork(server, dice);
  const ledger = createLedger();
  const trouble = dice.pick([0.03, 0.1, 0.2]);
  const hex = (digits) =>
    dice
      .between(0, 16 ** digits - 1)
      .toString(16)
      .padStart(digits, '0');
  const newId = () => `${hex(8)}-${hex(4)}-4000-8000-${hex(12)}`;
  const login = { email: `shop-${seed}@example.com`, password: 'a long password' };

  await server.register(login);
  await server.setPlan(login.email, { cloudExpiresAt: Date.UTC(2100, 0) });
  let restoreServer = await server.backUp();

  const phones = [];
  async function addPhone() {
    const backend = { ...network.backend };
    const phone = await createPhone({ newId, backend, clock });
    watchEdits(phone);
    tamper(phone, backend);
    phones.push(phone);
    return phone;
  }

  /** Runs until the phone's work ends, waits for the network, or dies with the app. */
  async function on(phone, work) {
    let failure;
    work().catch((error) => (failure = error));
    await allWaiting();
    if (failure && !(failure instanceof Refusal)) throw failure;
    if (phone.app.dead) await phone.launch();
  }

  async function act(phone, action) {
    const afterwards = [];
    const close = ledger.open(phone);
    await on(phone, async () => {
      const tools = { ...toolsFor(phone), onceSaved: (note) => afterwards.push(note) };
      const undo = await phone.book.write((tx) => action(tx, tools));
      phone.undo = typeof undo === 'function' ? undo : null;
      afterwards.forEach((note) => note());
    });
    close();
  }

  function toolsFor(phone) {
    // Old records are favoured, so that phones often pick the same one.
    const anyId = (sql) => dice.favour(phone.select(`${sql} order by id`))?.id ?? '';
    return { dice, ledger, anyId, anyOrder: () => anyId('select id from order_summaries') };
  }

  async function signInIfNeeded(phone) {
    const [{ user_id, last_error }] = phone.select('select * from sync_state');
    if (last_error === 'otherShop') return on(phone, phone.cloud.copyRecordsIn);
    assert.ok(PASSING_TROUBLES.includes(last_error), `A sync failed with ${last_error}`);
    if (user_id && last_error !== 'unauthorized') return;
    phone.fuse = Infinity;
    await phone.cloud.signIn(login);
  }

  async function workOnForm(phone) {
    const { form } = phone;
    phone.form = null;
    if (form) return act(phone, form);
    await on(phone, async () => (phone.form = await dice.pick(FORMS)(phone, toolsFor(phone))));
    if (phone.form && dice.chance(0.5)) await workOnForm(phone);
  }

  async function startSync(phone) {
    await signInIfNeeded(phone);
    await on(phone, phone.cloud.syncNow);
  }

  async function syncWithoutPause(phone) {
    await startSync(phone);
    for (let legs = 0; legs < 30 && network.isBusy(); legs++) {
      await network.move(trouble);
      await allWaiting();
    }
  }

  let backupFile;
  const saveBackup = (phone) => on(phone, async () => (backupFile = await backupOf(phone)));
  async function restoreBackup(tx) {
    const returning = dice.pick([[], ['customer', 'item', 'order', 'payment']]);
    await mergeBackup(tx, await surveyBackup(tx.db, picked(backupFile)), returning);
  }

  const events = [
    [36, () => network.move(trouble)],
    [12, syncWithoutPause],
    [26, (phone) => act(phone, weighted(dice, ACTIONS))],
    [18, workOnForm],
    [4, (phone) => phone.undo && act(phone, phone.undo)],
    [10, startSync],
    [1, saveBackup],
    [1, (phone) => backupFile && act(phone, restoreBackup)],
    [4, (phone) => (phone.skew = dice.pick([0, 5000, DAY, 400 * DAY]) * dice.pick([1, -1]))],
    [3, (phone) => (phone.fuse = dice.between(0, 40))],
    [1, (phone) => on(phone, phone.cloud.signOut)],
    [1, () => server.expireAccessTokens()],
    [2, async () => (restoreServer = await server.backUp())],
    [1, () => restoreServer()],
  ];

  for (let count = dice.between(2, 4); count > 0; count--) {
    const phone = await addPhone();
    phone.skew = dice.pick([0, 0, -DAY, DAY]);
    await phone.book.write((tx) => saveProfile(tx, { ...PROFILE, name: `Phone ${count}` }));
    await act(phone, takeOrder);
  }

  for (let step = 0; step < STEPS; step++) {
    clock.time += dice.pick([0, 1, 60_000]);
    await weighted(dice, events)(dice.pick(phones));
    await allWaiting();
    for (const phone of phones) {
      if (phone.app.dead) await phone.launch();
      countersNeverFall(phone);
    }
  }

  phones.forEach((phone) => (phone.fuse = Infinity));
  await network.becomeReliable();
  // Two rounds find who must sign in or agree to join, one sends everything, and one hands it round.
  for (const phone of [...Array(4).fill(phones).flat(), await addPhone()]) {
    await signInIfNeeded(phone);
    await phone.cloud.syncNow();
  }
  checkSettled(phones, ledger);
  for (const phone of phones) await phone.wipe();
  return { edits: ledger.edits.size };
}
